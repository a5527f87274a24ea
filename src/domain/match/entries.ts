import { bisector } from 'd3-array';

import { getIsoTimestamp, type OperationContext } from '../operationContext';
import type { LineupChange, MatchDocument, MatchEvent } from '../schemas/match';

/** A row of the feed. */
export type MatchEntry = MatchEvent | LineupChange;
export type MatchTime = Pick<MatchEntry, 'period' | 'clockMs'>;
export type EntryPosition = Pick<MatchEntry, 'period' | 'clockMs' | 'sequenceNumber'>;
type EntryHeader = EntryPosition & Pick<MatchEntry, 'id' | 'matchId' | 'createdAt'>;

export function isLineupChange(entry: MatchEntry): entry is LineupChange {
    return 'incomingPlayerIds' in entry;
}

export function compareEntries(first: EntryPosition, second: EntryPosition): number {
    return first.period - second.period || first.clockMs - second.clockMs || first.sequenceNumber - second.sequenceNumber;
}

const entryBisector = bisector(compareEntries);

export function insertEntry<Entry extends MatchEntry>(sortedEntries: Entry[], entry: Entry): Entry[] {
    return mergeEntries(sortedEntries, [entry]);
}

/** Returns a sorted copy that holds both lists. On a tie, an entry of addedEntries goes last. */
export function mergeEntries<Entry extends MatchEntry>(sortedEntries: readonly Entry[], addedEntries: readonly Entry[]): Entry[] {
    const entries = sortedEntries.slice();
    for (const entry of addedEntries) {
        entries.splice(entryBisector.right(entries, entry), 0, entry);
    }
    return entries;
}

/** Replaces the entry that has the id of entry, keeping the list sorted. */
export function replaceEntry<Entry extends MatchEntry>(sortedEntries: Entry[], entry: Entry): Entry[] {
    const otherEntries = sortedEntries.filter(({ id }) => id !== entry.id);
    return insertEntry(otherEntries, entry);
}

export function findEvent({ events }: MatchDocument, eventId: string): MatchEvent | undefined {
    return events.findLast((event) => event.id === eventId);
}

export function getEvent(document: MatchDocument, eventId: string): MatchEvent {
    const event = findEvent(document, eventId);
    if (!event) {
        throw new Error(`Unknown eventId ${eventId} in match ${document.match.id}`);
    }
    return event;
}

/** The header takes document.nextSequenceNumber, which commitEntries advances once per operation. */
export function createEntryHeader(document: MatchDocument, time: MatchTime, context: OperationContext): EntryHeader {
    return {
        id: context.createId(),
        matchId: document.match.id,
        period: time.period,
        clockMs: time.clockMs,
        sequenceNumber: document.nextSequenceNumber,
        createdAt: getIsoTimestamp(context),
    };
}

export function createEvent(header: EntryHeader, actionTypeId: string, playerId: string | null): MatchEvent {
    return {
        ...header,
        playerId,
        actionTypeId,
        x: null,
        y: null,
        outcome: actionTypeId === 'goal' ? 'goal' : 'none',
        assistPlayerId: null,
        againstUs: actionTypeId === 'goal_conceded',
        attackType: null,
        linkedEventId: null,
    };
}
