import { type Action, combineSlices, configureStore, type Store, type ThunkAction, type ThunkDispatch } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';

import { Database } from '@/db/database';
import type { OperationContext } from '@/domain/operationContext';
import type { Services } from '@/services/services';

import { clockSlice } from './clock/clockSlice';
import { liveSlice } from './live/liveSlice';
import { matchesSlice } from './matches/matchesSlice';
import { settingsSlice } from './settings/settingsSlice';
import { squadsSlice } from './squads/squadsSlice';
import { saveStatusChanged, storageSlice } from './storage/storageSlice';

const rootReducer = combineSlices(clockSlice, liveSlice, matchesSlice, settingsSlice, squadsSlice, storageSlice);

interface ThunkDependencies {
    services: Services;
    database: Database;
    createContext: () => OperationContext;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, Action>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkDependencies, Action>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
    const dependencies: ThunkDependencies = {
        services,
        database: new Database(services.storage, reportSaveStatus),
        createContext: () => ({ nowMs: Date.now(), createId: () => createUuid() }),
    };
    const store = configureStore({
        reducer: rootReducer,
        // Both development checks walk every loaded event on each action.
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({ thunk: { extraArgument: dependencies }, immutableCheck: false, serializableCheck: false }),
    });

    function reportSaveStatus(isSaved: boolean): void {
        if (store.getState().storage.isSaved !== isSaved) {
            store.dispatch(saveStatusChanged(isSaved));
        }
    }

    return store;
}
