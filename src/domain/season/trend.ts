import { computeSeasonAverage, findPlayedTotals, listPlayedTotals, type SeasonMatch } from './seasonMatches';
import type { Match } from '../schemas/match';
import { computeMetricOnBasis, type ValueBasis } from '../stats/valueBasis';

export interface TrendQuery {
    /** Null for the whole team. */
    playerId: string | null;
    metricId: string;
    basis: ValueBasis;
}

export const DEFAULT_TREND_QUERY: TrendQuery = { playerId: null, metricId: 'ballBalance', basis: 'total' };

export interface TrendPoint {
    match: Match;
    hasPlayed: boolean;
    /** Null leaves a gap: the player did not play, or the metric divides by zero. */
    value: number | null;
}

export interface Trend {
    /** One point for each match, oldest first. */
    points: TrendPoint[];
    average: number | null;
}

export function buildTrend(matches: readonly SeasonMatch[], { playerId, metricId, basis }: TrendQuery): Trend {
    const points = matches.map((seasonMatch) => {
        const totals = findPlayedTotals(seasonMatch, playerId);
        return { match: seasonMatch.match, hasPlayed: totals !== null, value: computeMetricOnBasis(metricId, basis, totals) };
    });
    return { points, average: computeSeasonAverage(metricId, basis, listPlayedTotals(matches, playerId)) };
}
