import { isCardType } from '@/domain/actionTypes';
import { editEvent, type EventDetails } from '@/domain/match/corrections';
import { createActionInput, getImpliedPlayerId, getNextPrompt, isPlayerButton, type Prompt } from '@/domain/match/entryFlow';
import { type CourtLocation, orientLocation } from '@/domain/match/location';
import { logAction } from '@/domain/match/logging';

import { selectCurrentPeriod, selectLineup, selectMatch, selectPromptEvent } from './liveSelectors';
import { entryFlowReset, panelOpened, promptAdvanced, selectPrompt, selectSelectedPlayerId } from './liveSlice';
import { acceptTap, isRepeatedTap } from './repeatedTapThunks';
import { catchRuleError, reportViolation } from './violationThunks';
import { interruptionDismissed, selectInterruption } from '../clock/clockSlice';
import { selectLoadedMatchDocument } from '../matches/matchSelectors';
import { readCurrentDocument, saveMatchDocument, updateMatch } from '../matches/matchThunks';
import { playHaptic } from '../settings/settingsThunks';
import type { AppThunk } from '../store';

/** Saves the event at the present clock time and opens its first prompt. */
export function logButtonAction(matchId: string, buttonId: string, playerId: string | null): AppThunk {
    return catchRuleError((dispatch, getState, { createContext }) => {
        const input = createActionInput(buttonId, playerId);
        const { document, event } = logAction(dispatch(readCurrentDocument(matchId)), input, createContext());
        dispatch(playHaptic(event.actionTypeId === 'goal' ? 'goal' : 'action'));
        dispatch(saveMatchDocument(document));
        dispatch(acceptTap(buttonId));
        dispatch(entryFlowReset({ prompt: getNextPrompt(event, document.match.mode, null) }));
        if (selectInterruption(getState())) {
            dispatch(interruptionDismissed());
        }
    });
}

/** Handles a tap on any button that logs an action. */
export function pressActionButton(matchId: string, buttonId: string): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const selectedPlayerId = selectSelectedPlayerId(state);
        if (selectedPlayerId === null && dispatch(isRepeatedTap(buttonId))) {
            return;
        }
        const playerId =
            selectedPlayerId ??
            getImpliedPlayerId(selectLoadedMatchDocument(state, matchId), selectLineup(state, matchId), buttonId);
        if (playerId !== null || !isPlayerButton(buttonId)) {
            dispatch(logButtonAction(matchId, buttonId, playerId));
        } else if (isCardType(buttonId)) {
            dispatch(panelOpened({ kind: 'cardRecipient', cardTypeId: buttonId }));
            dispatch(playHaptic('selection'));
        } else {
            dispatch(reportViolation({ code: 'playerRequired' }));
        }
    };
}

function amendPromptEvent(matchId: string, changes: Partial<EventDetails>): AppThunk {
    return (dispatch, getState) => {
        const event = selectPromptEvent(getState(), matchId);
        if (event) {
            dispatch(playHaptic(changes.outcome === 'goal' ? 'goal' : 'selection'));
            dispatch(updateMatch(matchId, (document, context) => editEvent(document, event.id, changes, context)));
        }
    };
}

function advancePrompt(matchId: string): AppThunk {
    return (dispatch, getState) => {
        const prompt = selectPrompt(getState());
        const event = selectPromptEvent(getState(), matchId);
        if (prompt && event) {
            dispatch(promptAdvanced(getNextPrompt(event, selectMatch(getState(), matchId).mode, prompt.kind)));
        }
    };
}

/**
 * Amends the prompted event with the answer to a prompt of the given kind; empty changes skip it.
 * The flow moves on only when that prompt is the open one, so location and outcome come in either order.
 */
export function answerPrompt(matchId: string, kind: Prompt['kind'], changes: Partial<EventDetails> = {}): AppThunk {
    return catchRuleError((dispatch, getState) => {
        dispatch(amendPromptEvent(matchId, changes));
        if (selectPrompt(getState())?.kind === kind) {
            dispatch(advancePrompt(matchId));
        }
    });
}

/** Sets, or moves, the location of the prompted event. Returns false when no prompt takes a location. */
export function pressCourt(matchId: string, screenLocation: CourtLocation): AppThunk<boolean> {
    return (dispatch, getState) => {
        const prompt = selectPrompt(getState());
        if (!prompt) {
            return false;
        }
        if (prompt.kind === 'attackType') {
            dispatch(answerPrompt(matchId, 'attackType'));
            return false;
        }
        const { attackDirection } = selectCurrentPeriod(getState(), matchId);
        dispatch(answerPrompt(matchId, 'location', orientLocation(screenLocation, attackDirection)));
        return true;
    };
}
