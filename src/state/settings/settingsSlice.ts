import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReadFailure, ReadResult } from '@/db/documents';
import { LIMITS } from '@/domain/schemas/fields';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/schemas/settings';

interface SettingsState {
    document: Settings;
    /** Set while the stored settings are unreadable. The defaults apply meanwhile and nothing is written. */
    failure: ReadFailure | null;
}

const initialState: SettingsState = { document: DEFAULT_SETTINGS, failure: null };

export const settingsSlice = createSlice({
    name: 'settings',
    initialState,
    reducers: {
        settingsRead(_state, { payload: { document, failure } }: PayloadAction<ReadResult<Settings>>) {
            return { document: document ?? DEFAULT_SETTINGS, failure: failure === 'missing' ? null : failure };
        },
        settingsUpdated(state, action: PayloadAction<Settings>) {
            state.document = action.payload;
        },
    },
    selectors: {
        selectSettings: (state) => state.document,
        selectSettingsFailure: (state) => state.failure,
        selectCustomActionTypes: (state) => state.document.customActionTypes,
        selectCanAddCustomActionType: ({ document, failure }) =>
            failure === null && document.customActionTypes.length < LIMITS.customActionTypeCount.max,
    },
});

export const { settingsRead, settingsUpdated } = settingsSlice.actions;
export const { selectSettings, selectSettingsFailure, selectCustomActionTypes, selectCanAddCustomActionType } =
    settingsSlice.selectors;
