import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/common/RecordLoader';
import { SquadLoader } from '@/components/common/SquadLoader';
import { ImprovementGoalFormScreen } from '@/components/season/ImprovementGoalFormScreen';

export default function EditImprovementGoalRoute(): ReactElement {
    const { goalId } = useLocalSearchParams<{ goalId: string }>();
    return (
        <SquadLoader>
            {(squadDocument) => (
                <RecordLoader record={squadDocument.improvementGoals.find(({ id }) => id === goalId)}>
                    {(goal) => <ImprovementGoalFormScreen squadDocument={squadDocument} goal={goal} />}
                </RecordLoader>
            )}
        </SquadLoader>
    );
}
