import { advanceCheckpoint, pauseClock, startClock } from '@/domain/match/clock';
import { setClock } from '@/domain/match/periods';

import { updateMatch } from '../matches/matchThunks';
import type { AppThunk } from '../store';
import { clockTicked, interruptionDismissed, selectCheckpoint } from './clockSlice';

/** Advances the running clock to the present and stores the checkpoint. Returns its clockMs, or null when none runs. */
export function tickClock(): AppThunk<number | null> {
    return (dispatch, getState, { database, createContext }) => {
        const previousCheckpoint = selectCheckpoint(getState());
        if (!previousCheckpoint) {
            return null;
        }
        const checkpoint = advanceCheckpoint(previousCheckpoint, createContext().nowMs);
        dispatch(clockTicked(checkpoint));
        database.saveCheckpoint(checkpoint);
        return checkpoint.clockMs;
    };
}

export function toggleClock(matchId: string): AppThunk {
    return updateMatch(matchId, (document, { nowMs }) => {
        const { match } = document;
        return { ...document, match: match.status === 'live' ? pauseClock(match) : startClock(match, nowMs) };
    });
}

/** Moves the clock by offsetMs. A running clock keeps running. */
export function shiftClock(matchId: string, offsetMs: number): AppThunk {
    return (dispatch) => {
        dispatch(updateMatch(matchId, (document) => setClock(document, document.match.clockMs + offsetMs)));
        dispatch(interruptionDismissed());
    };
}
