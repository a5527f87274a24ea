import type { Player, SquadDocument } from '../schemas/squad';

/**
 * Returns the player whose numbers a chart, a comparison or a goal shows, or null for the whole team.
 * In single mode it is always the athlete. An unknown playerId gives the whole team.
 */
export function findSubject({ squad, players }: SquadDocument, playerId: string | null | undefined): Player | null {
    return squad.mode === 'single' ? players[0] : (players.find(({ id }) => id === playerId) ?? null);
}

export function findSubjectId(document: SquadDocument, playerId: string | null | undefined): string | null {
    return findSubject(document, playerId)?.id ?? null;
}
