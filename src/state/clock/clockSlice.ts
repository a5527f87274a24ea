import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createCheckpoint } from '@/domain/match/clock';
import { isPeriodOpen } from '@/domain/match/periods';
import type { ClockCheckpoint } from '@/domain/schemas/match';

import { dataCleared, squadDeleted } from '../actions';
import { matchDeleted, matchDocumentUpdated } from '../matches/matchesSlice';

/** A match whose clock was running when the app was killed. */
interface ClockInterruption {
    matchId: string;
    /** The time to offer adding to the clock, or null for no offer. */
    missedMs: number | null;
}

interface ClockState {
    /** The latest reading of the one running clock. A tick changes only this, never a match document. */
    checkpoint: ClockCheckpoint | null;
    interruption: ClockInterruption | null;
}

const initialState: ClockState = { checkpoint: null, interruption: null };

function clearMatch(state: ClockState, matchId: string): void {
    if (state.checkpoint?.matchId === matchId) {
        state.checkpoint = null;
    }
    if (state.interruption?.matchId === matchId) {
        state.interruption = null;
    }
}

export const clockSlice = createSlice({
    name: 'clock',
    initialState,
    reducers: {
        clockTicked(state, action: PayloadAction<ClockCheckpoint>) {
            state.checkpoint = action.payload;
        },
        clockInterrupted(state, action: PayloadAction<ClockInterruption>) {
            state.interruption = action.payload;
        },
        interruptionDismissed(state) {
            state.interruption = null;
        },
    },
    extraReducers: (builder) => {
        builder.addCase(matchDocumentUpdated, (state, { payload: { match } }) => {
            if (!isPeriodOpen(match)) {
                clearMatch(state, match.id);
            } else if (match.status === 'live' || state.checkpoint?.matchId === match.id) {
                state.checkpoint = createCheckpoint(match);
            }
        });
        builder.addCase(matchDeleted, (state, { payload }) => clearMatch(state, payload));
        builder.addCase(squadDeleted, (state, { payload }) => payload.matchIds.forEach((matchId) => clearMatch(state, matchId)));
        builder.addCase(dataCleared, () => initialState);
    },
    selectors: {
        selectCheckpoint: (state) => state.checkpoint,
        selectInterruption: (state) => state.interruption,
    },
});

export const { clockTicked, clockInterrupted, interruptionDismissed } = clockSlice.actions;
export const { selectCheckpoint, selectInterruption } = clockSlice.selectors;
