import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { findEvent, type MatchEntry, mergeEntries } from '@/domain/match/entries';
import { SHORT_HANDED_MS } from '@/domain/match/laws';
import { buildLineupTimeline, getLastLineup, getSlotStart, type Lineup, type LineupSegment } from '@/domain/match/lineup';
import { getElapsedMatchMs, getPeriod } from '@/domain/match/matchTime';
import type { Match, MatchDocument, MatchEvent, MatchPeriod } from '@/domain/schemas/match';
import type { TeamStats } from '@/domain/stats/matchStats';
import { getActionCount } from '@/domain/stats/totals';

import { selectPrompt } from './liveSlice';
import { selectClockMs } from '../clock/clockSelectors';
import { selectLoadedMatchDocument, selectMatchStats } from '../matches/matchSelectors';
import { selectSquadDocuments } from '../squads/squadSelectors';
import type { RootState } from '../store';

/** The first match explains each tap until this many events are logged. */
const GUIDED_EVENT_COUNT = 3;

export type StatsScope = 'period' | 'match';

const getLineupTimeline = weakMapMemoize(buildLineupTimeline);
const getFeedEntries = weakMapMemoize((events: MatchDocument['events'], lineupChanges: MatchDocument['lineupChanges']) =>
    mergeEntries<MatchEntry>(events, lineupChanges).reverse()
);

export function selectMatch(state: RootState, matchId: string): Match {
    return selectLoadedMatchDocument(state, matchId).match;
}

export function selectCurrentPeriod(state: RootState, matchId: string): MatchPeriod {
    const match = selectMatch(state, matchId);
    return getPeriod(match, match.currentPeriod);
}

export function selectIsClockRunning(state: RootState, matchId: string): boolean {
    return selectMatch(state, matchId).status === 'live';
}

export function selectIsPeriodLengthReached(state: RootState, matchId: string): boolean {
    return selectClockMs(state, matchId) >= selectCurrentPeriod(state, matchId).plannedMs;
}

export function selectLineupTimeline(state: RootState, matchId: string): LineupSegment[] {
    return getLineupTimeline(selectLoadedMatchDocument(state, matchId));
}

export function selectLineup(state: RootState, matchId: string): Lineup {
    return getLastLineup(selectLineupTimeline(state, matchId));
}

/** Returns events and lineup changes, latest first. */
export function selectFeedEntries(state: RootState, matchId: string): MatchEntry[] {
    const { events, lineupChanges } = selectLoadedMatchDocument(state, matchId);
    return getFeedEntries(events, lineupChanges);
}

/** Playing times run to the last change of the match. selectPlayingTimeMs follows the clock. */
export function selectLiveStats(state: RootState, matchId: string, scope: StatsScope = 'match'): TeamStats {
    const stats = selectMatchStats(state, selectLoadedMatchDocument(state, matchId));
    return scope === 'match' ? stats : stats.periods[stats.periods.length - 1];
}

export function selectPlayingTimeMs(state: RootState, matchId: string, playerId: string, scope?: StatsScope): number {
    const isOnCourt = selectLineup(state, matchId).slots.includes(playerId);
    const timeSinceLastChangeMs = selectClockMs(state, matchId) - selectMatch(state, matchId).clockMs;
    return selectLiveStats(state, matchId, scope).players[playerId].playingTimeMs + (isOnCourt ? timeSinceLastChangeMs : 0);
}

/** Returns how long the player in the slot has been on court in this period without a break. */
export function selectStintMs(state: RootState, matchId: string, slotIndex: number): number {
    const start = getSlotStart(selectLineupTimeline(state, matchId), slotIndex);
    return selectClockMs(state, matchId) - (start.period === selectMatch(state, matchId).currentPeriod ? start.clockMs : 0);
}

/** Counts down in match time, across periods, from the red card that emptied the slot. */
export function selectShortHandedRemainingMs(state: RootState, matchId: string, slotIndex: number): number {
    const match = selectMatch(state, matchId);
    const sentOffMs = getElapsedMatchMs(match, getSlotStart(selectLineupTimeline(state, matchId), slotIndex));
    const elapsedMs = getElapsedMatchMs(match, { period: match.currentPeriod, clockMs: selectClockMs(state, matchId) });
    return Math.max(0, sentOffMs + SHORT_HANDED_MS - elapsedMs);
}

export function selectPeriodActionCount(state: RootState, matchId: string, actionTypeId: string): number {
    return getActionCount(selectLiveStats(state, matchId, 'period').team, actionTypeId);
}

export function selectPromptEvent(state: RootState, matchId: string): MatchEvent | undefined {
    const prompt = selectPrompt(state);
    return prompt ? findEvent(selectLoadedMatchDocument(state, matchId), prompt.eventId) : undefined;
}

const selectHasFinishedMatch = createSelector([selectSquadDocuments], (documents): boolean =>
    documents.some(({ matches }) => matches.some((match) => match.status === 'finished'))
);

export function selectIsGuided(state: RootState, matchId: string): boolean {
    return !selectHasFinishedMatch(state) && selectLoadedMatchDocument(state, matchId).events.length < GUIDED_EVENT_COUNT;
}
