import type { Match, MatchEvent } from '../schemas/match';
import { findTotals, type TeamStats } from '../stats/matchStats';
import { getMetric } from '../stats/metrics';
import { hasPlayed, type StatTotals, sumTotals } from '../stats/totals';
import { computeMetricOnBasis, isRate, type ValueBasis } from '../stats/valueBasis';

/** A finished match with its computed totals. Only heatmaps read events. */
export interface SeasonMatch {
    match: Match;
    stats: TeamStats;
    events: readonly MatchEvent[];
}

/** Returns the team totals for a null playerId, and null for a player who was absent or stayed on the bench. */
export function findPlayedTotals({ stats }: SeasonMatch, playerId: string | null): StatTotals | null {
    const totals = findTotals(stats, playerId);
    return totals && (playerId === null || hasPlayed(totals)) ? totals : null;
}

/** Returns the totals of each match that playerId played, in the order of matches. */
export function listPlayedTotals(matches: readonly SeasonMatch[], playerId: string | null): StatTotals[] {
    return matches.flatMap((seasonMatch) => findPlayedTotals(seasonMatch, playerId) ?? []);
}

/** Returns the matches in which playerId has an appearance, on court or on the bench. */
export function listAttendedMatches(matches: readonly SeasonMatch[], playerId: string): SeasonMatch[] {
    return matches.filter(({ stats }) => findTotals(stats, playerId) !== undefined);
}

/** Returns the mean per match. A rate or a percentage comes from the summed totals, so a short appearance cannot skew it. */
export function computeSeasonAverage(metricId: string, basis: ValueBasis, matchTotals: readonly StatTotals[]): number | null {
    const seasonValue = computeMetricOnBasis(metricId, basis, sumTotals(matchTotals));
    if (seasonValue === null || matchTotals.length === 0) {
        return null;
    }
    const isRatio = isRate(metricId, basis) || getMetric(metricId).format === 'percent';
    return isRatio ? seasonValue : seasonValue / matchTotals.length;
}
