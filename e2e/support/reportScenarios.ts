import { endPeriod, startNextPeriod } from '@/domain/match/periods';
import { startMatch } from '@/domain/match/setup';
import type { AppData } from '@/domain/schemas/appData';
import type { MatchDocument } from '@/domain/schemas/match';
import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import type { SquadDocument } from '@/domain/schemas/squad';

import { crowdedData, sampleData } from './sampleScenarios';
import { createRandom } from '../../dev/sample/random';
import { simulatePlay } from '../../dev/sample/simulateMatch';
import { createAthlete, createCustomActionType, createDraft, createTeam } from '../../test/support/factories';
import { buildMatch } from '../../test/support/matchBuilder';

/** Plays and ends the first periodCount periods. */
function simulatePeriods(squadDocument: SquadDocument, periodCount: number, actionCount = 125) {
    const options = { players: squadDocument.players, actionCount, random: createRandom(3) };
    let document = startMatch(createDraft(squadDocument, { kickoff: '2026-12-19T10:30:00.000Z' }));
    for (const { plannedMs } of document.match.periods.slice(0, periodCount)) {
        document = endPeriod(simulatePlay(startNextPeriod(document), plannedMs, options));
    }
    return document;
}

/** data must hold document and its squad. */
function createScenario(data: Partial<AppData>, { match, appearances }: MatchDocument) {
    const url = `/match/${match.id}`;
    const getPlayerUrl = (shirtNumber: number) =>
        `${url}/player/${appearances.find(({ number }) => number === shirtNumber).playerId}`;
    return { data, url, getPlayerUrl };
}

function createFirstMatchScenario(
    squadDocument: SquadDocument,
    playMatch: (squad: SquadDocument) => MatchDocument,
    settings = DEFAULT_SETTINGS
) {
    const document = playMatch(squadDocument);
    return createScenario({ settings, squads: [{ ...squadDocument, matches: [] }], matches: [document] }, document);
}

const [team, athlete] = sampleData.squads;
const customActionTypes = [createCustomActionType('Key pass', true), createCustomActionType('<b>Press</b> & "win"')];

export const finishedScenarios = {
    team: createScenario(sampleData, sampleData.matches[team.matches.length - 1]),
    athlete: createScenario(sampleData, sampleData.matches.at(-1)),
    crowded: createScenario(crowdedData, crowdedData.matches.at(-1)),
    empty: createFirstMatchScenario(createTeam(), (squad) => buildMatch(squad).finishMatch().document),
    goalkeeper: createFirstMatchScenario(createAthlete('goalkeeper'), (squad) => simulatePeriods(squad, 2, 60)),
    onePeriod: createFirstMatchScenario(createTeam({ periodCount: 1 }), (squad) => simulatePeriods(squad, 1, 60)),
    fourPeriods: createFirstMatchScenario(
        createTeam({ periodCount: 4, periodMinutes: 30 }),
        (squad) => simulatePeriods(squad, 4, 300),
        { ...DEFAULT_SETTINGS, customActionTypes }
    ),
};

export const intervalScenarios = {
    team: createFirstMatchScenario(team, (squad) => simulatePeriods(squad, 1)),
    athlete: createFirstMatchScenario(athlete, (squad) => simulatePeriods(squad, 1, 50)),
    crowded: createFirstMatchScenario(crowdedData.squads[0], (squad) => simulatePeriods(squad, 1, 600)),
    empty: createFirstMatchScenario(createTeam(), (squad) => buildMatch(squad).endPeriod().document),
    thirdPeriod: createFirstMatchScenario(createTeam({ periodCount: 4, periodMinutes: 10 }), (squad) => simulatePeriods(squad, 3)),
};
