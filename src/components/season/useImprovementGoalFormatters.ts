import { getTargetScale } from '@/domain/forms/improvementGoalForm';
import type { ImprovementGoalDetails } from '@/domain/season/improvementGoals';
import { getMetric } from '@/domain/stats/metrics';
import { useFormatters } from '@/hooks/useFormatters';

export const COMPARATOR_SYMBOLS = { gte: '≥', lte: '≤' } as const;

interface ImprovementGoalFormatters {
    /** Returns the target as the user types it, with no trailing zeros: "2.5", or "60" for 0.6 of a percentage. */
    formatTarget: (goal: ImprovementGoalDetails) => string;
    /** Returns "≥ 60%". */
    formatCondition: (goal: ImprovementGoalDetails) => string;
    /** Returns "Shot accuracy ≥ 60%". */
    formatImprovementGoal: (goal: ImprovementGoalDetails) => string;
}

export function useImprovementGoalFormatters(): ImprovementGoalFormatters {
    const { formatNumber, getMetricLabel } = useFormatters();

    function formatTarget({ metric, target }: ImprovementGoalDetails): string {
        return formatNumber(target * getTargetScale(metric), 2).replace(/[.,]00$|0$/, '');
    }

    function formatCondition(goal: ImprovementGoalDetails): string {
        const unit = getMetric(goal.metric).format === 'percent' ? '%' : '';
        return `${COMPARATOR_SYMBOLS[goal.comparator]} ${formatTarget(goal)}${unit}`;
    }

    return {
        formatTarget,
        formatCondition,
        formatImprovementGoal: (goal) => `${getMetricLabel(goal.metric)} ${formatCondition(goal)}`,
    };
}
