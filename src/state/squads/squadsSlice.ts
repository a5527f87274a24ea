import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { LaunchData, UnreadableSquad } from '@/db/launchData';
import type { SquadDocument } from '@/domain/schemas/squad';

import { dataCleared, squadDeleted } from '../actions';

interface SquadsState {
    documents: Record<string, SquadDocument>;
    unreadableSquads: UnreadableSquad[];
    /** Season id by squad id. A squad with no entry shows its current season. */
    selectedSeasonIds: Record<string, string>;
}

const initialState: SquadsState = { documents: {}, unreadableSquads: [], selectedSeasonIds: {} };

export const squadsSlice = createSlice({
    name: 'squads',
    initialState,
    reducers: {
        squadsRead(state, { payload }: PayloadAction<Pick<LaunchData, 'squads' | 'unreadableSquads'>>) {
            payload.squads.forEach((document) => (state.documents[document.squad.id] = freeze(document)));
            state.unreadableSquads = payload.unreadableSquads;
        },
        squadDocumentUpdated(state, { payload }: PayloadAction<SquadDocument>) {
            state.documents[payload.squad.id] = freeze(payload);
        },
        seasonSelected(state, { payload }: PayloadAction<{ squadId: string; seasonId: string }>) {
            state.selectedSeasonIds[payload.squadId] = payload.seasonId;
        },
        currentSeasonSelected(state, { payload }: PayloadAction<{ squadId: string }>) {
            delete state.selectedSeasonIds[payload.squadId];
        },
    },
    extraReducers: (builder) => {
        builder.addCase(dataCleared, () => initialState);
        builder.addCase(squadDeleted, (state, { payload: { squadId } }) => {
            delete state.documents[squadId];
            delete state.selectedSeasonIds[squadId];
            state.unreadableSquads = state.unreadableSquads.filter(({ id }) => id !== squadId);
        });
    },
});

export const { squadsRead, squadDocumentUpdated, seasonSelected, currentSeasonSelected } = squadsSlice.actions;
