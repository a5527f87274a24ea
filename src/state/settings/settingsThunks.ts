import type { Settings } from '@/domain/schemas/settings';
import type { HapticPattern } from '@/services/services';

import type { AppThunk } from '../store';
import { selectSettings, selectSettingsFailure, settingsUpdated } from './settingsSlice';

export function updateSettings(changes: Partial<Settings>): AppThunk {
    return (dispatch, getState, { database }) => {
        const settings = { ...selectSettings(getState()), ...changes };
        dispatch(settingsUpdated(settings));
        if (!selectSettingsFailure(getState())) {
            database.saveSettings(settings);
        }
    };
}

export function playHaptic(pattern: HapticPattern): AppThunk {
    return (_dispatch, getState, { services }) => {
        if (selectSettings(getState()).isHapticsEnabled) {
            services.playHaptic(pattern);
        }
    };
}
