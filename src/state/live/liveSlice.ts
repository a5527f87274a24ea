import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CardTypeId } from '@/domain/actionTypes';
import type { MatchEntry, MatchTime } from '@/domain/match/entries';
import type { Prompt } from '@/domain/match/entryFlow';
import type { MatchRuleViolation } from '@/domain/match/ruleError';

/** A view that replaces the board under the scoreboard. */
export type LivePanel =
    | { kind: 'menu' | 'stats' | 'clock' | 'lateArrival' }
    | { kind: 'periodEnd'; period: number }
    /** time is the clock time at which the panel opened. */
    | { kind: 'substitution' | 'emptySlot' | 'goalkeeper' | 'missedEvent' | 'missedSubstitution'; time: MatchTime }
    | { kind: 'cardRecipient'; cardTypeId: CardTypeId }
    | { kind: 'entry'; entry: MatchEntry };

/** A brief answer to a tap, shown on the court. */
export type LiveNotice =
    { kind: 'undone'; entry: MatchEntry } | { kind: 'flipped' } | { kind: 'refused'; violation: MatchRuleViolation };

interface AcceptedTap {
    buttonId: string;
    timestampMs: number;
}

interface LiveState {
    selectedPlayerId: string | null;
    /** Independent of selectedPlayerId, so a prompt never holds up the next action. */
    prompt: Prompt | null;
    isMoreOpen: boolean;
    panel: LivePanel | null;
    notice: LiveNotice | null;
    lastTap: AcceptedTap | null;
}

const initialState: LiveState = {
    selectedPlayerId: null,
    prompt: null,
    isMoreOpen: false,
    panel: null,
    notice: null,
    lastTap: null,
};

export const liveSlice = createSlice({
    name: 'live',
    initialState,
    reducers: {
        playerSelected(state, action: PayloadAction<string>) {
            state.selectedPlayerId = action.payload;
            state.notice = null;
        },
        tapAccepted(state, action: PayloadAction<AcceptedTap>) {
            state.lastTap = action.payload;
        },
        /** Follows each new, edited or removed entry, and leaving the screen. */
        entryFlowReset({ lastTap }, action: PayloadAction<Partial<Pick<LiveState, 'prompt' | 'notice'>>>) {
            return { ...initialState, lastTap, ...action.payload };
        },
        promptAdvanced(state, action: PayloadAction<Prompt | null>) {
            state.prompt = action.payload;
            state.notice = null;
        },
        moreToggled(state) {
            state.isMoreOpen = !state.isMoreOpen;
        },
        panelOpened(state, action: PayloadAction<LivePanel>) {
            state.panel = action.payload;
            state.isMoreOpen = false;
            state.notice = null;
        },
        panelClosed(state) {
            state.panel = null;
            state.isMoreOpen = false;
            state.notice = null;
        },
        noticeChanged(state, action: PayloadAction<LiveNotice | null>) {
            state.notice = action.payload;
        },
    },
    selectors: {
        selectSelectedPlayerId: (state) => state.selectedPlayerId,
        selectPrompt: (state) => state.prompt,
        selectIsMoreOpen: (state) => state.isMoreOpen,
        selectPanel: (state) => state.panel,
        selectNotice: (state) => state.notice,
        selectLastTap: (state) => state.lastTap,
        selectIsPlayerRequired: ({ notice }) => notice?.kind === 'refused' && notice.violation.code === 'playerRequired',
    },
});

export const { playerSelected, tapAccepted, entryFlowReset, promptAdvanced, moreToggled, panelOpened, panelClosed, noticeChanged } =
    liveSlice.actions;
export const {
    selectSelectedPlayerId,
    selectPrompt,
    selectIsMoreOpen,
    selectPanel,
    selectNotice,
    selectLastTap,
    selectIsPlayerRequired,
} = liveSlice.selectors;
