import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { type BuiltInActionTypeId, isBuiltInActionType } from '@/domain/actionTypes';

import { actionColors } from './colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface ActionAppearance {
    icon: IconName;
    fill: string;
    tint: string;
}

const BUILT_IN_APPEARANCES: Record<BuiltInActionTypeId, ActionAppearance> = {
    goal: { icon: 'soccer', ...actionColors.green },
    assist: { icon: 'shoe-cleat', ...actionColors.green },
    shot: { icon: 'crosshairs', ...actionColors.blue },
    recovery: { icon: 'shield-check', ...actionColors.teal },
    loss: { icon: 'close-circle-outline', ...actionColors.red },
    foul_committed: { icon: 'whistle', ...actionColors.orange },
    foul_won: { icon: 'run-fast', ...actionColors.blue },
    save: { icon: 'hand-back-right', ...actionColors.teal },
    goal_conceded: { icon: 'shield-off-outline', ...actionColors.red },
    yellow_card: { icon: 'cards', ...actionColors.yellow },
    red_card: { icon: 'cards', ...actionColors.red },
};

const CUSTOM_APPEARANCE: ActionAppearance = { icon: 'star-four-points', ...actionColors.slate };

export function getActionAppearance(actionTypeId: string): ActionAppearance {
    return isBuiltInActionType(actionTypeId) ? BUILT_IN_APPEARANCES[actionTypeId] : CUSTOM_APPEARANCE;
}
