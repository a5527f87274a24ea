import { max } from 'd3-array';

import { buildLineupTimeline, getLineupAt } from './lineup';
import { canHaveLocation, hasOutcome, isCardType, isScoringEvent, isTeamGoal } from '../actionTypes';
import type { OperationContext } from '../operationContext';
import { commitEntries } from './commit';
import {
    compareEntries,
    createEntryHeader,
    createEvent,
    findEvent,
    getEvent,
    insertEntry,
    type MatchEntry,
    type MatchTime,
    replaceEntry,
} from './entries';
import { isLinkedRedCard, replaceEventWithAssist, syncLinkedRedCards } from './linkedEvents';
import { assertTimePlayed } from './matchTime';
import { MatchRuleError } from './ruleError';
import type { Match, MatchDocument, MatchEvent } from '../schemas/match';

export type EventDetails = Pick<
    MatchEvent,
    'playerId' | 'actionTypeId' | 'outcome' | 'x' | 'y' | 'assistPlayerId' | 'attackType' | 'period' | 'clockMs'
>;

function assertActionOnCourt(document: MatchDocument, event: MatchEvent): void {
    const { playerId, actionTypeId, clockMs } = event;
    if (
        playerId !== null &&
        !isCardType(actionTypeId) &&
        !getLineupAt(buildLineupTimeline(document), event).slots.includes(playerId)
    ) {
        throw new MatchRuleError('actionOffCourt', { playerId, clockMs });
    }
}

/** A changed outcome decides between goal and shot, unless the action type changes with it. */
function resolveActionTypeId(details: EventDetails, changes: Partial<EventDetails>): string {
    if (changes.actionTypeId === undefined && changes.outcome !== undefined && hasOutcome(details.actionTypeId)) {
        return changes.outcome === 'goal' ? 'goal' : 'shot';
    }
    return changes.actionTypeId ?? details.actionTypeId;
}

function resolveOutcome({ actionTypeId, outcome }: EventDetails): EventDetails['outcome'] {
    if (actionTypeId === 'goal') {
        return 'goal';
    }
    return actionTypeId === 'shot' && outcome !== 'goal' ? outcome : 'none';
}

/** A goal by a player takes an assister in team mode; a team goal takes one in single mode. */
export function canHaveAssister(details: Pick<EventDetails, 'actionTypeId' | 'playerId'>, mode: Match['mode']): boolean {
    return details.actionTypeId === 'goal' && isTeamGoal(details) === (mode === 'single');
}

/** Applies changes, then clears every field that the resulting action type cannot have. */
export function mergeEventDetails(details: EventDetails, changes: Partial<EventDetails>, mode: Match['mode']): EventDetails {
    const merged = { ...details, ...changes, actionTypeId: resolveActionTypeId(details, changes) };
    const action = {
        actionTypeId: merged.actionTypeId,
        playerId: merged.actionTypeId === 'goal_conceded' ? null : merged.playerId,
    };
    return {
        ...action,
        period: merged.period,
        clockMs: merged.clockMs,
        outcome: resolveOutcome(merged),
        x: canHaveLocation(action) ? merged.x : null,
        y: canHaveLocation(action) ? merged.y : null,
        assistPlayerId: canHaveAssister(action, mode) ? merged.assistPlayerId : null,
        attackType: isScoringEvent(action) ? merged.attackType : null,
    };
}

/** An assist owns its player and location. Its time and action type follow the goal. */
function editAssist(document: MatchDocument, assist: MatchEvent, details: EventDetails, context: OperationContext): MatchDocument {
    const goal = getEvent(document, assist.linkedEventId ?? '');
    const events = replaceEntry(document.events, { ...assist, x: details.x, y: details.y });
    return replaceEventWithAssist({ ...document, events }, { ...goal, assistPlayerId: details.playerId }, context);
}

/** Returns the event that an edit or deletion of event applies to: a linked red card stands for its yellow card. */
export function getEditableEvent(document: MatchDocument, event: MatchEvent): MatchEvent {
    return isLinkedRedCard(event) ? getEvent(document, event.linkedEventId ?? '') : event;
}

export function editEvent(
    document: MatchDocument,
    eventId: string,
    changes: Partial<EventDetails>,
    context: OperationContext
): MatchDocument {
    const event = getEditableEvent(document, getEvent(document, eventId));
    const details = mergeEventDetails(event, changes, document.match.mode);
    if (details.playerId === null && !isScoringEvent(details)) {
        throw new MatchRuleError('playerRequired');
    }
    if (event.actionTypeId === 'assist') {
        return commitEntries(editAssist(document, event, details, context));
    }
    if (details.actionTypeId === 'assist') {
        throw new MatchRuleError('assistWithoutGoal');
    }
    assertTimePlayed(document.match, details);
    const editedEvent = { ...event, ...details, againstUs: details.actionTypeId === 'goal_conceded' };
    const editedDocument = syncLinkedRedCards(replaceEventWithAssist(document, editedEvent, context), context);
    // A corrected substitution can leave an action off court, and its other details stay editable.
    if (editedEvent.playerId !== event.playerId || compareEntries(editedEvent, event) !== 0 || isCardType(event.actionTypeId)) {
        assertActionOnCourt(editedDocument, editedEvent);
    }
    return commitEntries(editedDocument);
}

export function addMissedEvent(document: MatchDocument, details: EventDetails, context: OperationContext): MatchDocument {
    if (details.actionTypeId === 'assist') {
        throw new MatchRuleError('assistWithoutGoal');
    }
    const event = createEvent(createEntryHeader(document, details, context), details.actionTypeId, details.playerId);
    assertActionOnCourt(document, event);
    return editEvent({ ...document, events: insertEntry(document.events, event) }, event.id, details, context);
}

export function moveLineupChange(document: MatchDocument, changeId: string, { period, clockMs }: MatchTime): MatchDocument {
    const change = document.lineupChanges.find(({ id }) => id === changeId);
    if (!change) {
        throw new Error(`Unknown changeId ${changeId} in match ${document.match.id}`);
    }
    assertTimePlayed(document.match, { period, clockMs });
    return commitEntries({ ...document, lineupChanges: replaceEntry(document.lineupChanges, { ...change, period, clockMs }) });
}

/** Removes entryIds and the events linked to them, and clears assistPlayerId on a goal that loses its assist. */
function removeEntries(document: MatchDocument, entryIds: string[], context: OperationContext): MatchDocument {
    const removedIds = new Set<string | null>(entryIds);
    const unassistedGoalIds = new Set(document.events.filter(({ id }) => removedIds.has(id)).map((event) => event.linkedEventId));
    const remainingDocument = {
        ...document,
        events: document.events
            .filter((event) => !removedIds.has(event.id) && !removedIds.has(event.linkedEventId))
            .map((event) => (unassistedGoalIds.has(event.id) ? { ...event, assistPlayerId: null } : event)),
        lineupChanges: document.lineupChanges.filter((change) => !removedIds.has(change.id)),
    };
    return commitEntries(syncLinkedRedCards(remainingDocument, context));
}

export function deleteEntry(document: MatchDocument, entryId: string, context: OperationContext): MatchDocument {
    const event = findEvent(document, entryId);
    return removeEntries(document, [event ? getEditableEvent(document, event).id : entryId], context);
}

/** Returns the entries that Undo removes: those with the highest sequenceNumber, lineup changes first. */
export function listNewestEntries({ events, lineupChanges }: MatchDocument): MatchEntry[] {
    const entries = [...lineupChanges, ...events];
    const newestSequenceNumber = max(entries, (entry) => entry.sequenceNumber);
    return entries.filter((entry) => entry.sequenceNumber === newestSequenceNumber);
}

export function undoNewestEntries(document: MatchDocument, context: OperationContext): MatchDocument {
    const entryIds = listNewestEntries(document).map((entry) => entry.id);
    return entryIds.length === 0 ? document : removeEntries(document, entryIds, context);
}
