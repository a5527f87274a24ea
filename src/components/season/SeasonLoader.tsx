import type { ReactElement, ReactNode } from 'react';

import type { SquadDocument } from '@/domain/schemas/squad';
import type { SeasonMatch } from '@/domain/season/seasonMatches';
import { listFinishedMatches } from '@/domain/squad/squadDocument';

import { useSeasonMatches } from './useSeasonMatches';
import { useSelectedSeason } from './useSelectedSeason';
import { LoadingView } from '../common/StatusView';
import { UnreadableMatchNotice } from '../common/UnreadableMatchNotice';

export interface LoadedSeason {
    squadDocument: SquadDocument;
    /** The readable finished matches, oldest first. */
    matches: SeasonMatch[];
}

interface SeasonLoaderProps {
    squadDocument: SquadDocument;
    children: (loadedSeason: LoadedSeason) => ReactNode;
}

/** Loads the selected season, names each unreadable match and renders children with the others. */
export function SeasonLoader({ squadDocument, children }: SeasonLoaderProps): ReactElement {
    const matches = useSeasonMatches(squadDocument);
    if (!matches) {
        return <LoadingView />;
    }
    return (
        <>
            <UnreadableSeasonNotices squadDocument={squadDocument} />
            {children({ squadDocument, matches })}
        </>
    );
}

/** Names each finished match of the selected season that could not be read. */
export function UnreadableSeasonNotices({ squadDocument }: { squadDocument: SquadDocument }): ReactElement[] {
    const [season] = useSelectedSeason(squadDocument);
    return listFinishedMatches(squadDocument, season.id).map((match) => <UnreadableMatchNotice key={match.id} match={match} />);
}
