import { screen, within } from '@testing-library/react-native';

import { createTeam } from '@test/support/factories';
import { confirmDialog, pressButton, pressControl, pressTestId } from '@test/support/interactions';
import { buildMatch } from '@test/support/matchBuilder';
import { renderMatchRoute } from '@test/support/renderApp';

const team = createTeam();

describe('Period summary', () => {
    it('shows the score and the scorers', async () => {
        const match = buildMatch(team)
            .setClock('2:30')
            .logAction('goal', 7)
            .setClock('11:10')
            .logAction('goal', 10)
            .logAction('goal', 7)
            .logAction('goal_conceded')
            .endPeriod();

        await renderMatchRoute('summary', team, match);

        expect(screen.getByTestId('score')).toHaveTextContent('3–1');
        expect(screen.getByText('Bia 3’ 12’ · Léo 12’')).toBeOnTheScreen();
    });

    it('lists who has not played yet', async () => {
        const match = buildMatch(team).setClock('10:00').substitutePlayers([4, 7, 9, 10], [5, 6, 8, 11]).endPeriod();

        await renderMatchRoute('summary', team, match);

        expect(within(screen.getByTestId('unused-players')).getByRole('button')).toHaveTextContent('12Alice0 min');
    });

    it('switches from the period that ended to the match so far', async () => {
        const squad = createTeam({ periodCount: 4 });
        const match = buildMatch(squad).logActions(2, 'shot', 7).endPeriod().startNextPeriod().logAction('shot', 7).endPeriod();
        await renderMatchRoute('summary', squad, match);
        expect(screen.getByTestId('kpi-shots')).toHaveTextContent('1');

        await pressControl('radio', 'Match so far');

        expect(screen.getByTestId('kpi-shots')).toHaveTextContent('3');
    });

    it('continues to the next period at 0:00', async () => {
        await renderMatchRoute('summary', team, buildMatch(team).endPeriod());

        await pressButton('Continue');

        expect(screen.getByTestId('clock')).toHaveTextContent('0:00');
    });

    it('goes back to the end of the period', async () => {
        await renderMatchRoute('summary', team, buildMatch(team).endPeriod('18:00'));

        await pressButton('More options');
        await pressButton(/Back to this period/);

        expect(screen.getByTestId('clock')).toHaveTextContent('18:00');
    });

    it('warns that going back undoes the changes made at the interval', async () => {
        await renderMatchRoute('summary', team, buildMatch(team).endPeriod().substitutePlayers([7], [11]));

        await pressButton('More options');
        await pressButton(/Back to this period/);

        expect(screen.getByText('The lineup changes you made for the next period will be undone.')).toBeOnTheScreen();
    });

    it('deletes the match and leaves for Home', async () => {
        const { getPathname } = await renderMatchRoute('summary', team, buildMatch(team).endPeriod());

        await pressButton('More options');
        await pressButton(/Delete match/);
        await confirmDialog();

        expect(getPathname()).toBe('/');
    });

    it('opens a player’s contribution, which has no feedback card yet', async () => {
        await renderMatchRoute('summary', team, buildMatch(team).logAction('goal', 7).endPeriod());

        await pressTestId('contribution-7');

        expect(screen.getByText('Winger · 20 min · 1–0 while on court')).toBeOnTheScreen();
        expect(screen.queryByTestId('feedback-card')).toBeNull();
    });
});
