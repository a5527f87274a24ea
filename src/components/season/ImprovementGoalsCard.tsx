import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImprovementGoal } from '@/domain/schemas/squad';
import { computeImprovementGoalProgress } from '@/domain/season/improvementGoals';
import { findSubject } from '@/domain/season/subject';
import type { TrendQuery } from '@/domain/season/trend';
import { routes } from '@/navigation/routes';
import { spacing } from '@/styles/dimensions';

import { ImprovementGoalRow } from './ImprovementGoalRow';
import type { LoadedSeason } from './SeasonLoader';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

interface ImprovementGoalsCardProps extends LoadedSeason {
    goals: ImprovementGoal[];
    /** A new goal starts from the subject and the metric of this query. */
    query: TrendQuery;
}

export function ImprovementGoalsCard({
    squadDocument,
    matches,
    goals,
    query: { playerId, metricId },
}: ImprovementGoalsCardProps): ReactElement {
    const { t } = useTranslation();
    const defaults = playerId === null ? { metric: metricId } : { metric: metricId, playerId };
    return (
        <ListCard title={t('season.improvementGoals.title')}>
            {goals.map((goal) => (
                <ImprovementGoalRow
                    key={goal.id}
                    goal={goal}
                    subjectName={findSubject(squadDocument, goal.playerId)?.name ?? t('common.modes.team')}
                    progress={computeImprovementGoalProgress(matches, goal)}
                />
            ))}
            {goals.length === 0 && (
                <AppText tone="muted" style={styles.emptyMessage}>
                    {t('season.improvementGoals.emptyMessage')}
                </AppText>
            )}
            <ListRow
                title={t('season.improvementGoals.add')}
                titleTone="primary"
                leading={<Icon name="plus" size={24} tone="primary" />}
                trailing={null}
                testID="add-improvement-goal"
                onPress={() => router.navigate(routes.newImprovementGoal(squadDocument.squad.id, defaults))}
            />
        </ListCard>
    );
}

const styles = StyleSheet.create({
    emptyMessage: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
