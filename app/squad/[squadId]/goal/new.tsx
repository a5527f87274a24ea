import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SquadLoader } from '@/components/common/SquadLoader';
import { ImprovementGoalFormScreen } from '@/components/season/ImprovementGoalFormScreen';

export default function NewImprovementGoalRoute(): ReactElement {
    const defaults = useLocalSearchParams<{ playerId?: string; metric?: string }>();
    return (
        <SquadLoader>
            {(squadDocument) => <ImprovementGoalFormScreen squadDocument={squadDocument} defaults={defaults} />}
        </SquadLoader>
    );
}
