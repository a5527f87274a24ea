import { range } from 'd3-array';

import type { ActionTypeEffect } from '../actionTypes';
import { getElapsedMatchMs, getPlayedMs, listPlayedPeriods } from '../match/matchTime';
import type { Match, MatchDocument } from '../schemas/match';
import { addPlayerEvent, createTotals, type StatTotals } from '../stats/totals';
import { MINUTE_MS } from '../time';

const BAND_DURATION_MS = 5 * MINUTE_MS;
/** A remainder of a period up to this length joins the band before it. */
const MAX_MERGED_REMAINDER_MS = MINUTE_MS;

/** A stretch of play. Both times are measured from kickoff, across periods. */
export interface TimeSpan {
    period: number;
    startMs: number;
    endMs: number;
}

export interface TimeBand extends TimeSpan {
    /** Holds action counts only: no playing time and no score. */
    totals: StatTotals;
}

export function listPeriodSpans(match: Match): TimeSpan[] {
    return listPlayedPeriods(match).map((period) => {
        const startMs = getElapsedMatchMs(match, { period, clockMs: 0 });
        return { period, startMs, endMs: startMs + getPlayedMs(match, period) };
    });
}

function createEmptyBands({ period, startMs, endMs }: TimeSpan): TimeBand[] {
    const bandCount = Math.max(1, Math.ceil((endMs - startMs - MAX_MERGED_REMAINDER_MS) / BAND_DURATION_MS));
    return range(bandCount).map((index) => ({
        period,
        startMs: startMs + index * BAND_DURATION_MS,
        endMs: index === bandCount - 1 ? endMs : startMs + (index + 1) * BAND_DURATION_MS,
        totals: createTotals(),
    }));
}

/** Splits each played period into five-minute bands. An event at exactly 5:00 belongs to the second band. */
export function buildTimeBands({ match, events }: MatchDocument, customActionTypes: readonly ActionTypeEffect[]): TimeBand[] {
    const bandsByPeriod = listPeriodSpans(match).map(createEmptyBands);
    for (const event of events) {
        if (event.playerId !== null) {
            const bands = bandsByPeriod[event.period - 1];
            const index = Math.min(bands.length - 1, Math.floor(event.clockMs / BAND_DURATION_MS));
            addPlayerEvent(bands[index].totals, event, customActionTypes);
        }
    }
    return bandsByPeriod.flat();
}
