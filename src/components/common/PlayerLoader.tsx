import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Player, SquadDocument } from '@/domain/schemas/squad';

import { RecordLoader } from './RecordLoader';
import { SquadLoader } from './SquadLoader';

export interface LoadedPlayer {
    squadDocument: SquadDocument;
    player: Player;
}

/** Renders children with the player of the route's squadId and playerId, or the not-found screen. */
export function PlayerLoader({ children }: { children: (loadedPlayer: LoadedPlayer) => ReactElement }): ReactElement {
    const { playerId } = useLocalSearchParams<{ playerId: string }>();
    return (
        <SquadLoader>
            {(squadDocument) => (
                <RecordLoader record={squadDocument.players.find(({ id }) => id === playerId)}>
                    {(player) => children({ squadDocument, player })}
                </RecordLoader>
            )}
        </SquadLoader>
    );
}
