import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import { routes } from '@/navigation/routes';
import { createAthlete, createCustomActionType, createTeam, getPlayerId, TEAM_ROSTER } from '@test/support/factories';
import {
    confirmDialog,
    doublePressButton,
    enterText,
    pressButton,
    pressControl,
    pressTestId,
    queryFieldError,
    selectChoice,
} from '@test/support/interactions';
import { renderApp, renderSquadTab } from '@test/support/renderApp';
import { addDefaultImprovementGoal, buildBallBalanceSeason, buildWeeklyMatch } from '@test/support/seasonBuilder';
import { readStoredSquads } from '@test/support/storedData';

const team = createTeam({}, TEAM_ROSTER.slice(0, 6));

async function openNewGoalForm(squadDocument = team) {
    const { storage } = await renderSquadTab('season', squadDocument);
    await pressTestId('add-improvement-goal');
    return { readStoredGoals: () => readStoredSquads(storage)[0].improvementGoals };
}

describe('the goal form', () => {
    it('defaults to the whole team, at least the target, over 3 matches', async () => {
        const { readStoredGoals } = await openNewGoalForm();

        await enterText('Target per match', ' 2,5 ');
        await pressButton('Save');

        expect(readStoredGoals()).toMatchObject([
            { playerId: null, metric: 'ballBalance', comparator: 'gte', target: 2.5, window: 3 },
        ]);
    });

    it('stores every field, with a percentage as a ratio', async () => {
        const { readStoredGoals } = await openNewGoalForm();

        await selectChoice('Who', '7 Bia');
        await selectChoice('Metric', 'Shot accuracy');
        await pressControl('radio', '≤ At most');
        await enterText('Target (%)', '60%');
        await pressButton('Increase: Matches to average');
        await pressButton('Save');

        expect(readStoredGoals()).toMatchObject([
            { playerId: 'player-7', metric: 'shotAccuracy', comparator: 'lte', target: 0.6, window: 4 },
        ]);
    });

    it.each([
        ['Decrease: Matches to average', 1],
        ['Increase: Matches to average', 10],
    ])('stops "%s" at %d', async (buttonName, expected) => {
        const { readStoredGoals } = await openNewGoalForm();
        await enterText('Target per match', '3');

        for (let pressCount = 0; pressCount < 8; pressCount += 1) {
            await pressButton(buttonName);
        }
        await pressButton('Save');

        expect(readStoredGoals()).toMatchObject([{ window: expected }]);
    });

    it('takes a negative target without a minus key', async () => {
        await openNewGoalForm();

        await enterText('Target per match', '2');
        await pressButton('Switch between positive and negative');
        await pressButton('Save');

        expect(screen.getByRole('button', { name: 'Ball balance ≥ −2' })).toBeOnTheScreen();
    });

    it('switches to "at most" for a metric where lower is better', async () => {
        await openNewGoalForm();

        await selectChoice('Metric', 'Losses');

        expect(screen.getByRole('radio', { name: '≤ At most' })).toBeChecked();
    });

    it.each([
        ['', 'Enter a number such as 3 or 2.5, with up to two decimals'],
        ['101', 'Enter a number from 0 to 100'],
    ])('shows the error of percentage "%s" beside the field', async (text, expected) => {
        await openNewGoalForm();
        await selectChoice('Metric', 'Conversion');

        await enterText('Target (%)', text);
        await pressButton('Save');

        expect(queryFieldError('Target (%)')).toHaveTextContent(expected);
    });

    it('creates one goal on a double tap', async () => {
        const { readStoredGoals } = await openNewGoalForm();
        await enterText('Target per match', '3');

        await doublePressButton('Save');

        expect(readStoredGoals()).toHaveLength(1);
    });

    it('gives the goal to the athlete in single mode, without asking who', async () => {
        const { readStoredGoals } = await openNewGoalForm(createAthlete());
        expect(screen.queryByText('Who')).toBeNull();

        await enterText('Target per match', '3');
        await pressButton('Save');

        expect(readStoredGoals()).toMatchObject([{ playerId: 'player-7' }]);
    });

    it('sets a goal for a custom action type', async () => {
        const settings = { ...DEFAULT_SETTINGS, customActionTypes: [createCustomActionType('Dribble')] };
        await renderApp({ url: routes.squad(team.squad.id, 'season'), settings, squads: [team] });

        await pressButton('Add goal');
        await selectChoice('Metric', 'Dribble');
        await enterText('Target per match', '10');
        await pressButton('Save');

        expect(screen.getByRole('button', { name: 'Dribble ≥ 10' })).toBeOnTheScreen();
    });
});

describe('the goal form opened from a focus area', () => {
    it('is prefilled, with the recent average as a hint', async () => {
        const url = routes.newImprovementGoal(team.squad.id, { playerId: getPlayerId(7), metric: 'losses' });

        await renderApp({ url, squads: [team], matches: buildBallBalanceSeason(team, [-4, -5]) });

        expect(screen.getByRole('button', { name: 'Who: 7 Bia' })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Metric: Losses' })).toBeOnTheScreen();
        expect(screen.getByRole('radio', { name: '≤ At most' })).toBeChecked();
        expect(screen.getByText('Average of the last 2 matches: 4.5')).toBeOnTheScreen();
    });

    it('returns to the feedback card once saved', async () => {
        const [document] = buildBallBalanceSeason(team, [-4]);
        const url = routes.contribution(document.match.id, getPlayerId(7));
        const { getPathname } = await renderApp({ url, squads: [team], matches: [document] });

        await pressButton(/^Set a goal/);
        await enterText('Target per match', '3');
        await pressButton('Save');

        expect(screen.getByText('Goal saved: Losses ≤ 3')).toBeOnTheScreen();
        expect(getPathname()).toBe(url);
    });

    it('ignores an unknown player and metric', async () => {
        await renderApp({
            url: routes.newImprovementGoal(team.squad.id, { playerId: 'unknown', metric: 'unknown' }),
            squads: [team],
        });

        expect(screen.getByRole('button', { name: 'Who: Whole team' })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Metric: Ball balance' })).toBeOnTheScreen();
    });
});

describe('the list of goals', () => {
    it('shows a reached goal with its mean and a full bar', async () => {
        await renderSquadTab(
            'season',
            addDefaultImprovementGoal(team, { playerId: getPlayerId(7) }),
            buildBallBalanceSeason(team, [4, 'absent', 2, 3])
        );

        expect(screen.getByTestId('improvement-goal')).toHaveTextContent(/Bia · last 3 matches · reached.*\+3\.0/);
        expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
    });

    it('fills 80% of the bar for losses ≤ 4 at a mean of 5', async () => {
        const squadDocument = addDefaultImprovementGoal(team, { metric: 'losses', comparator: 'lte', target: 4, window: 1 });

        await renderSquadTab('season', squadDocument, buildBallBalanceSeason(team, [-5]));

        expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 80 });
    });

    it('says "almost there" when an unmet mean rounds to the target', async () => {
        const match = buildWeeklyMatch(team, 1).logActions(2, 'goal', 7).logAction('shot', 7).finishMatch().document;

        await renderSquadTab('season', addDefaultImprovementGoal(team, { metric: 'conversion', target: 0.67, window: 1 }), [match]);

        expect(screen.getByTestId('improvement-goal')).toHaveTextContent('Conversion ≥ 67%Team · last match · almost there67%');
    });

    it('edits a goal in place', async () => {
        await renderSquadTab('season', addDefaultImprovementGoal(team));
        await pressButton('Ball balance ≥ 3');

        await enterText('Target per match', '+4.25');
        await pressButton('Save');

        expect(screen.getByTestId('improvement-goal')).toHaveTextContent(/^Ball balance ≥ 4\.25/);
    });

    it('shows a stored target with a decimal comma in Portuguese, and saves it unchanged', async () => {
        const squadDocument = addDefaultImprovementGoal(team, { metric: 'shotAccuracy', target: 0.575 });
        const { storage } = await renderApp({
            url: routes.squad(team.squad.id, 'season'),
            squads: [squadDocument],
            languageTags: ['pt-BR'],
        });

        await pressTestId('improvement-goal');
        expect(screen.getByLabelText('Valor (%)')).toHaveDisplayValue('57,5');
        await pressButton('Salvar');

        expect(readStoredSquads(storage)).toEqual([squadDocument]);
    });

    it('deletes a goal after confirmation', async () => {
        const { storage } = await renderSquadTab('season', addDefaultImprovementGoal(team));
        await pressButton('Ball balance ≥ 3');

        await pressButton('Delete');
        await confirmDialog();

        expect(screen.getByText(/^Pick one thing to work on/)).toBeOnTheScreen();
        expect(readStoredSquads(storage)[0].improvementGoals).toEqual([]);
    });
});
