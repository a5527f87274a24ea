import { MatchRuleError, type MatchRuleViolation } from '@/domain/match/ruleError';

import { noticeChanged } from './liveSlice';
import { playHaptic } from '../settings/settingsThunks';
import type { AppThunk } from '../store';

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
