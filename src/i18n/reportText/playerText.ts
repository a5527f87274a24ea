import { formatScore } from '@/domain/match/score';
import type { FeedbackCard, FeedbackMetric } from '@/domain/report/feedbackCard';
import type { PlayerReport } from '@/domain/report/playerReport';
import { computeMetric } from '@/domain/stats/metrics';
import { hasPlayed, type StatTotals } from '@/domain/stats/totals';

import type { Localizer } from './localizer';
import { joinDetails } from '../formatters';

/** Most notable first. */
const HIGHLIGHT_METRIC_IDS = ['goals', 'assists', 'saves', 'recoveries', 'shots', 'foulsWon'] as const;

/** A smaller value prints as 0.0. */
const MIN_PRINTED_COUNT = 0.05;

export interface FeedbackText {
    title: string;
    description: string;
}

/** Returns up to maxCount of the good things in totals, such as "2 goals". */
export function listHighlights(localizer: Localizer, totals: StatTotals, maxCount: number): string[] {
    return HIGHLIGHT_METRIC_IDS.filter((metricId) => computeMetric(metricId, totals) !== 0)
        .slice(0, maxCount)
        .map((metricId) => localizer.formatMetricCount(metricId, totals));
}

/** Returns "Winger · 23 min · 4–1 while on court". */
export function formatPlayerDetails({ t, formatMinutes }: Localizer, { participant, totals, isGoalkeeper }: PlayerReport): string {
    const score = formatScore({ scoreFor: totals.goalsFor, scoreAgainst: totals.goalsAgainst });
    return joinDetails([
        t(`common.positions.${isGoalkeeper ? 'goalkeeper' : participant.position}`),
        formatMinutes(totals.playingTimeMs),
        hasPlayed(totals) && t('report.contribution.scoreOnCourt', { score }),
    ]);
}

function formatFeedbackCount({ t }: Localizer, { metricId, count }: FeedbackMetric): string {
    return t(metricId === 'shotsOnTarget' ? 'report.feedback.otherShotsOnTarget' : `common.counts.${metricId}`, { count });
}

/** Returns "8 recoveries; usually 5.1", or the count alone when there is no usual count or it would read the same. */
function formatComparison(localizer: Localizer, metric: FeedbackMetric, isFirstLine: boolean): string {
    const { t, formatNumber } = localizer;
    const { count, expectedCount } = metric;
    const actual = formatFeedbackCount(localizer, metric);
    if (expectedCount === null || Math.abs(count - expectedCount) < MIN_PRINTED_COUNT) {
        return actual;
    }
    if (expectedCount < MIN_PRINTED_COUNT) {
        return t('report.feedback.moreThanUsual', { actual });
    }
    return t(`report.feedback.${isFirstLine ? 'firstComparison' : 'comparison'}`, {
        actual,
        expected: formatNumber(expectedCount, 1),
    });
}

/** Quotes the usual count only where the player did better than it. */
export function describeStrengths(localizer: Localizer, { strengths }: FeedbackCard): (FeedbackText & FeedbackMetric)[] {
    return strengths.map((strength, index) => ({
        ...strength,
        title: localizer.t(`report.feedback.strengths.${strength.metricId}`),
        description:
            strength.deviation > 0 ? formatComparison(localizer, strength, index === 0) : formatFeedbackCount(localizer, strength),
    }));
}

/** Gives a tip, after the count when the player did worse than usual. */
export function describeFocus(localizer: Localizer, { focusMetric, strengths }: FeedbackCard): FeedbackText {
    const { t } = localizer;
    const topic = focusMetric?.metricId ?? 'involvement';
    const tip = t(`report.feedback.tips.${topic}`);
    const isShortfall = focusMetric !== null && focusMetric.deviation < 0;
    return {
        title: t(`report.feedback.focus.${topic}`),
        description: isShortfall ? `${formatComparison(localizer, focusMetric, strengths.length === 0)}. ${tip}` : tip,
    };
}
