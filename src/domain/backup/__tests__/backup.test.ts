import { createSmallBackup } from '@test/support/backups';
import { getPlayerId } from '@test/support/factories';

import { type Backup, getAppData, parseBackup } from '../backup';

type InvalidCase = [title: string, mutate: (backup: Backup) => unknown, expectedMessage: string];

/** The events of matches[0]: goal, assist, custom action, two yellow cards, red card, conceded goal. */
const INVALID_CASES: InvalidCase[] = [
    ['a missing list', (backup) => delete backup.matches, 'expected array'],
    ['a location off the court', ({ matches }) => (matches[0].events[0].x = 1.5), 'too_big'],
    ['a squad with no current season', ({ squads }) => (squads[0].seasons[0].isCurrent = false), 'one current season'],
    ['a repeated squad', ({ squads }) => squads.push(squads[0]), 'unique ids'],
    ['a repeated match', ({ matches }) => matches.push(matches[0]), 'unique ids'],
    ['a repeated event', ({ matches }) => matches[0].events.push(matches[0].events[2]), 'unique ids'],
    ['a repeated custom action', ({ settings }) => settings.customActionTypes.push(settings.customActionTypes[0]), 'unique ids'],
    ['a player of another squad', ({ squads }) => (squads[0].players[0].squadId = squads[1].squad.id), 'squadId'],
    ['a single-mode squad with no player', ({ squads }) => (squads[1].players = []), 'one active player'],
    [
        'an improvement goal of an unknown player',
        ({ squads }) => (squads[0].improvementGoals[0].playerId = 'id-0'),
        'a player with id',
    ],
    [
        'an improvement goal of an unknown metric',
        ({ squads }) => (squads[0].improvementGoals[0].metric = 'toString'),
        'a known metric',
    ],
    ['a match of an unknown squad', ({ squads }) => squads.shift(), 'a squad with id'],
    ['a match of an unknown season', ({ matches }) => (matches[0].match.seasonId = 'id-0'), 'a season with id'],
    ['a match in the other mode', ({ matches }) => (matches[0].match.mode = 'single'), 'match.mode'],
    ['a period with no length', ({ matches }) => (matches[0].match.periods[0].plannedMs = 0), 'plannedMs'],
    ['an interval after the last period', ({ matches }) => (matches[0].match.status = 'interval'), 'a period after'],
    ['a running clock in a finished match', ({ matches }) => (matches[0].match.clockStartedAtMs = 1), 'clockStartedAtMs'],
    ['a score that differs from the events', ({ matches }) => (matches[0].match.scoreFor = 9), 'the score'],
    ['a draft with events', ({ matches }) => (matches[0].match.status = 'draft'), 'no entries'],
    ['an appearance of an unknown player', ({ squads }) => squads[0].players.pop(), 'a distinct player'],
    ['a single-mode match with no appearance', ({ matches }) => (matches[2].appearances = []), 'one appearance'],
    ['six starters', ({ matches }) => (matches[1].appearances[5].starter = true), 'at most 5'],
    ['an event of a player with no appearance', ({ matches }) => (matches[0].events[2].playerId = 'id-0'), 'an appearance'],
    [
        'a substitute with no appearance',
        ({ matches }) => (matches[0].lineupChanges[0].incomingPlayerIds = ['id-0']),
        'an appearance',
    ],
    [
        'a bench player going off',
        ({ matches }) => (matches[0].lineupChanges[0].outgoingPlayerIds = [getPlayerId(8)]),
        'playerNotOnCourt',
    ],
    ['an event of another match', ({ matches }) => (matches[0].events[0].matchId = 'id-0'), 'matchId'],
    ['a sequence number already in use', ({ matches }) => (matches[0].nextSequenceNumber = 1), 'nextSequenceNumber'],
    ['unsorted events', ({ matches }) => matches[0].events.reverse(), 'sorted'],
    ['an event in a period not played', ({ matches }) => (matches[0].events[6].period = 3), 'time played'],
    ['an event after the end of its period', ({ matches }) => (matches[0].events[6].clockMs = 1_200_001), 'time played'],
    ['an unknown action type', ({ matches }) => (matches[0].events[2].actionTypeId = 'constructor'), 'actionTypeId'],
    ['an action with no player', ({ matches }) => (matches[0].events[2].playerId = null), 'a playerId'],
    ['a goal marked againstUs', ({ matches }) => (matches[0].events[0].againstUs = true), 'againstUs'],
    ['an assist with no goal', ({ matches }) => (matches[0].events[1].linkedEventId = null), 'linkedEventId'],
    ['a red card linked to no yellow card', ({ matches }) => (matches[0].events[5].linkedEventId = 'id-0'), 'linkedEventId'],
];

describe('parseBackup', () => {
    it.each(INVALID_CASES)('refuses %s', (_title, mutate, expectedMessage) => {
        const backup = structuredClone(createSmallBackup());
        mutate(backup);

        expect(() => parseBackup(backup)).toThrow(
            expect.objectContaining({ code: 'damaged', message: expect.stringContaining(expectedMessage) })
        );
    });

    it.each(['a-b/c', '__proto__', 'new', 'a-b?c'])('refuses the squad id %s', (squadId) => {
        const backup = createSmallBackup();
        const json = JSON.stringify(backup).replaceAll(`"${backup.squads[0].squad.id}"`, `"${squadId}"`);

        expect(() => parseBackup(JSON.parse(json))).toThrow('form of a UUID');
    });

    it('accepts events of a custom action that the settings lack', () => {
        const backup = createSmallBackup();
        backup.settings.customActionTypes = [];

        expect(parseBackup(backup)).toEqual(backup);
    });
});

describe('createBackup', () => {
    it('records only the finished matches as exported', () => {
        const { settings, matches } = createSmallBackup();

        expect(settings.exportedMatchIds).toEqual([matches[0].match.id]);
    });
});

describe('getAppData', () => {
    it('lists the matches of each squad by kickoff', () => {
        const backup = createSmallBackup();
        backup.matches.reverse();

        const opponents = getAppData(backup).squads.map(({ matches }) => matches.map(({ opponent }) => opponent));

        expect(opponents).toEqual([['Vila Nova', 'Os Lobos'], ['Vila Nova']]);
    });
});
