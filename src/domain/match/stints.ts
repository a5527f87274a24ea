import { buildLineupTimeline, type Lineup, type LineupSegment } from './lineup';
import { getPlayedMs } from './matchTime';
import type { Match, MatchDocument } from '../schemas/match';

/** A stretch of one period, longer than 0 ms, with an unchanged lineup. */
export interface LineupInterval {
    period: number;
    startMs: number;
    endMs: number;
    lineup: Lineup;
}

export interface Stint {
    id: string;
    appearanceId: string;
    playerId: string;
    period: number;
    inMs: number;
    /** Null when the player stays on to the end of the period. */
    outMs: number | null;
}

/** Splits timeline at period ends. The current period runs to match.clockMs. */
export function listLineupIntervals(match: Match, timeline: LineupSegment[]): LineupInterval[] {
    const intervals: LineupInterval[] = [];
    timeline.forEach(({ start, lineup }, index) => {
        const end = timeline.at(index + 1)?.start;
        for (let period = start.period; period <= (end?.period ?? match.currentPeriod); period += 1) {
            const startMs = period === start.period ? start.clockMs : 0;
            const endMs = period === end?.period ? end.clockMs : getPlayedMs(match, period);
            if (endMs > startMs) {
                intervals.push({ period, startMs, endMs, lineup });
            }
        }
    });
    return intervals;
}

/** Returns the stints of each appearance in time order. A stint never crosses a period end. */
export function deriveStints(document: MatchDocument): Stint[] {
    const { match, appearances } = document;
    const intervals = listLineupIntervals(match, buildLineupTimeline(document));
    return appearances.flatMap(({ id: appearanceId, playerId }) => {
        const stints: Stint[] = [];
        for (const { period, startMs, endMs } of intervals.filter(({ lineup }) => lineup.slots.includes(playerId))) {
            const outMs = endMs === getPlayedMs(match, period) ? null : endMs;
            const previousStint = stints.at(-1);
            if (previousStint?.period === period && previousStint.outMs === startMs) {
                previousStint.outMs = outMs;
            } else {
                stints.push({ id: `${appearanceId}/${stints.length}`, appearanceId, playerId, period, inMs: startMs, outMs });
            }
        }
        return stints;
    });
}

/** An open stint (outMs is null) runs to the time played in its period. */
export function getStintDurationMs(match: Match, stint: Stint): number {
    return (stint.outMs ?? getPlayedMs(match, stint.period)) - stint.inMs;
}
