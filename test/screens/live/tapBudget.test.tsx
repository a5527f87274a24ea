import { screen } from '@testing-library/react-native';

import { createAthlete, createTeam } from '@test/support/factories';
import { pressButton, pressControl, pressTestId } from '@test/support/interactions';
import {
    listFeedRows,
    listStripNumbers,
    pickSubstitutionPlayers,
    pressPlayer,
    renderLiveMatch,
    tapCourt,
} from '@test/support/liveScreen';
import { buildMatch } from '@test/support/matchBuilder';

describe('team mode', () => {
    it('logs an action without a location in 2 taps', async () => {
        const { getStoredMatch } = await renderLiveMatch();

        await pressPlayer(4);
        await pressButton('Recovery');

        expect(getStoredMatch().events).toMatchObject([{ actionTypeId: 'recovery', playerId: 'player-4', x: null }]);
    });

    it("logs the goalkeeper's save in 1 tap", async () => {
        const { getStoredMatch } = await renderLiveMatch();

        await pressButton('Save');

        expect(getStoredMatch().events).toMatchObject([{ actionTypeId: 'save', playerId: 'player-1' }]);
    });

    it('logs an action with a location in 3 taps', async () => {
        const { getStoredMatch } = await renderLiveMatch();

        await pressPlayer(9);
        await pressButton('Loss');
        await tapCourt(0.25, 0.75);

        expect(getStoredMatch().events).toMatchObject([{ actionTypeId: 'loss', x: 0.25, y: 0.75 }]);
    });

    it('logs a shot with a location and an outcome in 4 taps', async () => {
        const { getStoredMatch } = await renderLiveMatch();

        await pressPlayer(7);
        await pressButton('Shot');
        await tapCourt(0.8, 0.5);
        await pressControl('radio', 'Blocked');

        expect(getStoredMatch().events).toMatchObject([{ actionTypeId: 'shot', x: 0.8, outcome: 'blocked' }]);
    });

    it('logs a goal with a location and an assister in 4 taps', async () => {
        const { getStoredMatch } = await renderLiveMatch();

        await pressPlayer(7);
        await pressButton('Goal');
        await tapCourt(0.9, 0.5);
        await pressButton('Assist: 10 Léo');

        expect(getStoredMatch().events).toMatchObject([
            { actionTypeId: 'goal', x: 0.9, assistPlayerId: 'player-10' },
            { actionTypeId: 'assist', x: null, playerId: 'player-10' },
        ]);
    });

    it('makes one substitution in 3 taps', async () => {
        await renderLiveMatch();

        await pressButton('Substitution');
        await pickSubstitutionPlayers(7, 5);

        expect(listStripNumbers()).toEqual([1, 4, 5, 10, 9]);
    });

    it('changes four players in 5 taps', async () => {
        await renderLiveMatch();

        await pressButton('Substitution');
        await pickSubstitutionPlayers(5, 8, 11, 6);

        expect(listStripNumbers()).toEqual([1, 5, 8, 11, 6]);
    });

    it('brings on a recent four in 2 taps', async () => {
        const squad = createTeam();
        await renderLiveMatch({ squad, document: buildMatch(squad).substitutePlayers([4, 7, 10, 9], [5, 8, 11, 6]).document });

        await pressTestId('open-substitution');
        await pressButton('Bring on the recent four 4, 7, 9, 10');

        expect(new Set(listStripNumbers())).toEqual(new Set([1, 4, 7, 9, 10]));
    });
});

describe('single mode', () => {
    it('logs an action without a location in 1 tap', async () => {
        const { getStoredMatch } = await renderLiveMatch({ squad: createAthlete() });

        await pressButton('Recovery');

        expect(getStoredMatch().events).toMatchObject([{ actionTypeId: 'recovery', playerId: 'player-7' }]);
    });

    it('logs an action with a location in 2 taps', async () => {
        const { getStoredMatch } = await renderLiveMatch({ squad: createAthlete() });

        await pressButton('Loss');
        await tapCourt(0.25, 0.75);

        expect(getStoredMatch().events).toMatchObject([{ actionTypeId: 'loss', x: 0.25, y: 0.75 }]);
    });

    it('logs a shot with an outcome and a location in 3 taps', async () => {
        const { getStoredMatch } = await renderLiveMatch({ squad: createAthlete() });

        await pressButton('Shot');
        await pressControl('radio', 'On target');
        await tapCourt(0.8, 0.5);

        expect(getStoredMatch().events).toMatchObject([{ actionTypeId: 'shot', x: 0.8, outcome: 'on_target' }]);
    });

    it('logs a goal with a location in 2 taps and asks nothing more', async () => {
        await renderLiveMatch({ squad: createAthlete() });

        await pressButton('Goal');
        await tapCourt(0.9, 0.5);

        expect(listFeedRows()).toEqual(['Goal / 0:00 · Bia']);
    });

    it('takes the athlete off court in 1 tap', async () => {
        await renderLiveMatch({ squad: createAthlete() });

        await pressControl('switch', 'On court');

        expect(screen.getByRole('switch', { name: 'On court' })).not.toBeChecked();
    });
});

describe.each([
    ['team', createTeam()],
    ['single', createAthlete()],
])('the score in %s mode', (_mode, squad) => {
    it('takes a conceded goal in 1 tap', async () => {
        await renderLiveMatch({ squad });

        await pressButton('Them goal');

        expect(screen.getByTestId('score')).toHaveTextContent('0–1');
    });

    it('is undone in 1 tap', async () => {
        await renderLiveMatch({ squad, document: buildMatch(squad).logAction('goal_conceded').document });

        await pressButton('Undo');

        expect(screen.getByTestId('score')).toHaveTextContent('0–0');
    });
});
