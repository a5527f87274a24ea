import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SquadLoader } from '@/components/common/SquadLoader';
import { GoalFormScreen } from '@/components/season/GoalFormScreen';

export default function NewGoalRoute(): ReactElement {
    const defaults = useLocalSearchParams<{ playerId?: string; metric?: string }>();
    return <SquadLoader>{(squadDocument) => <GoalFormScreen squadDocument={squadDocument} defaults={defaults} />}</SquadLoader>;
}
