import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SquadLoader } from '@/components/common/SquadLoader';
import { ComparisonScreen } from '@/components/season/ComparisonScreen';

export default function ComparisonRoute(): ReactElement {
    const { playerId } = useLocalSearchParams<{ playerId?: string }>();
    return (
        <SquadLoader>
            {(squadDocument) => <ComparisonScreen squadDocument={squadDocument} initialPlayerId={playerId} />}
        </SquadLoader>
    );
}
