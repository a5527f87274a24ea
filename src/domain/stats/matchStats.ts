import { type ActionTypeEffect, isScoringEvent } from '../actionTypes';
import { addPlayerEvent, createTotals, type StatTotals, sumTotals } from './totals';
import { buildLineupTimeline, getCourtPlayerIds, getLineupAt, type Lineup } from '../match/lineup';
import { getPlayedMs, listPlayedPeriods } from '../match/matchTime';
import { computeScore } from '../match/score';
import { listLineupIntervals } from '../match/stints';
import type { MatchDocument, MatchEvent } from '../schemas/match';

/** Has a key for each player with an appearance, and none for an absent player. */
type TotalsByPlayerId = Record<string, StatTotals>;

export interface TeamStats {
    team: StatTotals;
    players: TotalsByPlayerId;
}

export interface MatchStats extends TeamStats {
    /** periods[0] is period 1. Holds the periods played so far. */
    periods: TeamStats[];
}

function addGoalToLineup(players: TotalsByPlayerId, lineup: Lineup, goal: MatchEvent): void {
    for (const playerId of getCourtPlayerIds(lineup)) {
        players[playerId][goal.againstUs ? 'goalsAgainst' : 'goalsFor'] += 1;
    }
    if (goal.againstUs && lineup.goalkeeperId !== null) {
        players[lineup.goalkeeperId].goalsConceded += 1;
    }
}

/** Computes the totals of the team and of each player, by period and for the match, up to match.clockMs. */
export function computeMatchStats(document: MatchDocument, customActionTypes: readonly ActionTypeEffect[]): MatchStats {
    const { match, appearances, events } = document;
    const timeline = buildLineupTimeline(document);
    const intervals = listLineupIntervals(match, timeline);

    function mapPlayers(getTotals: (playerId: string) => StatTotals): TotalsByPlayerId {
        return Object.fromEntries(appearances.map(({ playerId }) => [playerId, getTotals(playerId)]));
    }

    function computePeriodStats(period: number): TeamStats {
        const players = mapPlayers(createTotals);
        for (const { lineup, startMs, endMs } of intervals.filter((interval) => interval.period === period)) {
            getCourtPlayerIds(lineup).forEach((playerId) => (players[playerId].playingTimeMs += endMs - startMs));
        }
        const periodEvents = events.filter((event) => event.period === period);
        for (const event of periodEvents) {
            if (event.playerId !== null) {
                addPlayerEvent(players[event.playerId], event, customActionTypes);
            }
        }
        const goals = periodEvents.filter(isScoringEvent);
        goals.forEach((goal) => addGoalToLineup(players, getLineupAt(timeline, goal), goal));
        const { scoreFor, scoreAgainst } = computeScore(goals);
        const team = {
            ...sumTotals(Object.values(players)),
            playingTimeMs: getPlayedMs(match, period),
            goalsFor: scoreFor,
            goalsAgainst: scoreAgainst,
            goalsConceded: scoreAgainst,
        };
        return { team, players };
    }

    const periods = listPlayedPeriods(match).map(computePeriodStats);
    return {
        periods,
        team: sumTotals(periods.map((stats) => stats.team)),
        players: mapPlayers((playerId) => sumTotals(periods.map((stats) => stats.players[playerId]))),
    };
}

/** Returns the team totals for a null playerId, and undefined for a player with no appearance. */
export function findTotals(stats: TeamStats, playerId: string | null): StatTotals | undefined {
    return playerId === null ? stats.team : stats.players[playerId];
}
