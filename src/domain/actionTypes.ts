import type { MatchEvent } from './schemas/match';

export const BUILT_IN_ACTION_TYPE_IDS = [
    'goal',
    'assist',
    'shot',
    'recovery',
    'loss',
    'foul_committed',
    'foul_won',
    'save',
    'goal_conceded',
    'yellow_card',
    'red_card',
] as const;

export type BuiltInActionTypeId = (typeof BUILT_IN_ACTION_TYPE_IDS)[number];
export type CardTypeId = 'yellow_card' | 'red_card';

/** The part of a custom action type that statistics depend on. */
export interface ActionTypeEffect {
    id: string;
    effective: boolean;
}

export const CUSTOM_ACTION_ID_PREFIX = 'custom_';

export const SHOT_OUTCOMES = ['on_target', 'off_target', 'blocked', 'goal'] as const;

const EFFECTIVE_ACTION_TYPE_IDS = new Set(['goal', 'assist', 'recovery', 'foul_won', 'save']);

export function isBuiltInActionType(actionTypeId: string): actionTypeId is BuiltInActionTypeId {
    return BUILT_IN_ACTION_TYPE_IDS.some((id) => id === actionTypeId);
}

export function isCardType(actionTypeId: string): actionTypeId is CardTypeId {
    return actionTypeId === 'yellow_card' || actionTypeId === 'red_card';
}

export function hasOutcome(actionTypeId: string): boolean {
    return actionTypeId === 'goal' || actionTypeId === 'shot';
}

/** True for a goal for either side. */
export function isScoringEvent({ actionTypeId }: Pick<MatchEvent, 'actionTypeId'>): boolean {
    return actionTypeId === 'goal' || actionTypeId === 'goal_conceded';
}

/** True for a teammate's goal in single mode and for an opponent's own goal in team mode. */
export function isTeamGoal(event: Pick<MatchEvent, 'actionTypeId' | 'playerId'>): boolean {
    return event.actionTypeId === 'goal' && event.playerId === null;
}

/** False for cards, team goals and conceded goals. */
export function canHaveLocation(event: Pick<MatchEvent, 'actionTypeId' | 'playerId'>): boolean {
    return event.playerId !== null && !isCardType(event.actionTypeId);
}

export function isEffectiveEvent(event: MatchEvent, customActionTypes: readonly ActionTypeEffect[]): boolean {
    if (event.playerId === null) {
        return false;
    }
    return (
        event.outcome === 'on_target' ||
        EFFECTIVE_ACTION_TYPE_IDS.has(event.actionTypeId) ||
        customActionTypes.some((actionType) => actionType.effective && actionType.id === event.actionTypeId)
    );
}
