import { screen } from '@testing-library/react-native';

import { createTeam } from '@test/support/factories';
import { pressButton, pressControl } from '@test/support/interactions';
import { buildMatch } from '@test/support/matchBuilder';
import { renderMatchRoute } from '@test/support/renderApp';

const team = createTeam();

it('check 5: a substitution at 12:00 gives 12 and 8 minutes on Period summary', async () => {
    const match = buildMatch(team).setClock('12:00').substitutePlayers([7], [11]).endPeriod('20:00');

    await renderMatchRoute('summary', team, match);

    expect(screen.getByTestId('minutes-7')).toHaveTextContent('12');
    expect(screen.getByTestId('minutes-11')).toHaveTextContent('8');
});

it('check 6: 2 goals, 3 shots on target and 5 off target give 10 shots, 50% accuracy and 20% conversion', async () => {
    const match = buildMatch(team)
        .logActions(2, 'goal', 7)
        .logActions(3, 'shot', 9, { outcome: 'on_target' })
        .logActions(5, 'shot', 10, { outcome: 'off_target' })
        .finishMatch();

    await renderMatchRoute('report', team, match);

    expect(screen.getByTestId('kpi-shots')).toHaveTextContent('10');
    expect(screen.getByTestId('kpi-shotAccuracy')).toHaveTextContent('50%');
    expect(screen.getByTestId('kpi-conversion')).toHaveTextContent('20%');
});

it('check 7: accuracy and conversion show a dash with no shots', async () => {
    await renderMatchRoute('report', team, buildMatch(team).finishMatch());

    expect(screen.getByTestId('kpi-shotAccuracy')).toHaveTextContent('—');
    expect(screen.getByTestId('kpi-conversion')).toHaveTextContent('—');
});

it('check 8: 4 recoveries with no spot shade no cell and read "4 without location"', async () => {
    const match = buildMatch(team)
        .logActions(4, 'recovery', 4)
        .logAction('loss', 7)
        .logAction('loss', 7, { x: 0.5, y: 0.5 })
        .finishMatch();
    await renderMatchRoute('report', team, match);

    await pressControl('tab', 'Heatmap');
    await pressButton(/Action type/);
    await pressControl('radio', 'Recovery');

    expect(screen.queryAllByTestId('heatmap-cell')).toHaveLength(0);
    expect(screen.getByText('4 without location')).toBeOnTheScreen();
});
