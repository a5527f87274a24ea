import { sum } from 'd3-array';

import type { TimeSpan } from './timeBands';
import type { ActionTypeEffect } from '../actionTypes';
import type { Participant } from '../match/participants';
import { deriveStints, getStintDurationMs, type LineupInterval, type Stint } from '../match/stints';
import type { MatchDocument, MatchEvent } from '../schemas/match';
import { buildHeatmap, type Heatmap } from '../stats/heatmap';
import type { MatchStats } from '../stats/matchStats';
import type { Metric } from '../stats/metrics';
import type { StatTotals } from '../stats/totals';

/** The numbers of the team or of one player. */
export interface PerformanceReport {
    totals: StatTotals;
    /** periodTotals[0] is period 1. */
    periodTotals: StatTotals[];
    /** The registry metrics that apply, custom action types included. */
    metrics: Metric[];
    events: MatchEvent[];
    heatmap: Heatmap;
}

export interface PlayerReport extends PerformanceReport {
    participant: Participant;
    stints: TimeSpan[];
    /** True when more than half of the playing time was in goal. */
    isGoalkeeper: boolean;
}

interface PlayerReportSource {
    document: MatchDocument;
    participants: readonly Participant[];
    stats: MatchStats;
    metrics: Metric[];
    intervals: readonly LineupInterval[];
    periodSpans: readonly TimeSpan[];
    customActionTypes: readonly ActionTypeEffect[];
}

export function buildPlayerReports(source: PlayerReportSource): PlayerReport[] {
    const { document, participants, stats, metrics, intervals, periodSpans, customActionTypes } = source;
    const stints = deriveStints(document);
    const outfieldMetrics = metrics.filter(({ id }) => id !== 'goalsConceded');
    const eventsByPlayerId = new Map<string | null, MatchEvent[]>(participants.map(({ id }) => [id, []]));
    document.events.forEach((event) => eventsByPlayerId.get(event.playerId)?.push(event));

    function getStintSpan(stint: Stint): TimeSpan {
        const startMs = periodSpans[stint.period - 1].startMs + stint.inMs;
        return { period: stint.period, startMs, endMs: startMs + getStintDurationMs(document.match, stint) };
    }

    return participants.map((participant) => {
        const { id } = participant;
        const totals = stats.players[id];
        const events = eventsByPlayerId.get(id) ?? [];
        const goalkeepingMs = sum(intervals, ({ lineup, startMs, endMs }) => (lineup.goalkeeperId === id ? endMs - startMs : 0));
        return {
            participant,
            totals,
            periodTotals: stats.periods.map((periodStats) => periodStats.players[id]),
            metrics: goalkeepingMs > 0 || totals.goalsConceded > 0 ? metrics : outfieldMetrics,
            events,
            heatmap: buildHeatmap(events, customActionTypes),
            stints: stints.filter((stint) => stint.playerId === id).map(getStintSpan),
            isGoalkeeper: goalkeepingMs > totals.playingTimeMs / 2,
        };
    });
}

/** Returns the totals of period, or of the whole match when period is null. */
export function getPeriodTotals({ totals, periodTotals }: PerformanceReport, period: number | null): StatTotals {
    return period === null ? totals : periodTotals[period - 1];
}
