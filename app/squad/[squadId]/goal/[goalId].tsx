import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/common/RecordLoader';
import { SquadLoader } from '@/components/common/SquadLoader';
import { GoalFormScreen } from '@/components/season/GoalFormScreen';

export default function EditGoalRoute(): ReactElement {
    const { goalId } = useLocalSearchParams<{ goalId: string }>();
    return (
        <SquadLoader>
            {(squadDocument) => (
                <RecordLoader record={squadDocument.improvementGoals.find(({ id }) => id === goalId)}>
                    {(goal) => <GoalFormScreen squadDocument={squadDocument} goal={goal} />}
                </RecordLoader>
            )}
        </SquadLoader>
    );
}
