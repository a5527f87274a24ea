import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import { routes } from '@/navigation/routes';
import { createCustomActionType, createTeam, getPlayerId, TEAM_ROSTER } from '@test/support/factories';
import { pressButton, selectChoice } from '@test/support/interactions';
import { renderApp, renderSquadTab } from '@test/support/renderApp';
import { buildBallBalanceSeason, buildWeeklyMatch } from '@test/support/seasonBuilder';

const team = createTeam({}, TEAM_ROSTER.slice(0, 6));
const dribble = createCustomActionType('Dribble');
const seasonDocuments = buildBallBalanceSeason(team, [-1, 'absent', -2, -5]);

function renderComparison(matches = seasonDocuments, playerId: string | null = null) {
    const settings = { ...DEFAULT_SETTINGS, customActionTypes: [dribble] };
    return renderApp({ url: routes.comparison(team.squad.id, playerId), settings, squads: [team], matches });
}

describe('the comparison', () => {
    it('opens from the Season tab for the chosen player', async () => {
        await renderSquadTab('season', team, seasonDocuments);
        await selectChoice('Who', '7 Bia');

        await pressButton('Compare two matches');

        expect(screen.getByRole('heading', { name: 'Compare matches' })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Who: 7 Bia' })).toBeOnTheScreen();
    });

    it('marks fewer losses as better in the last two matches', async () => {
        await renderComparison();

        expect(screen.getByTestId('comparison-losses')).toHaveAccessibleName(
            'Losses · 2 against Rival 3, better · 5 against Rival 4'
        );
    });

    it('compares a picked match', async () => {
        await renderComparison();

        await selectChoice('Second match', /Rival 1/);

        expect(screen.getByTestId('comparison-losses')).toHaveAccessibleName(
            'Losses · 2 against Rival 3 · 1 against Rival 1, better'
        );
    });

    it('marks nothing against a match that the player did not play', async () => {
        await renderComparison(seasonDocuments, getPlayerId(7));

        await selectChoice('First match', /Rival 2/);

        expect(screen.getByText('12 Sep · Did not play')).toBeOnTheScreen();
        expect(screen.getByTestId('comparison-losses')).toHaveAccessibleName('Losses · — against Rival 2 · 5 against Rival 4');
    });

    it('follows a chosen player to the last two matches played', async () => {
        await renderComparison(seasonDocuments.slice(0, 3));

        await selectChoice('Who', '7 Bia');

        expect(screen.getByTestId('comparison-losses')).toHaveAccessibleName(
            'Losses · 1 against Rival 1, better · 2 against Rival 3'
        );
    });

    it('judges unequal minutes by their rates per 40', async () => {
        const shortMatch = buildWeeklyMatch(team, 1)
            .logAction('goal', 7)
            .setClock('10:00')
            .substitutePlayers([7], [5])
            .finishMatch();
        const fullMatch = buildWeeklyMatch(team, 2).logActions(2, 'goal', 7).finishMatch();
        await renderComparison([shortMatch.document, fullMatch.document], getPlayerId(7));

        await selectChoice('Show as', 'Per 40 min');

        expect(screen.getByTestId('comparison-goals')).toHaveAccessibleName(
            'Goals · 4.0 against Rival 1, better · 2.0 against Rival 2'
        );
    });

    it('includes custom action types', async () => {
        await renderComparison([seasonDocuments[0], buildWeeklyMatch(team, 2).logAction(dribble.id, 7).finishMatch().document]);

        expect(screen.getByLabelText('Dribble · 0 against Rival 1 · 1 against Rival 2, better')).toBeOnTheScreen();
    });

    it('shows the heatmap of each match', async () => {
        const matches = [0.1, 0.9].map(
            (x, index) =>
                buildWeeklyMatch(team, index + 1)
                    .logAction('recovery', 7, { x, y: 0.5 })
                    .finishMatch().document
        );

        await renderComparison(matches);

        const [firstHeatmap, secondHeatmap] = screen.getAllByLabelText(/^Heatmap of actions/);
        expect(firstHeatmap).toHaveAccessibleName(/1 in the defensive third, 0 in the middle, 0 in attack/);
        expect(secondHeatmap).toHaveAccessibleName(/0 in the defensive third, 0 in the middle, 1 in attack/);
    });

    it('leads to the Matches tab when there is one match', async () => {
        await renderComparison([seasonDocuments[0]]);

        await pressButton('Go to Matches');

        expect(screen.getByRole('tab', { name: 'Matches' })).toBeSelected();
    });
});
