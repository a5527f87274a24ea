import { screen, within } from '@testing-library/react-native';

import { routes } from '@/navigation/routes';
import { createTeam, getPlayerId, TEAM_ROSTER } from '@test/support/factories';
import { confirmDialog, enterText, pressButton, pressElement } from '@test/support/interactions';
import { renderApp, renderSquadTab } from '@test/support/renderApp';
import { addDefaultImprovementGoal, buildWeeklyMatch } from '@test/support/seasonBuilder';

const team = addDefaultImprovementGoal(addDefaultImprovementGoal(createTeam({}, TEAM_ROSTER.slice(0, 7))), {
    playerId: getPlayerId(7),
    metric: 'goals',
    target: 1,
});
const matches = [
    buildWeeklyMatch(team, 1).logActions(2, 'goal', 7, { x: 0.9, y: 0.5 }).logAction('save', 1, { x: 0.1, y: 0.5 }),
    buildWeeklyMatch(team, 2).logAction('goal', 7, { x: 0.5, y: 0.5 }).setClock('10:00').substitutePlayers([7], [5]),
    buildWeeklyMatch(team, 3, { absentNumbers: [7] }),
    buildWeeklyMatch(team, 4, { starterNumbers: [1, 4, 5, 9, 10] }),
].map((builder) => builder.finishMatch().document);

async function openPlayerPage(name: string) {
    const app = await renderSquadTab('players', team, matches);
    await pressButton(name);
    return app;
}

function listMatchRows() {
    return within(screen.getByTestId('player-matches')).getAllByRole('button');
}

describe('the page of a player', () => {
    it('counts the matches and minutes played', async () => {
        await openPlayerPage('Bia');

        expect(screen.getByText('2 matches · 50 min')).toBeOnTheScreen();
    });

    it('shows each metric as a total, an average and a rate', async () => {
        await openPlayerPage('Bia');

        expect(screen.getByTestId('season-total-goals')).toHaveAccessibleName('Goals · Total: 3 · Average: 1.5 · Per 40: 2.4');
    });

    it('charts saves for a goalkeeper', async () => {
        await openPlayerPage('Caio');

        expect(screen.getByRole('adjustable')).toHaveAccessibleName('Line chart: Saves · 4 matches · Season average 0.3');
    });

    it('maps the actions of that player over the season', async () => {
        await openPlayerPage('Bia');

        expect(
            screen.getByLabelText('Heatmap of actions: 0 in the defensive third, 1 in the middle, 2 in attack')
        ).toBeOnTheScreen();
    });

    it('lists only the goals of that player', async () => {
        await openPlayerPage('Bia');

        expect(screen.getByTestId('improvement-goal')).toHaveTextContent(/^Goals ≥ 1/);
    });

    it('lists the attended matches, newest first', async () => {
        await openPlayerPage('Bia');

        expect(screen.getByTestId('player-matches')).toHaveTextContent(
            /Rival 4Stayed on the bench.*Rival 210 min · 1 goal.*Rival 140 min · 2 goals/
        );
        expect(listMatchRows()).toHaveLength(3);
    });

    it('opens the contribution to a match', async () => {
        const { getPathname } = await openPlayerPage('Bia');

        await pressElement(listMatchRows()[2]);

        expect(getPathname()).toBe(`/match/${matches[0].match.id}/player/player-7`);
    });

    it('says so when the player has not played', async () => {
        await openPlayerPage('Malu');

        expect(screen.getByText('No minutes this season')).toBeOnTheScreen();
    });

    it('shows a note added through Edit', async () => {
        await openPlayerPage('Malu');

        await pressButton('Edit');
        await enterText('Note (optional)', 'Left-footed');
        await pressButton('Save');

        expect(screen.getByText('Left-footed')).toBeOnTheScreen();
    });

    it('stays open after Archive', async () => {
        await openPlayerPage('Malu');

        await pressButton('More options');
        await pressButton('Archive');

        expect(screen.getByText('Universal · Archived')).toBeOnTheScreen();
    });

    it('returns to the roster after Delete', async () => {
        await openPlayerPage('Malu');

        await pressButton('More options');
        await pressButton('Delete');
        await confirmDialog();

        expect(screen.getByRole('heading', { name: '6 players' })).toBeOnTheScreen();
    });
});

it.each([
    ['player', routes.player],
    ['goal', routes.editImprovementGoal],
    ['season', routes.editSeason],
])('shows the not-found screen for an unknown %s', async (_entity, getRoute) => {
    await renderApp({ url: getRoute(team.squad.id, 'unknown'), squads: [team] });

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
