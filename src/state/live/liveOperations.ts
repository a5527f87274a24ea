import { MatchRuleError, type MatchRuleViolation } from '@/domain/match/ruleError';

import { noticeChanged, selectLastTap, tapAccepted } from './liveSlice';
import { playHaptic } from '../settings/settingsThunks';
import type { AppThunk } from '../store';

const REPEATED_TAP_WINDOW_MS = 400;

/** True when buttonId was accepted within the last 400 ms. */
export function isRepeatedTap(buttonId: string): AppThunk<boolean> {
    return (_dispatch, getState, { createContext }) => {
        const lastTap = selectLastTap(getState());
        return lastTap?.buttonId === buttonId && Math.abs(createContext().nowMs - lastTap.timestampMs) < REPEATED_TAP_WINDOW_MS;
    };
}

export function acceptTap(buttonId: string): AppThunk {
    return (dispatch, _getState, { createContext }) => {
        dispatch(tapAccepted({ buttonId, timestampMs: createContext().nowMs }));
    };
}

/** Dispatches thunk unless the tap repeats the last one. */
export function ignoreRepeatedTap(buttonId: string, thunk: AppThunk): AppThunk {
    return (dispatch) => {
        if (!dispatch(isRepeatedTap(buttonId))) {
            dispatch(acceptTap(buttonId));
            dispatch(thunk);
        }
    };
}

export function reportViolation(violation: MatchRuleViolation): AppThunk {
    return (dispatch) => {
        dispatch(noticeChanged({ kind: 'refused', violation }));
        dispatch(playHaptic('error'));
    };
}

/** Dispatches thunk, and turns a MatchRuleError into a notice. */
export function catchRuleError(thunk: AppThunk): AppThunk {
    return (dispatch) => {
        try {
            dispatch(thunk);
        } catch (error) {
            if (!(error instanceof MatchRuleError)) {
                throw error;
            }
            dispatch(reportViolation(error.violation));
        }
    };
}
