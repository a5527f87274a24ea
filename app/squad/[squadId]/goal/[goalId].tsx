import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { SquadLoader } from '@/components/common/SquadLoader';
import { GoalFormScreen } from '@/components/season/GoalFormScreen';
import { listGoals } from '@/domain/season/improvementGoals';

export default function EditGoalRoute(): ReactElement {
    const { goalId } = useLocalSearchParams<{ goalId: string }>();
    return (
        <SquadLoader>
            {(squadDocument) => {
                const goal = listGoals(squadDocument).find(({ id }) => id === goalId);
                return goal ? <GoalFormScreen squadDocument={squadDocument} goal={goal} /> : <NotFoundScreen />;
            }}
        </SquadLoader>
    );
}
