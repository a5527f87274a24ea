import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import { createAthlete, createCustomActionType, createTeam } from '@test/support/factories';
import { confirmDialog, pressButton, pressControl } from '@test/support/interactions';
import { buildMatch } from '@test/support/matchBuilder';
import { renderMatchRoute } from '@test/support/renderApp';

const team = createTeam();

const athlete = createAthlete();

function listRowIds() {
    return screen.getAllByTestId(/^contribution-/).map((row) => row.props.testID);
}

describe.each([
    ['a team', team],
    ['an athlete', athlete],
    ['a goalkeeper', createAthlete('goalkeeper')],
])('the test ids for %s', (_name, squad) => {
    it.each(['summary', 'report'])('occur once on the %s route and hold only the value', async (path) => {
        const match = buildMatch(squad)
            .logAction('goal', 7)
            .logAction('shot', 7)
            .logActions(3, 'recovery', 7)
            .logAction('loss', 7)
            .endPeriod();

        await renderMatchRoute(path, squad, path === 'report' ? match.finishMatch() : match);

        const expected = {
            shots: '2',
            shotAccuracy: '50%',
            conversion: '50%',
            ballBalance: '+2',
            recoveries: '3',
            losses: '1',
            saves: '0',
        };
        for (const [metricId, value] of Object.entries(expected)) {
            expect(screen.getByTestId(`kpi-${metricId}`)).toHaveTextContent(value);
        }
        expect(screen.getByTestId('score')).toHaveTextContent('1–0');
    });
});

describe('Summary tab', () => {
    it('gives each period a column', async () => {
        const match = buildMatch(team).logActions(2, 'loss', 7).endPeriod().startNextPeriod().logAction('loss', 7).finishMatch();

        await renderMatchRoute('report', team, match);

        expect(screen.getByLabelText('Losses: 3, 1st: 2, 2nd: 1')).toBeOnTheScreen();
    });

    it('shows a rate with one decimal', async () => {
        const squad = createTeam({ periodMinutes: 25 });

        await renderMatchRoute('report', squad, buildMatch(squad).logActions(5, 'goal', 7).finishMatch());

        expect(screen.getByTestId('rate-goals')).toHaveTextContent('4.0');
    });

    it('explains a goal that is in the score but in no shooting number', async () => {
        await renderMatchRoute('report', team, buildMatch(team).logAction('goal').finishMatch());

        expect(screen.getByText(/The score includes 1 own goal by the opponent/)).toBeOnTheScreen();
    });

    it('counts a custom action type', async () => {
        const settings = { ...DEFAULT_SETTINGS, customActionTypes: [createCustomActionType('Press')] };

        await renderMatchRoute('report', team, buildMatch(team).logActions(2, 'custom_Press', 7).finishMatch(), { settings });

        expect(screen.getByLabelText('Press: 2, 1st: 2, 2nd: 0')).toBeOnTheScreen();
    });
});

describe('Players tab', () => {
    const match = buildMatch(team)
        .logActions(2, 'goal', 9)
        .logAction('goal', 7)
        .setClock('10:00')
        .substitutePlayers([7], [11])
        .finishMatch();

    it('shows the minutes of each player', async () => {
        await renderMatchRoute('report?tab=players', team, match);

        expect(screen.getByTestId('minutes-11')).toHaveTextContent('30');
    });

    it('sorts by a column, highest first', async () => {
        await renderMatchRoute('report?tab=players', team, match);

        await pressButton('Sort by Goals');

        expect(listRowIds().slice(0, 2)).toEqual(['contribution-9', 'contribution-7']);
    });

    it('sorts by the rate once rates are shown', async () => {
        await renderMatchRoute('report?tab=players', team, match);

        await pressButton('Sort by Goals');
        await pressControl('radio', 'Per 40 minutes');

        expect(listRowIds().slice(0, 2)).toEqual(['contribution-7', 'contribution-9']);
    });

    it('lists the most-used four first', async () => {
        await renderMatchRoute('report?tab=players', team, match);

        expect(screen.getAllByTestId('outfield-lineup')[0]).toHaveTextContent(/Davi, Theo, Léo, Gabi30 min.*0–0/);
    });

    it('shows the athlete’s feedback and nothing of a team in single mode', async () => {
        await renderMatchRoute('report?tab=players', athlete, buildMatch(athlete).logAction('goal', 7).finishMatch());

        expect(screen.getByText('Scoring')).toBeOnTheScreen();
        expect(screen.queryByText(/\bteam\b|fours/i)).toBeNull();
    });
});

describe('Heatmap tab', () => {
    const location = { x: 0.5, y: 0.5 };
    const match = buildMatch(team)
        .logActions(2, 'recovery', 4, location)
        .endPeriod()
        .startNextPeriod()
        .logAction('custom_Press', 7, location)
        .finishMatch();
    const settings = { ...DEFAULT_SETTINGS, customActionTypes: [createCustomActionType('Press')] };

    it.each([
        [/^Player/, '4 Davi', '2'],
        [/^Period/, '2nd half', '1'],
        [/^Action type/, 'Press', '1'],
    ])('filters with %s set to %s', async (filterName, choice, expected) => {
        await renderMatchRoute('report?tab=heatmap', team, match, { settings });

        await pressButton(filterName);
        await pressControl('radio', choice);

        expect(screen.getByTestId('heatmap-cell')).toHaveTextContent(expected);
    });

    it('prints a percentage in the effective view', async () => {
        await renderMatchRoute('report?tab=heatmap', team, match, { settings });

        await pressControl('radio', 'Effective');

        expect(screen.getByTestId('heatmap-cell')).toHaveTextContent('67%');
    });
});

describe('report menu', () => {
    const match = buildMatch(team).finishMatch();

    async function chooseCommand(name: RegExp) {
        const app = await renderMatchRoute('report', team, match);
        await pressButton('More options');
        await pressButton(name);
        return app;
    }

    it('reopens the match at the end of the last period', async () => {
        await chooseCommand(/Reopen/);

        await confirmDialog();

        expect(screen.getByTestId('clock')).toHaveTextContent('20:00');
    });

    it('opens the match details', async () => {
        await chooseCommand(/Edit match details/);

        expect(screen.getByDisplayValue('Vila Nova')).toBeOnTheScreen();
    });

    it('deletes the match', async () => {
        const { storage } = await chooseCommand(/Delete match/);

        await confirmDialog();

        expect(storage.findKey(`/${match.document.match.id}`)).toBeUndefined();
    });
});
