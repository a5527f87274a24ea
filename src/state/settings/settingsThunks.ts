import { CUSTOM_ACTION_ID_PREFIX } from '@/domain/actionTypes';
import type { CustomActionDetails } from '@/domain/forms/customActionForm';
import type { CustomActionType, Settings } from '@/domain/schemas/settings';
import type { HapticPattern } from '@/services/services';

import type { AppThunk } from '../store';
import { selectCustomActionTypes, selectSettings, selectSettingsFailure, settingsRead, settingsUpdated } from './settingsSlice';

/** While the stored settings are unreadable, changes apply in memory only. */
export function updateSettings(changes: Partial<Settings>): AppThunk {
    return (dispatch, getState, { database }) => {
        const settings = { ...selectSettings(getState()), ...changes };
        dispatch(settingsUpdated(settings));
        if (!selectSettingsFailure(getState())) {
            database.saveSettings(settings);
        }
    };
}

/** Overwrites unreadable stored settings with those in use. */
export function replaceUnreadableSettings(): AppThunk {
    return (dispatch, getState, { database }) => {
        const settings = selectSettings(getState());
        dispatch(settingsRead({ document: settings, failure: null }));
        database.saveSettings(settings);
    };
}

export function addCustomActionType(details: CustomActionDetails): AppThunk {
    return (dispatch, getState, { createContext }) => {
        const id = CUSTOM_ACTION_ID_PREFIX + createContext().createId();
        const actionType: CustomActionType = { id, builtIn: false, hasOutcome: false, ...details };
        dispatch(updateSettings({ customActionTypes: [...selectCustomActionTypes(getState()), actionType] }));
    };
}

export function updateCustomActionType(actionTypeId: string, details: CustomActionDetails): AppThunk {
    return (dispatch, getState) => {
        const customActionTypes = selectCustomActionTypes(getState()).map((actionType) =>
            actionType.id === actionTypeId ? { ...actionType, ...details } : actionType
        );
        dispatch(updateSettings({ customActionTypes }));
    };
}

export function playHaptic(pattern: HapticPattern): AppThunk {
    return (_dispatch, getState, { services }) => {
        if (selectSettings(getState()).isHapticsEnabled) {
            services.playHaptic(pattern);
        }
    };
}
