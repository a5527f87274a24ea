import { listNewestEntries, undoNewestEntries } from '@/domain/match/corrections';
import type { MatchTime } from '@/domain/match/entries';
import { flipPeriodDirection } from '@/domain/match/location';
import { getCurrentTime } from '@/domain/match/matchTime';
import { substitutePlayers, type Substitution, toggleAthleteOnCourt } from '@/domain/match/substitutions';

import { entryFlowReset, type LivePanel, panelOpened } from './liveSlice';
import { ignoreRepeatedTap } from './repeatedTapThunks';
import { selectLoadedMatchDocument } from '../matches/matchSelectors';
import { type MatchOperation, readCurrentDocument, updateMatch } from '../matches/matchThunks';
import { playHaptic } from '../settings/settingsThunks';
import type { AppThunk } from '../store';
import { catchRuleError } from './violationThunks';

/** Applies operation and returns to the board. A refused operation leaves the open panel as it is, with a notice. */
export function changeEntries(matchId: string, operation: MatchOperation): AppThunk {
    return catchRuleError((dispatch) => {
        dispatch(updateMatch(matchId, operation));
        dispatch(entryFlowReset({}));
        dispatch(playHaptic('action'));
    });
}

export function undoLastEntry(matchId: string): AppThunk {
    return catchRuleError((dispatch, getState) => {
        const entry = listNewestEntries(selectLoadedMatchDocument(getState(), matchId)).at(-1);
        if (entry) {
            dispatch(updateMatch(matchId, undoNewestEntries));
            dispatch(entryFlowReset({ notice: { kind: 'undone', entry } }));
            dispatch(playHaptic('undo'));
        }
    });
}

export function openTimedPanel(matchId: string, kind: Extract<LivePanel, { time: MatchTime }>['kind']): AppThunk {
    return (dispatch) => {
        dispatch(panelOpened({ kind, time: getCurrentTime(dispatch(readCurrentDocument(matchId)).match) }));
    };
}

/** time defaults to the present, or to 0:00 of the next period at the interval. */
export function logSubstitution(matchId: string, substitution: Substitution, time?: MatchTime): AppThunk {
    return changeEntries(matchId, (document, context) => substitutePlayers(document, substitution, context, time));
}

export function pressOnCourtSwitch(matchId: string): AppThunk {
    return ignoreRepeatedTap('on-court', changeEntries(matchId, toggleAthleteOnCourt));
}

export function flipDirection(matchId: string, period: number): AppThunk {
    return (dispatch) => {
        dispatch(updateMatch(matchId, (document) => flipPeriodDirection(document, period)));
        dispatch(entryFlowReset({ notice: { kind: 'flipped' } }));
    };
}
