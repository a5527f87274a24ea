import { LIMITS, SCHEMA_VERSION } from '../schemas/fields';
import type { ClockCheckpoint, Match } from '../schemas/match';
import { SECOND_MS } from '../time';
import { getPeriod, updatePeriod } from './matchTime';

/** A shorter absence is within the checkpoint interval plus the launch time. */
const MIN_MISSED_MS = 3 * SECOND_MS;

export function clampClockMs(clockMs: number): number {
    return Math.min(Math.max(clockMs, LIMITS.clockMs.min), LIMITS.clockMs.max);
}

export function startClock(match: Match, nowMs: number): Match {
    if (match.status !== 'paused') {
        return match;
    }
    return { ...updatePeriod(match, match.currentPeriod, { hasStarted: true }), status: 'live', clockStartedAtMs: nowMs };
}

/** Stops the clock at match.clockMs, which the caller brings up to date with applyCheckpoint. */
export function pauseClock(match: Match): Match {
    return match.status === 'live' ? { ...match, status: 'paused', clockStartedAtMs: null } : match;
}

/** Returns null when the clock is stopped. */
export function createCheckpoint({ id, clockMs, clockStartedAtMs }: Match): ClockCheckpoint | null {
    if (clockStartedAtMs === null) {
        return null;
    }
    return { schemaVersion: SCHEMA_VERSION, matchId: id, clockStartedAtMs, clockMs, timestampMs: clockStartedAtMs };
}

/** A nowMs earlier than checkpoint.timestampMs adds no time, so a device clock change never reduces clockMs. */
export function advanceCheckpoint(checkpoint: ClockCheckpoint, nowMs: number): ClockCheckpoint {
    const elapsedMs = Math.max(0, nowMs - checkpoint.timestampMs);
    return { ...checkpoint, clockMs: clampClockMs(checkpoint.clockMs + elapsedMs), timestampMs: nowMs };
}

/** Copies the clock of checkpoint into match. Ignores a checkpoint of another match or of another revision. */
export function applyCheckpoint(match: Match, checkpoint: ClockCheckpoint | null): Match {
    if (checkpoint?.matchId !== match.id || checkpoint.clockStartedAtMs !== match.clockStartedAtMs) {
        return match;
    }
    return { ...match, clockMs: checkpoint.clockMs, clockStartedAtMs: checkpoint.timestampMs };
}

/** Returns the time since the last clock reading of runningMatch, or null when it is negligible or a period or more. */
export function getMissedMs(runningMatch: Match, nowMs: number): number | null {
    const missedMs = nowMs - (runningMatch.clockStartedAtMs ?? nowMs);
    const { plannedMs } = getPeriod(runningMatch, runningMatch.currentPeriod);
    return missedMs >= MIN_MISSED_MS && missedMs < plannedMs ? missedMs : null;
}
