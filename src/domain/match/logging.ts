import { isCardType, isTeamGoal } from '../actionTypes';
import type { OperationContext } from '../operationContext';
import type { MatchDocument, MatchEvent } from '../schemas/match';
import { SECOND_MS } from '../time';
import { startClock } from './clock';
import { commitEntries } from './commit';
import { createEntryHeader, createEvent, insertEntry, replaceEntry } from './entries';
import { buildLineupTimeline, getCurrentLineup, getLineupAt, isAthleteOnCourt } from './lineup';
import { findAssist, replaceEventWithAssist, syncLinkedRedCards } from './linkedEvents';
import { getCurrentTime, getPeriod } from './matchTime';
import { isPeriodOpen } from './periods';
import { MatchRuleError } from './ruleError';
import { createAthleteSubstitution, insertLineupChange } from './substitutions';

/** Single mode: an assist and a team goal logged within this wall time are the same goal. */
const SAME_GOAL_WINDOW_MS = 10 * SECOND_MS;

/** playerId is null for a team goal and for a conceded goal. */
export type ActionInput = Pick<MatchEvent, 'actionTypeId' | 'playerId'>;

interface LoggedAction {
    document: MatchDocument;
    /** The event that location, outcome, assister and attack type amend. */
    event: MatchEvent;
}

function startUnstartedClock(document: MatchDocument, { nowMs }: OperationContext): MatchDocument {
    const { match } = document;
    return getPeriod(match, match.currentPeriod).hasStarted ? document : { ...document, match: startClock(match, nowMs) };
}

/** Brings the athlete on in single mode. Throws MatchRuleError for a bench player in team mode. */
function ensurePlayerOnCourt(document: MatchDocument, playerId: string, context: OperationContext): MatchDocument {
    if (getCurrentLineup(document).slots.includes(playerId)) {
        return document;
    }
    if (document.match.mode === 'team') {
        throw new MatchRuleError('actionOffCourt', { playerId, clockMs: document.match.clockMs });
    }
    return insertLineupChange(document, createAthleteSubstitution(document, true), getCurrentTime(document.match), context);
}

function insertEvent(document: MatchDocument, { actionTypeId, playerId }: ActionInput, context: OperationContext): LoggedAction {
    const event = createEvent(createEntryHeader(document, getCurrentTime(document.match), context), actionTypeId, playerId);
    return { document: { ...document, events: insertEntry(document.events, event) }, event };
}

function findLatestGoal({ events }: MatchDocument): MatchEvent | undefined {
    return events.findLast((event) => event.actionTypeId === 'goal');
}

function findRecentTeamGoal(document: MatchDocument, { nowMs }: OperationContext): MatchEvent | undefined {
    const goal = findLatestGoal(document);
    return goal && isTeamGoal(goal) && Math.abs(nowMs - Date.parse(goal.createdAt)) <= SAME_GOAL_WINDOW_MS ? goal : undefined;
}

function getTeammateGoal(document: MatchDocument, playerId: string | null): LoggedAction {
    const goal = findLatestGoal(document);
    if (!goal || goal.assistPlayerId !== null || goal.playerId === null || goal.playerId === playerId) {
        throw new MatchRuleError('assistWithoutGoal');
    }
    return { document, event: goal };
}

/** Returns the recent team goal, or logs one. A goal from before the athlete came on moves to the present. */
function ensureTeamGoal(document: MatchDocument, context: OperationContext): LoggedAction {
    const goal = findRecentTeamGoal(document, context);
    if (!goal || goal.assistPlayerId !== null) {
        return insertEvent(document, { actionTypeId: 'goal', playerId: null }, context);
    }
    const wasOnBench = !isAthleteOnCourt(getLineupAt(buildLineupTimeline(document), goal));
    const event = wasOnBench ? { ...goal, ...getCurrentTime(document.match), sequenceNumber: document.nextSequenceNumber } : goal;
    return { document: { ...document, events: replaceEntry(document.events, event) }, event };
}

function insertAssist(source: MatchDocument, playerId: string | null, context: OperationContext): LoggedAction {
    const goal = source.match.mode === 'team' ? getTeammateGoal(source, playerId) : ensureTeamGoal(source, context);
    const document = replaceEventWithAssist(goal.document, { ...goal.event, assistPlayerId: playerId }, context);
    return { document, event: findAssist(document, goal.event.id) ?? goal.event };
}

/** Reuses the team goal that a recent Assist tap logged, so the pair moves the score once. */
function insertTeamGoal(document: MatchDocument, input: ActionInput, context: OperationContext): LoggedAction {
    const goal = findRecentTeamGoal(document, context);
    const isLoggedByAssist = goal !== undefined && findAssist(document, goal.id)?.sequenceNumber === goal.sequenceNumber;
    return isLoggedByAssist ? { document, event: goal } : insertEvent(document, input, context);
}

function insertAction(document: MatchDocument, input: ActionInput, context: OperationContext): LoggedAction {
    if (input.actionTypeId === 'assist') {
        return insertAssist(document, input.playerId, context);
    }
    if (isTeamGoal(input)) {
        return insertTeamGoal(document, input, context);
    }
    const logged = insertEvent(document, input, context);
    return input.actionTypeId === 'yellow_card' ? { ...logged, document: syncLinkedRedCards(logged.document, context) } : logged;
}

/** Logs input at the clock time of source. Throws MatchRuleError when the action is not possible. */
export function logAction(source: MatchDocument, input: ActionInput, context: OperationContext): LoggedAction {
    if (!isPeriodOpen(source.match)) {
        throw new MatchRuleError('timeNotPlayed', { clockMs: source.match.clockMs });
    }
    let document = startUnstartedClock(source, context);
    if (input.playerId !== null && !isCardType(input.actionTypeId)) {
        document = ensurePlayerOnCourt(document, input.playerId, context);
    }
    const logged = insertAction(document, input, context);
    return { document: commitEntries(logged.document), event: logged.event };
}
