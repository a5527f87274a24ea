import { formatScore } from '@/domain/match/score';
import type { FeedbackMetric } from '@/domain/report/feedbackCard';
import type { PlayerReport } from '@/domain/report/playerReport';
import { computeMetric } from '@/domain/stats/metrics';
import { hasPlayed, type StatTotals } from '@/domain/stats/totals';

import type { Localizer } from './localizer';
import { joinDetails } from '../formatters';

/** Most notable first. */
const HIGHLIGHT_METRIC_IDS = ['goals', 'assists', 'saves', 'recoveries', 'shots', 'foulsWon'] as const;

type CountedMetricId = (typeof HIGHLIGHT_METRIC_IDS)[number] | 'losses';

export interface FeedbackText {
    title: string;
    description: string;
}

/** Returns "2 goals". */
export function formatCount({ t }: Localizer, metricId: CountedMetricId, totals: StatTotals): string {
    return t(`common.counts.${metricId}`, { count: computeMetric(metricId, totals) ?? 0 });
}

/** Returns up to maxCount of the good things in totals, such as "2 goals". */
export function listHighlights(localizer: Localizer, totals: StatTotals, maxCount: number): string[] {
    return HIGHLIGHT_METRIC_IDS.filter((metricId) => computeMetric(metricId, totals) !== 0)
        .slice(0, maxCount)
        .map((metricId) => formatCount(localizer, metricId, totals));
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

function formatFeedbackCount({ t, formatNumber }: Localizer, metric: FeedbackMetric, hasComparison: boolean): string {
    const { metricId, count, expectedCount } = metric;
    const actual =
        metricId === 'shotsOnTarget'
            ? t('report.feedback.otherShotsOnTarget', { count })
            : t(`common.counts.${metricId}`, { count });
    return hasComparison && expectedCount !== null
        ? t('report.feedback.comparison', { actual, expected: formatNumber(expectedCount, 1) })
        : actual;
}

/** Quotes the usual count only when the player did better than it. */
export function describeStrength(localizer: Localizer, strength: FeedbackMetric): FeedbackText {
    return {
        title: localizer.t(`report.feedback.strengths.${strength.metricId}`),
        description: formatFeedbackCount(localizer, strength, strength.deviation > 0),
    };
}

/** Gives a tip, after the count when the player did worse than usual. */
export function describeFocus(localizer: Localizer, focusMetric: FeedbackMetric | null): FeedbackText {
    const { t } = localizer;
    const topic = focusMetric?.metricId ?? 'involvement';
    const tip = t(`report.feedback.tips.${topic}`);
    const isShortfall = focusMetric !== null && focusMetric.deviation < 0;
    return {
        title: t(`report.feedback.focus.${topic}`),
        description: isShortfall ? `${formatFeedbackCount(localizer, focusMetric, true)}. ${tip}` : tip,
    };
}
