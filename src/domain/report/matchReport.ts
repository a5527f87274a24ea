import { type AttackTypeScore, type KeyEvent, listAttackTypeScores, listKeyEvents, listScorers, type Scorer } from './keyEvents';
import { listOutfieldLineupRecords, type OutfieldLineupRecord } from './outfieldLineups';
import { buildPlayerReports, type PerformanceReport, type PlayerReport } from './playerReport';
import { listSummaryFacts, type SummaryFact } from './summaryFacts';
import { buildTimeBands, listPeriodSpans, type TimeBand, type TimeSpan } from './timeBands';
import { type ActionTypeEffect, isScoringEvent, isTeamGoal } from '../actionTypes';
import { buildLineupTimeline } from '../match/lineup';
import { listParticipants } from '../match/participants';
import { computeScore, type Score } from '../match/score';
import { listLineupIntervals } from '../match/stints';
import type { Match, MatchDocument } from '../schemas/match';
import type { Player } from '../schemas/squad';
import { buildHeatmap, filterEvents, type Heatmap } from '../stats/heatmap';
import { computeMatchStats } from '../stats/matchStats';
import { computeRatio, listMetrics } from '../stats/metrics';

const MAX_OUTFIELD_LINEUP_COUNT = 5;

/**
 * Every number of one match, for the screens, the shared images and the PDF.
 * Its PerformanceReport fields describe the team, or the athlete in single mode.
 */
export interface MatchReport extends PerformanceReport {
    match: Match;
    /** By shirt number. Includes those who stayed on the bench. */
    players: PlayerReport[];
    /** Undefined in team mode. */
    athlete: PlayerReport | undefined;
    durationMs: number;
    periodSpans: TimeSpan[];
    /** periodHeatmaps[0] is period 1. */
    periodHeatmaps: Heatmap[];
    /** Null when the period count is odd. */
    halfTimeScore: Score | null;
    timeBands: TimeBand[];
    keyEvents: KeyEvent[];
    scorers: Scorer[];
    /** Goals in the score that no shooting metric counts. */
    teamGoalCount: number;
    attackTypeScores: AttackTypeScore[];
    /** The most used, longest first. */
    outfieldLineups: OutfieldLineupRecord[];
    summaryFacts: SummaryFact[];
}

/** True when the interval after period splits the match in two equal parts. */
export function isHalfTime({ periods }: Pick<Match, 'periods'>, period: number): boolean {
    return 2 * period === periods.length;
}

/** Returns timeMs as a part of the time played, from 0 to 100. */
export function getTimePercentage({ durationMs }: MatchReport, timeMs: number): number {
    return 100 * (computeRatio(timeMs, durationMs) ?? 0);
}

export function buildMatchReport(
    document: MatchDocument,
    roster: readonly Player[],
    customActionTypes: readonly ActionTypeEffect[]
): MatchReport {
    const { match, events } = document;
    const participants = listParticipants(document.appearances, roster);
    const stats = computeMatchStats(document, customActionTypes);
    const metrics = listMetrics(customActionTypes);
    const timeline = buildLineupTimeline(document);
    const intervals = listLineupIntervals(match, timeline);
    const periodSpans = listPeriodSpans(match);
    const players = buildPlayerReports({ document, participants, stats, metrics, intervals, periodSpans, customActionTypes });
    const athlete = match.mode === 'single' ? players.at(0) : undefined;
    const totals = athlete?.totals ?? stats.team;
    const keyEvents = listKeyEvents(document, participants);
    const goals = keyEvents.map(({ event }) => event).filter(isScoringEvent);
    const halfTimePeriod = periodSpans.find(({ period }) => isHalfTime(match, period))?.period;
    return {
        match,
        totals,
        periodTotals: athlete?.periodTotals ?? stats.periods.map(({ team }) => team),
        metrics: athlete?.metrics ?? metrics,
        events,
        heatmap: buildHeatmap(events, customActionTypes),
        players,
        athlete,
        durationMs: stats.team.playingTimeMs,
        periodSpans,
        periodHeatmaps: periodSpans.map(({ period }) => buildHeatmap(filterEvents(events, { period }), customActionTypes)),
        halfTimeScore: halfTimePeriod ? computeScore(goals.filter(({ period }) => period <= halfTimePeriod)) : null,
        timeBands: buildTimeBands(document, customActionTypes),
        keyEvents,
        scorers: listScorers(keyEvents),
        teamGoalCount: goals.filter(isTeamGoal).length,
        attackTypeScores: listAttackTypeScores(goals),
        outfieldLineups: listOutfieldLineupRecords({ timeline, intervals, goals, participants }).slice(
            0,
            MAX_OUTFIELD_LINEUP_COUNT
        ),
        summaryFacts: listSummaryFacts({ match, totals, players, athlete, keyEvents }),
    };
}
