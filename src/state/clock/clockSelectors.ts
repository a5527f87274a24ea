import { selectCheckpoint } from './clockSlice';
import { selectMatchDocument } from '../matches/matchSelectors';
import type { RootState } from '../store';

/** Returns the clock of a match as of the last tick. Select it only in components that show time. */
export function selectClockMs(state: RootState, matchId: string): number {
    const checkpoint = selectCheckpoint(state);
    return checkpoint?.matchId === matchId ? checkpoint.clockMs : (selectMatchDocument(state, matchId)?.match.clockMs ?? 0);
}
