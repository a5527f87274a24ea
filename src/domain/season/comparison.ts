import { findPlayedTotals, type SeasonMatch } from './seasonMatches';
import type { Metric } from '../stats/metrics';

export const COMPARED_MATCH_COUNT = 2;

/** Returns the last two matches that playerId played, or the last two of the season when playerId played fewer. */
export function getDefaultComparison(matches: readonly SeasonMatch[], playerId: string | null): SeasonMatch[] {
    const playedMatches = matches.filter((seasonMatch) => findPlayedTotals(seasonMatch, playerId) !== null);
    return (playedMatches.length >= COMPARED_MATCH_COUNT ? playedMatches : matches).slice(-COMPARED_MATCH_COUNT);
}

/** Puts matchId at index of the pair. If it was at the other index, the two matches swap. */
export function replaceComparedMatch(matchIds: readonly string[], index: number, matchId: string): string[] {
    if (matchIds[1 - index] === matchId) {
        return [matchIds[1], matchIds[0]];
    }
    return matchIds.map((previousId, previousIndex) => (previousIndex === index ? matchId : previousId));
}

/** Returns the index of the better of two values. Returns null for a tie, an undefined value, and minutes played. */
export function findBetterIndex(metric: Metric, [first, second]: readonly (number | null)[]): number | null {
    if (first === null || second === null || first === second || metric.format === 'minutes') {
        return null;
    }
    const isFirstBetter = metric.isLowerBetter ? first < second : first > second;
    return isFirstBetter ? 0 : 1;
}
