import { commitEntries } from './commit';
import { compareEntries, type EntryPosition, type MatchTime } from './entries';
import { assertTimePlayed } from './matchTime';
import { MatchRuleError } from './ruleError';
import { createAthleteSubstitution, insertLineupChange, type Substitution } from './substitutions';
import { isCardType } from '../actionTypes';
import type { OperationContext } from '../operationContext';
import type { LineupChange, MatchDocument, MatchEvent } from '../schemas/match';

/** In single mode one id is the athlete's and the other is null. */
interface PlayerSwap {
    outgoingPlayerId: string | null;
    incomingPlayerId: string | null;
}

export interface MissedSubstitution extends PlayerSwap {
    start: MatchTime;
    /** When the players changed back. Null leaves the incoming player on until the outgoing one's next logged exit. */
    end: MatchTime | null;
}

function createSubstitution(document: MatchDocument, { outgoingPlayerId, incomingPlayerId }: PlayerSwap): Substitution {
    if (outgoingPlayerId !== null && incomingPlayerId !== null) {
        return { outgoingPlayerIds: [outgoingPlayerId], incomingPlayerIds: [incomingPlayerId], goalkeeperId: null };
    }
    if (document.match.mode === 'team') {
        throw new MatchRuleError('playerRequired');
    }
    return createAthleteSubstitution(document, incomingPlayerId !== null);
}

/** Gives the actions logged for the outgoing player between start and end to the incoming one. Cards keep their player. */
function reassignEvents(
    events: MatchEvent[],
    swap: PlayerSwap,
    start: EntryPosition,
    end: EntryPosition | undefined
): MatchEvent[] {
    function replacePlayerId(playerId: string | null): string | null {
        return playerId !== null && playerId === swap.outgoingPlayerId ? (swap.incomingPlayerId ?? playerId) : playerId;
    }

    return events.map((event) => {
        // An assist follows its goal, which can be on the other side of a change at the same clock time.
        const position = event.actionTypeId === 'assist' ? (events.find(({ id }) => id === event.linkedEventId) ?? event) : event;
        const isInRange = compareEntries(position, start) > 0 && (!end || compareEntries(position, end) < 0);
        return isInRange && !isCardType(event.actionTypeId)
            ? { ...event, playerId: replacePlayerId(event.playerId), assistPlayerId: replacePlayerId(event.assistPlayerId) }
            : event;
    });
}

/** Makes change take the incoming player off in place of the outgoing one. Returns no change when nothing is left to do. */
function rewriteExit(change: LineupChange, { outgoingPlayerId, incomingPlayerId }: PlayerSwap): LineupChange[] {
    if (outgoingPlayerId === null || incomingPlayerId === null) {
        return [];
    }
    const leavingIds = change.outgoingPlayerIds.map((playerId) => (playerId === outgoingPlayerId ? incomingPlayerId : playerId));
    const outgoingPlayerIds = leavingIds.filter((playerId) => !change.incomingPlayerIds.includes(playerId));
    const incomingPlayerIds = change.incomingPlayerIds.filter((playerId) => !leavingIds.includes(playerId));
    return outgoingPlayerIds.length === 0 ? [] : [{ ...change, outgoingPlayerIds, incomingPlayerIds }];
}

/** Inserts a substitution in the past and corrects the later entries that assumed it had not happened. */
export function addMissedSubstitution(source: MatchDocument, missed: MissedSubstitution, context: OperationContext): MatchDocument {
    const { outgoingPlayerId, incomingPlayerId } = missed;
    const sequenceNumber = source.nextSequenceNumber;
    const start = { ...missed.start, sequenceNumber };
    const end = missed.end && { ...missed.end, sequenceNumber };
    assertTimePlayed(source.match, start);
    const document = insertLineupChange(source, createSubstitution(source, missed), start, context);
    if (end) {
        assertTimePlayed(source.match, end);
        if (compareEntries(start, end) >= 0) {
            throw new MatchRuleError('endNotAfterStart');
        }
        const reversal = createSubstitution(source, { outgoingPlayerId: incomingPlayerId, incomingPlayerId: outgoingPlayerId });
        return commitEntries({
            ...insertLineupChange(document, reversal, end, context),
            events: reassignEvents(source.events, missed, start, end),
        });
    }
    const laterChanges = source.lineupChanges.filter((change) => compareEntries(change, start) > 0);
    const exit = laterChanges.find(
        ({ outgoingPlayerIds }) => outgoingPlayerId === null || outgoingPlayerIds.includes(outgoingPlayerId)
    );
    return commitEntries({
        ...document,
        lineupChanges: document.lineupChanges.flatMap((change) => (change === exit ? rewriteExit(change, missed) : change)),
        events: reassignEvents(source.events, missed, start, exit),
    });
}
