import { createDraftMatch, type MatchDetails } from '@/domain/match/setup';
import type { Position, SquadDocument } from '@/domain/schemas/squad';
import { addPlayer, createSquadDocument, getCurrentSeason, type SquadDetails } from '@/domain/squad/squadDocument';

export const START_TIME_MS = Date.parse('2026-09-05T10:00:00Z');

type RosterEntry = [number: number, name: string, position: Position];

/** The first five start. */
export const TEAM_ROSTER: RosterEntry[] = [
    [1, 'Caio', 'goalkeeper'],
    [4, 'Davi', 'defender'],
    [7, 'Bia', 'winger'],
    [10, 'Léo', 'winger'],
    [9, 'Theo', 'pivot'],
    [5, 'Enzo', 'defender'],
    [8, 'Malu', 'universal'],
    [11, 'Gabi', 'winger'],
    [6, 'Noah', 'winger'],
    [12, 'Alice', 'goalkeeper'],
];

let idCount = 0;

export function createContext(nowMs = START_TIME_MS) {
    return { nowMs, createId: () => `id-${(idCount += 1)}` };
}

/** Players from these factories have an id derived from their shirt number. */
export function getPlayerId(shirtNumber: number) {
    return `player-${shirtNumber}`;
}

/** Parses "12:30" to milliseconds. */
export function parseClock(text: string) {
    const [minutes, seconds] = text.split(':').map(Number);
    return (minutes * 60 + seconds) * 1000;
}

export function createTeam(details: Partial<SquadDetails> = {}, roster = TEAM_ROSTER) {
    const defaults: SquadDetails = { name: 'Falcões', mode: 'team', ageGroup: 'Under 13', periodCount: 2, periodMinutes: 20 };
    return roster.reduce(
        (document, [number, name, position]) =>
            addPlayer(
                document,
                { number, name, position, note: null },
                { nowMs: START_TIME_MS, createId: () => getPlayerId(number) }
            ),
        createSquadDocument({ ...defaults, ...details }, createContext())
    );
}

/** A single-mode squad whose athlete is Bia, number 7. */
export function createAthlete(position: Position = 'winger') {
    return createTeam({ name: 'Bia', mode: 'single' }, [[7, 'Bia', position]]);
}

export function createCustomActionType(label: string, effective = false) {
    return { id: `custom_${label}`, label, builtIn: false as const, hasOutcome: false as const, effective };
}

export interface MatchOptions extends Partial<MatchDetails> {
    /** Defaults to the first five present players. */
    starterNumbers?: number[];
    absentNumbers?: number[];
}

export function createDraft(squadDocument: SquadDocument, { starterNumbers, absentNumbers = [], ...details }: MatchOptions = {}) {
    const { squad, players } = squadDocument;
    const appearances = players
        .filter(({ number }) => !absentNumbers.includes(number))
        .map(({ id, number, position }, index) => {
            const starter = starterNumbers ? starterNumbers.includes(number) : index < 5;
            return {
                playerId: id,
                number,
                starter,
                isGoalkeeper: position === 'goalkeeper' && (starter || squad.mode === 'single'),
            };
        });
    const defaults: MatchDetails = {
        seasonId: getCurrentSeason(squadDocument).id,
        opponent: 'Vila Nova',
        kickoff: new Date(START_TIME_MS).toISOString(),
        venue: 'home',
        competition: 'league',
    };
    return createDraftMatch(squad, { ...defaults, ...details }, appearances, createContext());
}
