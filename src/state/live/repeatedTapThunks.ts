import { selectLastTap, tapAccepted } from './liveSlice';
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
