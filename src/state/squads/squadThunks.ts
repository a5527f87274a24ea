import type { OperationContext } from '@/domain/operationContext';
import type { SquadDocument } from '@/domain/schemas/squad';
import { addPlayer, createSquadDocument, type PlayerDetails, type SquadDetails } from '@/domain/squad/squadDocument';

import { squadDeleted } from '../actions';
import { selectCheckpoint } from '../clock/clockSlice';
import type { AppThunk } from '../store';
import { selectSquadDocument } from './squadSelectors';
import { squadDocumentUpdated } from './squadsSlice';

function saveSquadDocument(document: SquadDocument): AppThunk {
    return (dispatch, _getState, { database }) => {
        dispatch(squadDocumentUpdated(document));
        database.saveSquad(document);
    };
}

/** Returns the id of the new squad. athlete is the one player of a single-mode squad. */
export function createSquad(details: SquadDetails, athlete: PlayerDetails | null): AppThunk<string> {
    return (dispatch, _getState, { createContext }) => {
        const context = createContext();
        const document = createSquadDocument(details, context);
        dispatch(saveSquadDocument(athlete ? addPlayer(document, athlete, context) : document));
        return document.squad.id;
    };
}

/** Applies a pure domain operation to a squad document and stores the result. */
export function updateSquad(
    squadId: string,
    operation: (document: SquadDocument, context: OperationContext) => SquadDocument
): AppThunk {
    return (dispatch, getState, { createContext }) => {
        const document = selectSquadDocument(getState(), squadId);
        if (!document) {
            throw new Error(`Unknown squadId ${squadId}`);
        }
        dispatch(saveSquadDocument(operation(document, createContext())));
    };
}

export function deleteSquad(squadId: string): AppThunk {
    return (dispatch, getState, { database }) => {
        const matches = selectSquadDocument(getState(), squadId)?.matches ?? [];
        dispatch(squadDeleted({ squadId, matchIds: matches.map(({ id }) => id) }));
        database.deleteSquad(squadId, matches);
        database.saveCheckpoint(selectCheckpoint(getState()));
    };
}
