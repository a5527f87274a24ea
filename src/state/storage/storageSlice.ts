import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface StorageState {
    launchStatus: 'loading' | 'ready' | 'failed';
    /** False from a failed write until the write queue is empty. */
    isSaved: boolean;
}

const initialState: StorageState = { launchStatus: 'loading', isSaved: true };

export const storageSlice = createSlice({
    name: 'storage',
    initialState,
    reducers: {
        launchStatusChanged(state, action: PayloadAction<StorageState['launchStatus']>) {
            state.launchStatus = action.payload;
        },
        saveStatusChanged(state, action: PayloadAction<boolean>) {
            state.isSaved = action.payload;
        },
    },
    selectors: {
        selectLaunchStatus: (state) => state.launchStatus,
        selectIsSaved: (state) => state.isSaved,
    },
});

export const { launchStatusChanged, saveStatusChanged } = storageSlice.actions;
export const { selectLaunchStatus, selectIsSaved } = storageSlice.selectors;
