import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImprovementGoal } from '@/domain/schemas/squad';
import type { ImprovementGoalProgress } from '@/domain/season/improvementGoals';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import { routes } from '@/navigation/routes';
import { spacing } from '@/styles/dimensions';

import { useImprovementGoalFormatters } from './useImprovementGoalFormatters';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';

interface ImprovementGoalRowProps {
    goal: ImprovementGoal;
    subjectName: string;
    progress: ImprovementGoalProgress;
}

/** A goal with its recent average and progress bar. Pressing it opens the goal form. */
export function ImprovementGoalRow({
    goal,
    subjectName,
    progress: { status, mean, matchCount, fraction },
}: ImprovementGoalRowProps): ReactElement {
    const { t } = useTranslation();
    const { formatMetricValue } = useFormatters();
    const { formatImprovementGoal } = useImprovementGoalFormatters();
    const isReached = status === 'reached';
    const tone = isReached ? 'positive' : 'primary';
    const meanText = formatMetricValue(goal.metric, mean, 1);
    // Rounding can print an unmet mean as the target itself: 59.6% against 60%.
    const isNearlyReached = !isReached && meanText === formatMetricValue(goal.metric, goal.target, 1);
    const details =
        status === 'notEnoughMatches'
            ? [
                  t('season.improvementGoals.notEnoughMatches'),
                  t('season.improvementGoals.matchProgress', { played: matchCount, window: goal.window }),
              ]
            : [
                  t('season.improvementGoals.window', { count: goal.window }),
                  isReached && t('season.improvementGoals.reached'),
                  isNearlyReached && t('season.improvementGoals.nearlyReached'),
              ];
    return (
        <Touchable
            accessibilityHint={t('season.improvementGoalForm.editTitle')}
            testID="improvement-goal"
            style={styles.goal}
            onPress={() => router.navigate(routes.editImprovementGoal(goal.squadId, goal.id))}
        >
            <View style={styles.row}>
                <View style={styles.text}>
                    <AppText variant="subtitle">{formatImprovementGoal(goal)}</AppText>
                    <Caption>{joinDetails([subjectName, ...details])}</Caption>
                </View>
                {isReached && <Icon name="check-circle" tone="positive" />}
                <AppText variant="number" tone={mean === null ? 'muted' : tone}>
                    {meanText}
                </AppText>
            </View>
            <ProgressBar fraction={fraction} label={t('season.improvementGoals.progress')} tone={tone} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    goal: { gap: spacing.sm, paddingVertical: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flex: 1 },
});
