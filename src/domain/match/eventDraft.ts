import { type EventDetails, mergeEventDetails } from './corrections';
import type { MatchTime } from './entries';
import { createActionInput, isPlayerButton } from './entryFlow';
import type { MatchDocument } from '../schemas/match';

/** The choices made in the event editor. It keeps those that the chosen action cannot have, in case the user switches back. */
export interface EventDraft extends Omit<EventDetails, 'actionTypeId'> {
    buttonId: string;
}

export function createEventDraft(time: MatchTime): EventDraft {
    return { ...time, buttonId: 'goal', playerId: null, outcome: 'none', x: null, y: null, assistPlayerId: null, attackType: null };
}

/** Returns the details to store, or null while the action lacks its player. */
export function resolveEventDraft({ match, appearances }: MatchDocument, draft: EventDraft): EventDetails | null {
    const playerId = match.mode === 'single' ? appearances[0].playerId : draft.playerId;
    if (playerId === null && isPlayerButton(draft.buttonId)) {
        return null;
    }
    return mergeEventDetails({ ...draft, ...createActionInput(draft.buttonId, playerId) }, {}, match.mode);
}
