import { createAthlete, createDraft, createTeam, getPlayerId } from '@test/support/factories';

import {
    createDefaultSelection,
    findLineupProblem,
    getLineupRole,
    getSelectedGoalkeeperId,
    listAppearanceDetails,
    restoreSelection,
    setLineupRole,
} from '../lineupSelection';

const team = createTeam();
const { players } = team;

function createSelection(starterNumbers: number[], namedGoalkeeperId: string | null = null) {
    return { starterIds: starterNumbers.map(getPlayerId), absentIds: [], namedGoalkeeperId };
}

describe('lineup roles', () => {
    it('puts every player of a team on the bench by default', () => {
        const selection = createDefaultSelection('team', players);

        expect(players.map(({ id }) => getLineupRole(selection, id))).toEqual(Array(10).fill('bench'));
    });

    it('gives an absent player no appearance', () => {
        const selection = setLineupRole(createSelection([7]), getPlayerId(7), 'absent');

        expect(listAppearanceDetails(selection, 'team', players).map(({ number }) => number)).toEqual([
            1, 4, 10, 9, 5, 8, 11, 6, 12,
        ]);
    });

    it('drops a starter who has left the roster from a restored selection', () => {
        const remainingPlayers = players.filter(({ number }) => number !== 1);

        expect(restoreSelection(createDraft(team).appearances, remainingPlayers)).toEqual(createSelection([4, 7, 10, 9]));
    });
});

describe('the goalkeeper', () => {
    it('defaults to the starter whose position is goalkeeper', () => {
        expect(getSelectedGoalkeeperId(createSelection([4, 7, 12, 9, 10]), players)).toBe('player-12');
    });

    it('is never an outfield player by default', () => {
        expect(getSelectedGoalkeeperId(createSelection([4, 5, 7, 9, 10]), players)).toBeNull();
    });

    it('is the named starter, whatever their position', () => {
        expect(getSelectedGoalkeeperId(createSelection([1, 4, 7, 9, 10], getPlayerId(4)), players)).toBe('player-4');
    });

    it('loses the role on going to the bench', () => {
        const selection = setLineupRole(createSelection([4, 7], getPlayerId(4)), getPlayerId(4), 'bench');

        expect(getSelectedGoalkeeperId(selection, players)).toBeNull();
    });

    it('is the athlete whose position is goalkeeper, even from the bench', () => {
        const appearances = listAppearanceDetails(createSelection([]), 'single', createAthlete('goalkeeper').players);

        expect(appearances).toMatchObject([{ starter: false, isGoalkeeper: true }]);
    });
});

describe('findLineupProblem', () => {
    it.each([
        [[1, 4, 7, 9], 'starterCount'],
        [[4, 5, 7, 9, 10], 'goalkeeper'],
        [[1, 12, 7, 9, 10], 'goalkeeper'],
        [[1, 4, 7, 9, 10], null],
    ])('for starters %j returns %s', (starterNumbers, expected) => {
        expect(findLineupProblem(createSelection(starterNumbers), players)).toBe(expected);
    });
});
