import { TEAM_SLOT_COUNT } from '../match/lineup';
import { comparePlayers } from '../match/participants';
import type { OperationContext } from '../operationContext';
import { addPlayer, type PlayerDetails, type SquadDetails } from './squadDocument';
import type { MatchDocument } from '../schemas/match';
import type { Player, SquadDocument } from '../schemas/squad';

/** Returns the players that are not archived, by shirt number. */
export function listActivePlayers(players: readonly Player[]): Player[] {
    return players.filter((player) => !player.archived).sort(comparePlayers);
}

export function listArchivedPlayers(players: readonly Player[]): Player[] {
    return players.filter((player) => player.archived).sort(comparePlayers);
}

/** Returns the active player who wears number. Any count of players can have no number. */
export function findNumberHolder(players: readonly Player[], number: number | null): Player | undefined {
    return number === null ? undefined : players.find((player) => !player.archived && player.number === number);
}

/** A single-mode squad is named after its athlete, so both names change together. */
export function updatePlayer(
    document: SquadDocument,
    playerId: string,
    changes: Partial<Omit<Player, 'id' | 'squadId'>>
): SquadDocument {
    const { squad } = document;
    const players = document.players.map((player) => (player.id === playerId ? { ...player, ...changes } : player));
    return { ...document, players, squad: squad.mode === 'single' ? { ...squad, name: players[0].name } : squad };
}

export function removePlayer(document: SquadDocument, playerId: string): SquadDocument {
    return {
        ...document,
        players: document.players.filter(({ id }) => id !== playerId),
        improvementGoals: document.improvementGoals.filter((goal) => goal.playerId !== playerId),
    };
}

/** Returns why the mode cannot change, or null when it can. */
export function getModeLock({ matches, players }: SquadDocument): 'hasMatches' | 'hasPlayers' | null {
    if (matches.length > 0) {
        return 'hasMatches';
    }
    return players.length > 1 ? 'hasPlayers' : null;
}

/** athlete is given in single mode. It updates the squad's one player, or creates it. */
export function updateSquadDetails(
    source: SquadDocument,
    details: SquadDetails,
    athlete: PlayerDetails | null,
    context: OperationContext
): SquadDocument {
    const document = { ...source, squad: { ...source.squad, ...details } };
    const player = document.players.at(0);
    if (!athlete) {
        return document;
    }
    return player ? updatePlayer(document, player.id, { ...athlete, archived: false }) : addPlayer(document, athlete, context);
}

export function hasAppearance({ appearances }: MatchDocument, playerId: string): boolean {
    return appearances.some((appearance) => appearance.playerId === playerId);
}

/** True when the player has an event in the match or has been on court. A draft has no history. */
export function hasMatchHistory({ match, appearances, events, lineupChanges }: MatchDocument, playerId: string): boolean {
    return (
        (match.status !== 'draft' && appearances.some((appearance) => appearance.playerId === playerId && appearance.starter)) ||
        lineupChanges.some((change) => change.incomingPlayerIds.includes(playerId)) ||
        events.some((event) => event.playerId === playerId)
    );
}

export function removeAppearance(document: MatchDocument, playerId: string): MatchDocument {
    return { ...document, appearances: document.appearances.filter((appearance) => appearance.playerId !== playerId) };
}

export function hasEnoughPlayers({ squad, players }: SquadDocument): boolean {
    return squad.mode === 'single' || listActivePlayers(players).length >= TEAM_SLOT_COUNT;
}
