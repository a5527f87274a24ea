import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { ReadFailure } from '@/db/documents';
import type { MatchDocument } from '@/domain/schemas/match';

import { dataCleared, squadDeleted } from '../actions';

interface MatchesState {
    /** Every unfinished match, and the finished ones that a screen has asked for. */
    documents: Record<string, MatchDocument>;
    failures: Record<string, ReadFailure>;
}

const initialState: MatchesState = { documents: {}, failures: {} };

function removeMatch(state: MatchesState, matchId: string): void {
    delete state.documents[matchId];
    delete state.failures[matchId];
}

export const matchesSlice = createSlice({
    name: 'matches',
    initialState,
    reducers: {
        matchDocumentUpdated(state, { payload }: PayloadAction<MatchDocument>) {
            // A shallow freeze keeps Immer from visiting every event.
            state.documents[payload.match.id] = freeze(payload);
            delete state.failures[payload.match.id];
        },
        matchReadFailed(state, { payload }: PayloadAction<{ matchId: string; failure: ReadFailure }>) {
            state.failures[payload.matchId] = payload.failure;
        },
        matchDeleted(state, { payload }: PayloadAction<string>) {
            removeMatch(state, payload);
        },
    },
    extraReducers: (builder) => {
        builder.addCase(dataCleared, () => initialState);
        builder.addCase(squadDeleted, (state, { payload }) => payload.matchIds.forEach((matchId) => removeMatch(state, matchId)));
    },
});

export const { matchDocumentUpdated, matchReadFailed, matchDeleted } = matchesSlice.actions;
