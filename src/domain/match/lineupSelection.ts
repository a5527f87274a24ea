import { z } from 'zod';

import { TEAM_SLOT_COUNT } from './lineup';
import type { AppearanceDetails } from './setup';
import type { SquadMode } from '../schemas/fields';
import type { Player } from '../schemas/squad';

/** The lineup being picked for a match. A player in neither list is on the bench. */
export const lineupSelectionSchema = z.object({
    starterIds: z.array(z.string()),
    absentIds: z.array(z.string()),
    /** The starter that the user put in goal. */
    namedGoalkeeperId: z.string().nullable(),
});

export type LineupSelection = z.infer<typeof lineupSelectionSchema>;
export type LineupRole = 'starter' | 'bench' | 'absent';

/** A team starts with everyone on the bench, and an athlete as a starter. */
export function createDefaultSelection(mode: SquadMode, players: readonly Player[]): LineupSelection {
    return { starterIds: mode === 'single' ? [players[0].id] : [], absentIds: [], namedGoalkeeperId: null };
}

/** Rebuilds the selection that gave appearances, limited to players. One with no appearance is absent. */
export function restoreSelection(appearances: readonly AppearanceDetails[], players: readonly Player[]): LineupSelection {
    const playerIds = players.map(({ id }) => id);
    const starters = appearances.filter(({ playerId, starter }) => starter && playerIds.includes(playerId));
    return {
        starterIds: starters.map(({ playerId }) => playerId),
        absentIds: playerIds.filter((id) => !appearances.some(({ playerId }) => playerId === id)),
        namedGoalkeeperId: starters.find((starter) => starter.isGoalkeeper)?.playerId ?? null,
    };
}

export function getLineupRole({ starterIds, absentIds }: LineupSelection, playerId: string): LineupRole {
    if (starterIds.includes(playerId)) {
        return 'starter';
    }
    return absentIds.includes(playerId) ? 'absent' : 'bench';
}

export function setLineupRole(selection: LineupSelection, playerId: string, role: LineupRole): LineupSelection {
    const starterIds = selection.starterIds.filter((id) => id !== playerId);
    const absentIds = selection.absentIds.filter((id) => id !== playerId);
    return {
        starterIds: role === 'starter' ? [...starterIds, playerId] : starterIds,
        absentIds: role === 'absent' ? [...absentIds, playerId] : absentIds,
        namedGoalkeeperId: selection.namedGoalkeeperId === playerId ? null : selection.namedGoalkeeperId,
    };
}

/** Returns the named goalkeeper, or else the only starter whose position is goalkeeper. */
export function getSelectedGoalkeeperId(selection: LineupSelection, players: readonly Player[]): string | null {
    const goalkeepers = players.filter(({ id, position }) => position === 'goalkeeper' && selection.starterIds.includes(id));
    return selection.namedGoalkeeperId ?? (goalkeepers.length === 1 ? goalkeepers[0].id : null);
}

/** Returns what keeps a team from starting, or null when it can. */
export function findLineupProblem(selection: LineupSelection, players: readonly Player[]): 'starterCount' | 'goalkeeper' | null {
    if (selection.starterIds.length !== TEAM_SLOT_COUNT) {
        return 'starterCount';
    }
    return getSelectedGoalkeeperId(selection, players) === null ? 'goalkeeper' : null;
}

/** An absent player gets no appearance. An athlete always gets one, as a goalkeeper if that is their position. */
export function listAppearanceDetails(
    selection: LineupSelection,
    mode: SquadMode,
    players: readonly Player[]
): AppearanceDetails[] {
    const goalkeeperId = getSelectedGoalkeeperId(selection, players);
    return players
        .filter(({ id }) => !selection.absentIds.includes(id))
        .map(({ id, number, position }) => ({
            playerId: id,
            number,
            starter: selection.starterIds.includes(id),
            isGoalkeeper: mode === 'single' ? position === 'goalkeeper' : id === goalkeeperId,
        }));
}
