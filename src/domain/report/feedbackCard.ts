import { type BuiltInMetricId, computeMetric, getMetric } from '../stats/metrics';
import type { StatTotals } from '../stats/totals';

/** In tie-break order. */
const FEEDBACK_METRIC_IDS = [
    'goals',
    'assists',
    'shotsOnTarget',
    'recoveries',
    'foulsWon',
    'saves',
    'losses',
    'foulsCommitted',
] as const satisfies BuiltInMetricId[];

const MAX_STRENGTH_COUNT = 3;

export type FeedbackMetricId = (typeof FEEDBACK_METRIC_IDS)[number];

export interface FeedbackMetric {
    metricId: FeedbackMetricId;
    count: number;
    /** The count at the player's season rate over this playing time. Null in a first match. */
    expectedCount: number | null;
    /** Positive when count is better than expectedCount. In a first match it is count, negated when lower is better. */
    deviation: number;
}

export interface FeedbackCard {
    /** True when the player has no earlier minutes in the season. */
    isFirstMatch: boolean;
    /** Best first. */
    strengths: FeedbackMetric[];
    /** Null when there is no metric to name. */
    focusMetric: FeedbackMetric | null;
}

/** By player id. A player who did not play has no card. */
export type FeedbackCards = ReadonlyMap<string, FeedbackCard>;

/** Goals are ranked on their own, so "shotsOnTarget" counts only the other shots on target here. */
function getCount(metricId: FeedbackMetricId, totals: StatTotals): number {
    return metricId === 'shotsOnTarget' ? totals.onTargetOutcomeCount : (computeMetric(metricId, totals) ?? 0);
}

function measureMetric(metricId: FeedbackMetricId, totals: StatTotals, earlierTotals: StatTotals): FeedbackMetric {
    const count = getCount(metricId, totals);
    const sign = getMetric(metricId).isLowerBetter ? -1 : 1;
    if (earlierTotals.playingTimeMs === 0) {
        return { metricId, count, expectedCount: null, deviation: sign * count };
    }
    const expectedCount = (getCount(metricId, earlierTotals) * totals.playingTimeMs) / earlierTotals.playingTimeMs;
    return { metricId, count, expectedCount, deviation: (sign * (count - expectedCount)) / Math.sqrt(Math.max(expectedCount, 1)) };
}

function canBeStrength({ metricId, count, deviation }: FeedbackMetric): boolean {
    return getMetric(metricId).isLowerBetter ? deviation > 0 : count > 0;
}

function canBeFocus({ metricId, count, expectedCount }: FeedbackMetric, isGoalkeeper: boolean): boolean {
    const { isLowerBetter, phase } = getMetric(metricId);
    if (isLowerBetter) {
        return count > 0;
    }
    const isPartOfRole = isGoalkeeper ? phase !== 'attack' : metricId !== 'saves';
    return isPartOfRole && expectedCount !== null;
}

/** earlierTotals is the sum of the player's earlier finished matches in the season. */
export function buildFeedbackCard(
    { totals, isGoalkeeper }: { totals: StatTotals; isGoalkeeper: boolean },
    earlierTotals: StatTotals
): FeedbackCard {
    const ranking = FEEDBACK_METRIC_IDS.map((metricId) => measureMetric(metricId, totals, earlierTotals)).sort(
        (first, second) => second.deviation - first.deviation || second.count - first.count
    );
    const strengths = ranking.filter(canBeStrength).slice(0, MAX_STRENGTH_COUNT);
    return {
        isFirstMatch: earlierTotals.playingTimeMs === 0,
        strengths,
        focusMetric: ranking.findLast((metric) => !strengths.includes(metric) && canBeFocus(metric, isGoalkeeper)) ?? null,
    };
}
