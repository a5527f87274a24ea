import { range } from 'd3-array';
import { previousSaturday } from 'date-fns/previousSaturday';
import { set } from 'date-fns/set';
import { subWeeks } from 'date-fns/subWeeks';

import { TEAM_SLOT_COUNT } from '@/domain/match/lineup';
import { createDraftMatch, type MatchDetails } from '@/domain/match/setup';
import { getIsoTimestamp, type OperationContext } from '@/domain/operationContext';
import type { AppData } from '@/domain/schemas/appData';
import type { MatchDocument } from '@/domain/schemas/match';
import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import type { ImprovementGoal, SquadDocument } from '@/domain/schemas/squad';
import { addPlayer, createSquadDocument, getCurrentSeason, type PlayerDetails, upsertMatch } from '@/domain/squad/squadDocument';

import { createRandom, type Random } from './random';
import { simulateMatch } from './simulateMatch';

export interface SquadProfile {
    name: string;
    /** The first five start every match. A roster of one makes a single-mode squad. */
    roster: Omit<PlayerDetails, 'note'>[];
    goals: (Pick<ImprovementGoal, 'metric' | 'comparator' | 'target' | 'window'> & { playerNumber?: number })[];
    matchCount: number;
    actionCount: number;
}

export const TEAM_PROFILE: SquadProfile = {
    name: 'Falcões',
    roster: [
        { number: 1, name: 'Caio Mendes', position: 'goalkeeper' },
        { number: 4, name: 'Davi Rocha', position: 'defender' },
        { number: 7, name: 'Bia Santos', position: 'winger' },
        { number: 10, name: 'Léo Farias', position: 'winger' },
        { number: 9, name: 'Theo Lima', position: 'pivot' },
        { number: 5, name: 'Enzo Prado', position: 'defender' },
        { number: 8, name: 'Malu Teixeira', position: 'universal' },
        { number: 11, name: 'Gabi Nunes', position: 'winger' },
        { number: 14, name: 'Luan Costa', position: 'pivot' },
        { number: 6, name: 'Noah Brandão', position: 'winger' },
        { number: 3, name: 'Ravi Alves', position: 'defender' },
        { number: 12, name: 'Alice Duarte', position: 'goalkeeper' },
    ],
    goals: [
        { metric: 'ballBalance', comparator: 'gte', target: 3, window: 3 },
        { metric: 'foulsCommitted', comparator: 'lte', target: 4, window: 3 },
        { metric: 'shotAccuracy', comparator: 'gte', target: 0.6, window: 5, playerNumber: 7 },
    ],
    matchCount: 10,
    actionCount: 125,
};

const ATHLETE_PROFILE: SquadProfile = {
    name: 'Marina Reis',
    roster: [{ number: 17, name: 'Marina Reis', position: 'winger' }],
    goals: [{ metric: 'losses', comparator: 'lte', target: 4, window: 3, playerNumber: 17 }],
    matchCount: 7,
    actionCount: 44,
};

const OPPONENTS = ['Vila Nova', 'União Norte', 'Estrela Azul', 'Real Bairro', 'Atlético Sul', 'Os Lobos', 'São Bento', 'Maré Alta'];
const COMPETITIONS: MatchDetails['competition'][] = ['league', 'cup', 'league', 'league', 'friendly'];

export function createSampleSquad({ name, roster, goals }: SquadProfile, context: OperationContext): SquadDocument {
    const mode = roster.length === 1 ? 'single' : 'team';
    const emptySquad = createSquadDocument({ name, mode, ageGroup: 'Sub-13', periodCount: 2, periodMinutes: 20 }, context);
    const document = roster.reduce((squad, player) => addPlayer(squad, { ...player, note: null }, context), emptySquad);
    const improvementGoals = goals.map(({ playerNumber, ...goal }) => ({
        ...goal,
        id: context.createId(),
        squadId: document.squad.id,
        playerId: document.players.find((player) => player.number === playerNumber)?.id ?? null,
        createdAt: getIsoTimestamp(context),
    }));
    return { ...document, improvementGoals };
}

/** Returns a draft in the current season that kicks off at context.nowMs. fixtureIndex picks the opponent and the venue. */
export function createSampleDraft(document: SquadDocument, fixtureIndex: number, context: OperationContext): MatchDocument {
    const details: MatchDetails = {
        seasonId: getCurrentSeason(document).id,
        opponent: OPPONENTS[fixtureIndex % OPPONENTS.length],
        kickoff: getIsoTimestamp(context),
        venue: fixtureIndex % 2 === 0 ? 'home' : 'away',
        competition: COMPETITIONS[fixtureIndex % COMPETITIONS.length],
    };
    // The reserve goalkeeper plays every third match.
    const goalkeepers = document.players.filter((player) => player.position === 'goalkeeper');
    const goalkeeper = goalkeepers.at(fixtureIndex % 3 === 2 ? -1 : 0);
    const appearances = document.players.map((player, index) => ({
        playerId: player.id,
        number: player.number,
        starter: player.position === 'goalkeeper' ? player === goalkeeper : index < TEAM_SLOT_COUNT,
        isGoalkeeper: player === goalkeeper,
    }));
    return createDraftMatch(document.squad, details, appearances, context);
}

/** Returns profile.matchCount finished matches of the current season, a week apart and ending at lastKickoff. */
export function simulateSeason(document: SquadDocument, profile: SquadProfile, lastKickoff: Date, random: Random): MatchDocument[] {
    return range(profile.matchCount - 1, -1, -1).map((weeksAgo) => {
        const draft = createSampleDraft(document, weeksAgo, {
            nowMs: subWeeks(lastKickoff, weeksAgo).getTime(),
            createId: random.createId,
        });
        return simulateMatch(draft, { players: document.players, actionCount: profile.actionCount, random });
    });
}

/** Returns a team's season and an athlete's season, both ending on the Saturday before nowMs. */
export function createSampleData(
    nowMs: number,
    profiles: SquadProfile[] = [TEAM_PROFILE, ATHLETE_PROFILE],
    seed: number = 9
): AppData {
    const random = createRandom(seed);
    const lastKickoff = set(previousSaturday(nowMs), { hours: 10, minutes: 30, seconds: 0, milliseconds: 0 });
    const data: AppData = { settings: DEFAULT_SETTINGS, squads: [], matches: [] };
    for (const profile of profiles) {
        const squad = createSampleSquad(profile, {
            nowMs: subWeeks(lastKickoff, profile.matchCount).getTime(),
            createId: random.createId,
        });
        const matches = simulateSeason(squad, profile, lastKickoff, random);
        data.squads.push(matches.reduce((document, { match }) => upsertMatch(document, match), squad));
        data.matches.push(...matches);
    }
    return data;
}
