import { getTargetScale } from '@/domain/forms/goalForm';
import type { GoalDetails } from '@/domain/season/improvementGoals';
import { getMetric } from '@/domain/stats/metrics';
import { useFormatters } from '@/hooks/useFormatters';

export const COMPARATOR_SYMBOLS = { gte: '≥', lte: '≤' } as const;

interface GoalFormatters {
    /** Returns the target as the user types it, with no trailing zeros: "2.5", or "60" for 0.6 of a percentage. */
    formatTarget: (goal: GoalDetails) => string;
    /** Returns "≥ 60%". */
    formatCondition: (goal: GoalDetails) => string;
    /** Returns "Shot accuracy ≥ 60%". */
    formatGoal: (goal: GoalDetails) => string;
}

export function useGoalFormatters(): GoalFormatters {
    const { formatNumber, getMetricLabel } = useFormatters();

    function formatTarget({ metric, target }: GoalDetails): string {
        return formatNumber(target * getTargetScale(metric), 2).replace(/[.,]00$|0$/, '');
    }

    function formatCondition(goal: GoalDetails): string {
        const unit = getMetric(goal.metric).format === 'percent' ? '%' : '';
        return `${COMPARATOR_SYMBOLS[goal.comparator]} ${formatTarget(goal)}${unit}`;
    }

    return { formatTarget, formatCondition, formatGoal: (goal) => `${getMetricLabel(goal.metric)} ${formatCondition(goal)}` };
}
