import { pairs } from 'd3-array';

import { CUSTOM_ACTION_ID_PREFIX, isBuiltInActionType, isScoringEvent } from '../actionTypes';
import { assertMatchRules } from '../match/commit';
import { compareEntries, type MatchEntry } from '../match/entries';
import { TEAM_SLOT_COUNT } from '../match/lineup';
import { getCurrentTime, getPlayedMs } from '../match/matchTime';
import { isLastPeriod } from '../match/periods';
import { computeScore } from '../match/score';
import type { Match, MatchDocument, MatchEvent } from '../schemas/match';
import type { SquadDocument } from '../schemas/squad';
import { isBuiltInMetric } from '../stats/metrics';

type SquadRecords = Omit<SquadDocument, 'matches'>;

/**
 * Hyphen-separated groups, as in a UUID. These ids become storage keys, route segments and object keys,
 * and the hyphen rules out names such as "new" and "constructor".
 */
const RECORD_ID_PATTERN = /^\w{1,16}(-\w{1,16}){1,4}$/;

function assertCondition(isMet: boolean, expectation: string): void {
    if (!isMet) {
        throw new Error(`Expected ${expectation}`);
    }
}

export function assertUniqueIds(records: readonly { id: string }[]): void {
    assertCondition(new Set(records.map(({ id }) => id)).size === records.length, 'unique ids');
}

export function assertRecordIds(records: readonly { id: string }[]): void {
    assertUniqueIds(records);
    assertCondition(
        records.every(({ id }) => RECORD_ID_PATTERN.test(id)),
        'ids in the form of a UUID'
    );
}

/** A custom id may be absent from the settings: an export made while they were unreadable holds the defaults. */
function isCustomId(id: string): boolean {
    return id.startsWith(CUSTOM_ACTION_ID_PREFIX);
}

/** Throws at the first broken invariant that the schema of a squad document does not cover. */
export function assertSquadIntegrity({ squad, seasons, players, improvementGoals }: SquadRecords): void {
    for (const records of [seasons, players, improvementGoals]) {
        assertRecordIds(records);
        assertCondition(
            records.every(({ squadId }) => squadId === squad.id),
            `squadId ${squad.id}`
        );
    }
    assertCondition(squad.mode === 'team' || (players.length === 1 && !players[0].archived), 'one active player in single mode');
    for (const { playerId, metric } of improvementGoals) {
        assertCondition(playerId === null || players.some(({ id }) => id === playerId), `a player with id ${playerId}`);
        assertCondition(isBuiltInMetric(metric) || isCustomId(metric), `a known metric, not ${metric}`);
    }
}

function assertMatchRecord({ match, events }: MatchDocument, { squad, seasons }: SquadRecords): void {
    const { scoreFor, scoreAgainst } = computeScore(events);
    assertCondition(match.mode === squad.mode, `match.mode ${squad.mode}`);
    assertCondition(
        seasons.some(({ id }) => id === match.seasonId),
        `a season with id ${match.seasonId}`
    );
    assertCondition(
        match.periods.every(({ plannedMs }) => plannedMs > 0),
        'plannedMs above 0'
    );
    assertCondition(match.status !== 'interval' || !isLastPeriod(match), 'a period after the interval');
    assertCondition(match.status === 'live' || match.clockStartedAtMs === null, 'clockStartedAtMs only while live');
    assertCondition(match.scoreFor === scoreFor && match.scoreAgainst === scoreAgainst, 'the score of the events');
}

function assertPlayerReferences({ match, appearances, lineupChanges, events }: MatchDocument, { players }: SquadRecords): void {
    const playerIds = new Set(appearances.map(({ playerId }) => playerId));
    const knownPlayerCount = players.filter(({ id }) => playerIds.has(id)).length;
    assertCondition(knownPlayerCount === appearances.length, 'a distinct player of the squad for each appearance');
    assertCondition(match.mode === 'team' || appearances.length === 1, 'one appearance in single mode');
    assertCondition(appearances.filter(({ starter }) => starter).length <= TEAM_SLOT_COUNT, `at most ${TEAM_SLOT_COUNT} starters`);

    function assertAppearance(playerId: string | null): void {
        assertCondition(playerId === null || playerIds.has(playerId), 'an appearance for each player of an entry');
    }

    for (const { incomingPlayerIds, outgoingPlayerIds, goalkeeperId } of lineupChanges) {
        [...incomingPlayerIds, ...outgoingPlayerIds, goalkeeperId].forEach(assertAppearance);
    }
    for (const event of events) {
        assertAppearance(event.playerId);
        assertAppearance(event.assistPlayerId);
    }
}

function assertEntryTimes(entries: readonly MatchEntry[], match: Match, lastPeriod: number): void {
    assertCondition(
        pairs(entries, compareEntries).every((order) => order <= 0),
        'entries sorted by compareEntries'
    );
    for (const { period, clockMs } of entries) {
        assertCondition(period <= lastPeriod && clockMs <= getPlayedMs(match, period), 'entries within the time played');
    }
}

function assertEntries({ match, lineupChanges, events, nextSequenceNumber }: MatchDocument): void {
    const entries = [...events, ...lineupChanges];
    assertUniqueIds(entries);
    assertCondition(match.status !== 'draft' || entries.length === 0, 'no entries in a draft');
    for (const { matchId, sequenceNumber } of entries) {
        assertCondition(matchId === match.id, 'the matchId of the document');
        assertCondition(sequenceNumber < nextSequenceNumber, 'sequenceNumber below nextSequenceNumber');
    }
    assertEntryTimes(events, match, match.currentPeriod);
    assertEntryTimes(lineupChanges, match, getCurrentTime(match).period);
}

function hasValidLink({ actionTypeId, playerId, linkedEventId }: MatchEvent, events: readonly MatchEvent[]): boolean {
    if (linkedEventId === null) {
        return actionTypeId !== 'assist';
    }
    const linkedEvent = events.find(({ id }) => id === linkedEventId);
    return actionTypeId === 'assist'
        ? linkedEvent?.actionTypeId === 'goal' && linkedEvent.assistPlayerId === playerId
        : linkedEvent?.actionTypeId === 'yellow_card' && actionTypeId === 'red_card';
}

function assertEvent(event: MatchEvent, events: readonly MatchEvent[]): void {
    const { actionTypeId } = event;
    assertCondition(isBuiltInActionType(actionTypeId) || isCustomId(actionTypeId), 'a known actionTypeId');
    assertCondition(event.playerId !== null || isScoringEvent(event), 'a playerId on each event but a goal');
    assertCondition(event.againstUs === (actionTypeId === 'goal_conceded'), 'againstUs on conceded goals only');
    assertCondition(hasValidLink(event, events), 'linkedEventId to join an assist to its goal or a red card to its yellow card');
}

/** Throws at the first broken invariant that the schema of a match document does not cover. */
export function assertMatchIntegrity(document: MatchDocument, squadRecords: SquadRecords): void {
    assertMatchRecord(document, squadRecords);
    assertPlayerReferences(document, squadRecords);
    assertEntries(document);
    document.events.forEach((event) => assertEvent(event, document.events));
    assertMatchRules(document);
}
