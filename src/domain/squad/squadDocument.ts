import { ascending } from 'd3-array';
import { formatISO } from 'date-fns/formatISO';

import { getIsoTimestamp, type OperationContext } from '../operationContext';
import { SCHEMA_VERSION } from '../schemas/fields';
import type { Match } from '../schemas/match';
import type { Player, Season, Squad, SquadDocument } from '../schemas/squad';

export type SquadDetails = Omit<Squad, 'id' | 'createdAt'>;
export type PlayerDetails = Pick<Player, 'name' | 'number' | 'position' | 'note'>;

/** Returns a current season that starts on the local date of context.nowMs. */
export function createSeason(squadId: string, label: string, context: OperationContext): Season {
    const startDate = formatISO(context.nowMs, { representation: 'date' });
    return { id: context.createId(), squadId, label, startDate, isCurrent: true };
}

/** The first season is labelled with the calendar year. */
export function createSquadDocument(details: SquadDetails, context: OperationContext): SquadDocument {
    const squad = { id: context.createId(), ...details, createdAt: getIsoTimestamp(context) };
    const season = createSeason(squad.id, String(new Date(context.nowMs).getFullYear()), context);
    return { schemaVersion: SCHEMA_VERSION, squad, seasons: [season], players: [], improvementGoals: [], matches: [] };
}

export function createPlayer(squadId: string, details: PlayerDetails, context: OperationContext): Player {
    return { id: context.createId(), squadId, ...details, archived: false };
}

export function appendPlayer(document: SquadDocument, player: Player): SquadDocument {
    return { ...document, players: [...document.players, player] };
}

export function addPlayer(document: SquadDocument, details: PlayerDetails, context: OperationContext): SquadDocument {
    return appendPlayer(document, createPlayer(document.squad.id, details, context));
}

export function getCurrentSeason({ seasons }: Pick<SquadDocument, 'seasons'>): Season {
    return seasons.find((season) => season.isCurrent) ?? seasons[0];
}

/** Adds or replaces the list copy of match, keeping document.matches sorted by kickoff, oldest first. */
export function upsertMatch(document: SquadDocument, match: Match): SquadDocument {
    const isListed = document.matches.some(({ id }) => id === match.id);
    const matches = isListed ? document.matches.map((copy) => (copy.id === match.id ? match : copy)) : [...document.matches, match];
    return { ...document, matches: matches.sort((first, second) => ascending(first.kickoff, second.kickoff)) };
}

export function removeMatch(document: SquadDocument, matchId: string): SquadDocument {
    return { ...document, matches: document.matches.filter(({ id }) => id !== matchId) };
}

/** Returns the finished matches of seasonId, oldest first. */
export function listFinishedMatches({ matches }: Pick<SquadDocument, 'matches'>, seasonId: string): Match[] {
    return matches.filter((match) => match.seasonId === seasonId && match.status === 'finished');
}
