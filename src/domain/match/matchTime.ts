import { range, sum } from 'd3-array';

import type { MatchTime } from './entries';
import { MatchRuleError } from './ruleError';
import type { Match, MatchPeriod } from '../schemas/match';

export function isInProgress({ status }: Pick<Match, 'status'>): boolean {
    return status === 'live' || status === 'paused' || status === 'interval';
}

/** period starts at 1. */
export function getPeriod(match: Match, period: number): MatchPeriod {
    return match.periods[period - 1];
}

export function updatePeriod(match: Match, period: number, changes: Partial<MatchPeriod>): Match {
    const periods = match.periods.map((matchPeriod, index) =>
        index === period - 1 ? { ...matchPeriod, ...changes } : matchPeriod
    );
    return { ...match, periods };
}

/** Returns the period numbers from 1 to match.currentPeriod. */
export function listPlayedPeriods(match: Match): number[] {
    return range(1, match.currentPeriod + 1);
}

/** Returns the actual end of an ended period, the clock of the current one and 0 for a later one. */
export function getPlayedMs(match: Match, period: number): number {
    return getPeriod(match, period).endMs ?? (period === match.currentPeriod ? match.clockMs : 0);
}

/** Returns the time played from kickoff to time, across periods. */
export function getElapsedMatchMs(match: Match, time: MatchTime): number {
    return sum(range(1, time.period), (period) => getPlayedMs(match, period)) + time.clockMs;
}

/** Returns the time that a new entry takes. At the interval it is 0:00 of the next period. */
export function getCurrentTime(match: Match): MatchTime {
    return match.status === 'interval'
        ? { period: match.currentPeriod + 1, clockMs: 0 }
        : { period: match.currentPeriod, clockMs: match.clockMs };
}

export function clampToPlayedTime(match: Match, { period, clockMs }: MatchTime): MatchTime {
    return { period, clockMs: Math.min(Math.max(clockMs, 0), getPlayedMs(match, period)) };
}

export function assertTimePlayed(match: Match, { period, clockMs }: MatchTime): void {
    if (period < 1 || period > match.currentPeriod || clockMs < 0 || clockMs > getPlayedMs(match, period)) {
        throw new MatchRuleError('timeNotPlayed', { clockMs });
    }
}
