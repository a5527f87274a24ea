import type { ReadResult } from '@/db/documents';
import type { MatchReference } from '@/db/keys';
import { advanceCheckpoint, applyCheckpoint, getMissedMs, pauseClock } from '@/domain/match/clock';
import { isInProgress } from '@/domain/match/matchTime';
import type { OperationContext } from '@/domain/operationContext';
import type { ClockCheckpoint, Match, MatchDocument } from '@/domain/schemas/match';
import { removeMatch, upsertMatch } from '@/domain/squad/squadDocument';

import { clockInterrupted, selectCheckpoint } from '../clock/clockSlice';
import { selectListedMatch } from '../squads/squadSelectors';
import { updateSquad } from '../squads/squadThunks';
import type { AppThunk } from '../store';
import { matchDeleted, matchDocumentUpdated, matchReadFailed } from './matchesSlice';
import { selectLoadedMatchDocument, selectMatchDocument } from './matchSelectors';

export type MatchOperation = (document: MatchDocument, context: OperationContext) => MatchDocument;

const DETAIL_FIELDS: (keyof Match)[] = ['seasonId', 'opponent', 'kickoff', 'venue', 'competition'];
const LISTED_FIELDS: (keyof Match)[] = [...DETAIL_FIELDS, 'status', 'scoreFor', 'scoreAgainst'];

/** Logging never rewrites the squad document: while a match is in progress only its details are compared. */
function syncListedMatch(match: Match): AppThunk {
    return (dispatch, getState) => {
        const listedMatch = selectListedMatch(getState(), match.id);
        const fields = listedMatch && isInProgress(listedMatch) && isInProgress(match) ? DETAIL_FIELDS : LISTED_FIELDS;
        if (fields.some((field) => listedMatch?.[field] !== match[field])) {
            dispatch(updateSquad(match.squadId, (document) => upsertMatch(document, match)));
        }
    };
}

/** Shows document at once and queues its write, ahead of the squad document. Starting a clock pauses any other. */
export function saveMatchDocument(document: MatchDocument): AppThunk {
    return (dispatch, getState, { database }) => {
        const runningMatchId = selectCheckpoint(getState())?.matchId;
        if (document.match.status === 'live' && runningMatchId && runningMatchId !== document.match.id) {
            dispatch(updateMatch(runningMatchId, (running) => ({ ...running, match: pauseClock(running.match) })));
        }
        dispatch(matchDocumentUpdated(document));
        database.saveMatch(document);
        dispatch(syncListedMatch(document.match));
    };
}

/** Returns the match document with match.clockMs advanced to the present. */
export function readCurrentDocument(matchId: string): AppThunk<MatchDocument> {
    return (_dispatch, getState, { createContext }) => {
        const document = selectLoadedMatchDocument(getState(), matchId);
        const checkpoint = selectCheckpoint(getState());
        const match = applyCheckpoint(document.match, checkpoint && advanceCheckpoint(checkpoint, createContext().nowMs));
        return { ...document, match };
    };
}

/** Applies a pure domain operation to a loaded match and stores the result. A MatchRuleError reaches the caller. */
export function updateMatch(matchId: string, operation: MatchOperation): AppThunk {
    return (dispatch, _getState, { createContext }) => {
        dispatch(saveMatchDocument(operation(dispatch(readCurrentDocument(matchId)), createContext())));
    };
}

export function deleteMatch(match: MatchReference): AppThunk {
    return (dispatch, _getState, { database }) => {
        dispatch(updateSquad(match.squadId, (document) => removeMatch(document, match.id)));
        dispatch(matchDeleted(match.id));
        database.deleteMatch(match);
    };
}

/** A stored status of "live" means that the app was killed: the match resumes paused at the last checkpoint. */
function addStoredDocument(document: MatchDocument, checkpoint: ClockCheckpoint | null): AppThunk {
    return (dispatch, _getState, { createContext }) => {
        if (document.match.status !== 'live') {
            dispatch(matchDocumentUpdated(document));
            dispatch(syncListedMatch(document.match));
            return;
        }
        const match = applyCheckpoint(document.match, checkpoint);
        dispatch(saveMatchDocument({ ...document, match: pauseClock(match) }));
        dispatch(clockInterrupted({ matchId: match.id, missedMs: getMissedMs(match, createContext().nowMs) }));
    };
}

function addReadResult(matchId: string, result: ReadResult<MatchDocument>, checkpoint: ClockCheckpoint | null): AppThunk {
    return (dispatch) => {
        if (result.document) {
            dispatch(addStoredDocument(result.document, checkpoint));
        } else {
            dispatch(matchReadFailed({ matchId, failure: result.failure }));
        }
    };
}

/** Loads unfinished matches at launch. One that a kill kept out of its squad document is listed again. */
export function loadUnfinishedMatches(matches: MatchReference[], checkpoint: ClockCheckpoint | null): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        for (const match of matches) {
            dispatch(addReadResult(match.id, await database.readMatch(match), checkpoint));
        }
    };
}

/** Loads the listed matches that are not in the store, one read at a time so that the screen stays responsive. */
export function loadMatchDocuments(matches: readonly MatchReference[]): AppThunk<Promise<void>> {
    return async (dispatch, getState, { database }) => {
        // Checked again after each read, since the match can be loaded or deleted meanwhile.
        function isUnloaded({ id }: MatchReference): boolean {
            return selectListedMatch(getState(), id) !== undefined && selectMatchDocument(getState(), id) === undefined;
        }

        for (const match of matches) {
            const result = isUnloaded(match) ? await database.readMatch(match) : null;
            if (result && isUnloaded(match)) {
                dispatch(addReadResult(match.id, result, null));
            }
        }
    };
}
