import type { LaunchData } from '@/db/launchData';

import { loadUnfinishedMatches } from '../matches/matchThunks';
import { selectSettingsFailure, settingsRead } from '../settings/settingsSlice';
import { selectUnreadableSquads } from '../squads/squadSelectors';
import { squadsRead } from '../squads/squadsSlice';
import type { AppThunk } from '../store';
import { launchStatusChanged } from './storageSlice';

/** Puts the settings, the squads and the unfinished matches of launchData in the store. */
export function loadLaunchData(launchData: LaunchData): AppThunk<Promise<void>> {
    return async (dispatch) => {
        dispatch(settingsRead(launchData.settings));
        dispatch(squadsRead(launchData));
        await dispatch(loadUnfinishedMatches(launchData.unfinishedMatches, launchData.checkpoint));
    };
}

export function launchApp(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        try {
            await dispatch(loadLaunchData(await database.open()));
            dispatch(launchStatusChanged('ready'));
        } catch {
            dispatch(launchStatusChanged('failed'));
        }
    };
}

/** Reads unreadable settings and squads again. Documents already in the store are newer than storage and stay. */
export function retryUnreadableDocuments(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { database }) => {
        const launchData = await database.rereadLaunchData().catch(() => null);
        if (!launchData) {
            return;
        }
        if (selectSettingsFailure(getState())) {
            dispatch(settingsRead(launchData.settings));
        }
        const squadIds = selectUnreadableSquads(getState()).map(({ id }) => id);
        const squads = launchData.squads.filter(({ squad }) => squadIds.includes(squad.id));
        dispatch(squadsRead({ squads, unreadableSquads: launchData.unreadableSquads.filter(({ id }) => squadIds.includes(id)) }));
        const matches = launchData.unfinishedMatches.filter(({ squadId }) => squadIds.includes(squadId));
        await dispatch(loadUnfinishedMatches(matches, launchData.checkpoint));
    };
}

/** Resolves to true when every change is stored. */
export function retrySave(): AppThunk<Promise<boolean>> {
    return (_dispatch, _getState, { database }) => database.flush();
}
