import type { Match, MatchDocument } from '../schemas/match';
import { SECOND_MS } from '../time';
import { clampClockMs } from './clock';
import { compareEntries, type MatchEntry, type MatchTime, mergeEntries } from './entries';
import { getPeriod, getPlayedMs, updatePeriod } from './matchTime';

const PLANNED_END_TOLERANCE_MS = 30 * SECOND_MS;

export function isPeriodOpen({ status }: Pick<Match, 'status'>): boolean {
    return status === 'live' || status === 'paused';
}

/** Returns the entries of period that are later than clockMs, in match order. */
export function listEntriesAfter({ events, lineupChanges }: MatchDocument, { period, clockMs }: MatchTime): MatchEntry[] {
    return mergeEntries<MatchEntry>(events, lineupChanges).filter((entry) => entry.period === period && entry.clockMs > clockMs);
}

/** Moves later entries to clockMs. They take new sequence numbers, so they keep their order once their times tie. */
function clampEntries(document: MatchDocument, { period, clockMs }: MatchTime): MatchDocument {
    const laterEntries = listEntriesAfter(document, { period, clockMs });

    function clampEntry<Entry extends MatchEntry>(entry: Entry): Entry {
        const index = laterEntries.findIndex((laterEntry) => compareEntries(laterEntry, entry) === 0);
        return index === -1 ? entry : { ...entry, clockMs, sequenceNumber: document.nextSequenceNumber + index };
    }

    return {
        ...document,
        events: document.events.map(clampEntry),
        lineupChanges: document.lineupChanges.map(clampEntry),
        nextSequenceNumber: document.nextSequenceNumber + laterEntries.length,
    };
}

/** Sets the clock of the current period. Entries later than clockMs move back to it. */
export function setClock(document: MatchDocument, requestedClockMs: number): MatchDocument {
    if (!isPeriodOpen(document.match)) {
        return document;
    }
    const clockMs = clampClockMs(requestedClockMs);
    return { ...clampEntries(document, { period: document.match.currentPeriod, clockMs }), match: { ...document.match, clockMs } };
}

/** True when clockMs is far enough from the period length that ending at the length is a separate choice. */
export function canEndAtPlannedLength(match: Match, clockMs: number): boolean {
    return Math.abs(clockMs - getPeriod(match, match.currentPeriod).plannedMs) >= PLANNED_END_TOLERANCE_MS;
}

export function isLastPeriod(match: Match): boolean {
    return match.currentPeriod === match.periods.length;
}

/** Ends the current period at endMs. Does nothing unless a period is open, so a repeated call ends no second period. */
export function endPeriod(document: MatchDocument, endMs: number = document.match.clockMs): MatchDocument {
    if (!isPeriodOpen(document.match)) {
        return document;
    }
    const clampedDocument = setClock(document, endMs);
    const { currentPeriod, clockMs } = clampedDocument.match;
    const match = updatePeriod(clampedDocument.match, currentPeriod, { endMs: clockMs, hasStarted: true });
    return {
        ...clampedDocument,
        match: { ...match, status: isLastPeriod(match) ? 'finished' : 'interval', clockStartedAtMs: null },
    };
}

/** Corrects the end of a period before the current one. Its later entries move back to end. */
export function movePeriodEnd(document: MatchDocument, end: MatchTime): MatchDocument {
    return { ...clampEntries(document, end), match: updatePeriod(document.match, end.period, { endMs: end.clockMs }) };
}

/** Moves from the interval to the next period, paused at 0:00. */
export function startNextPeriod(document: MatchDocument): MatchDocument {
    const { match } = document;
    if (match.status !== 'interval') {
        return document;
    }
    return { ...document, match: { ...match, status: 'paused', currentPeriod: match.currentPeriod + 1, clockMs: 0 } };
}

/** Reverses endPeriod at the interval or at full time, paused at the period's end. Drops changes made at the interval. */
export function reopenPeriod(document: MatchDocument): MatchDocument {
    const { match, lineupChanges } = document;
    if (match.status !== 'interval' && match.status !== 'finished') {
        return document;
    }
    return {
        ...document,
        match: { ...updatePeriod(match, match.currentPeriod, { endMs: null }), status: 'paused' },
        lineupChanges: lineupChanges.filter((change) => change.period <= match.currentPeriod),
    };
}

/** True from startNextPeriod until the clock moves or an event is logged in the new period. */
export function canReturnToInterval({ match, events }: MatchDocument): boolean {
    const { status, currentPeriod, clockMs } = match;
    return status === 'paused' && currentPeriod > 1 && clockMs === 0 && events.at(-1)?.period !== currentPeriod;
}

/** Reverses startNextPeriod. */
export function returnToInterval(document: MatchDocument): MatchDocument {
    if (!canReturnToInterval(document)) {
        return document;
    }
    const match = updatePeriod(document.match, document.match.currentPeriod, { hasStarted: false });
    const currentPeriod = match.currentPeriod - 1;
    return { ...document, match: { ...match, status: 'interval', currentPeriod, clockMs: getPlayedMs(match, currentPeriod) } };
}
