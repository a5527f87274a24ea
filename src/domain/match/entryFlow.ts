import { canHaveAssister } from './corrections';
import type { Lineup } from './lineup';
import type { ActionInput } from './logging';
import { canHaveLocation, isScoringEvent, isTeamGoal } from '../actionTypes';
import type { SquadMode } from '../schemas/fields';
import type { MatchDocument, MatchEvent } from '../schemas/match';

/** A button id is an action type id, or this id for a goal with no player. */
export const TEAM_GOAL_BUTTON_ID = 'team_goal';

const PROMPT_KINDS = ['location', 'outcome', 'assister', 'attackType'] as const;
type PromptKind = (typeof PROMPT_KINDS)[number];

/** A request for one more detail of an event that is already saved. */
export interface Prompt {
    kind: PromptKind;
    eventId: string;
}

export function isOutcomeMissing(event: MatchEvent): boolean {
    return event.actionTypeId === 'shot' && event.outcome === 'none';
}

const PROMPT_CONDITIONS: Record<PromptKind, (event: MatchEvent, mode: SquadMode) => boolean> = {
    location: canHaveLocation,
    outcome: isOutcomeMissing,
    assister: (event, mode) => mode === 'team' && canHaveAssister(event, mode),
    attackType: (event, mode) => mode === 'team' && isScoringEvent(event),
};

/** Returns the prompt that follows answeredKind, or the first one when answeredKind is null. */
export function getNextPrompt(event: MatchEvent, mode: SquadMode, answeredKind: PromptKind | null): Prompt | null {
    const remainingKinds = PROMPT_KINDS.slice(answeredKind ? PROMPT_KINDS.indexOf(answeredKind) + 1 : 0);
    const kind = remainingKinds.find((promptKind) => PROMPT_CONDITIONS[promptKind](event, mode));
    return kind ? { kind, eventId: event.id } : null;
}

export function getButtonId(action: ActionInput): string {
    return isTeamGoal(action) ? TEAM_GOAL_BUTTON_ID : action.actionTypeId;
}

export function isPlayerButton(buttonId: string): boolean {
    return buttonId !== TEAM_GOAL_BUTTON_ID && buttonId !== 'goal_conceded';
}

export function createActionInput(buttonId: string, playerId: string | null): ActionInput {
    return {
        actionTypeId: buttonId === TEAM_GOAL_BUTTON_ID ? 'goal' : buttonId,
        playerId: isPlayerButton(buttonId) ? playerId : null,
    };
}

/** Returns the player that a button applies to when none is selected: the athlete, or the goalkeeper for a save. */
export function getImpliedPlayerId({ match, appearances }: MatchDocument, lineup: Lineup, buttonId: string): string | null {
    if (match.mode === 'single') {
        return appearances[0].playerId;
    }
    return buttonId === 'save' ? lineup.goalkeeperId : null;
}

/** Returns the built-in buttons of the grid and of More. An outfield athlete has Assist on the grid in place of Save. */
export function listButtonIds(mode: SquadMode, isOutfieldAthlete: boolean): { grid: string[]; more: string[] } {
    return {
        grid: ['goal', 'shot', 'recovery', 'loss', isOutfieldAthlete ? 'assist' : 'save', 'foul_won', 'foul_committed'],
        more: [isOutfieldAthlete ? 'save' : 'assist', 'yellow_card', 'red_card', ...(mode === 'team' ? [TEAM_GOAL_BUTTON_ID] : [])],
    };
}
