import { screen } from '@testing-library/react-native';

import { createTeam, TEAM_ROSTER } from '@test/support/factories';
import { enterText, pressButton, pressControl, pressRowCommand } from '@test/support/interactions';
import { buildMatch } from '@test/support/matchBuilder';
import { renderApp, renderSquadTab } from '@test/support/renderApp';
import { buildBallBalanceSeason } from '@test/support/seasonBuilder';
import { readStoredSquads } from '@test/support/storedData';

it('check 1: a fresh install shows the empty state with Team and Single athlete', async () => {
    await renderApp();

    expect(screen.getByText('Add your team or athlete')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Team' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Single athlete' })).toBeOnTheScreen();
});

it('check 2: five starters with no goalkeeper leave Start disabled with "Pick one goalkeeper"', async () => {
    const outfieldRoster = TEAM_ROSTER.slice(1, 8);
    await renderSquadTab('matches', createTeam({}, outfieldRoster));
    await pressButton('New match');
    await enterText('Opponent', 'Vila Nova');

    for (const [, name] of outfieldRoster.slice(0, 5)) {
        await pressControl('checkbox', name);
    }

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    expect(screen.getByText('Pick one goalkeeper')).toBeOnTheScreen();
});

it('check 9: ball balance ≥ 3 over 3 matches shows "not enough matches" after 2', async () => {
    const team = createTeam();
    await renderSquadTab('matches', team, buildBallBalanceSeason(team, [4, 5]));
    await pressControl('tab', 'Season');

    await pressButton('Add goal');
    await enterText('Target per match', '3');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Ball balance ≥ 3' })).toHaveTextContent(/not enough matches · 2 of 3/);
});

it('check 12: deleting a player with events is refused, and Archive is offered', async () => {
    const team = createTeam();
    const { storage } = await renderSquadTab('players', team, [buildMatch(team).logAction('goal', 7).finishMatch().document]);

    await pressRowCommand('Bia', 'Delete');

    expect(screen.getByText('Bia cannot be deleted')).toBeOnTheScreen();
    await pressButton('Archive');
    expect(readStoredSquads(storage)[0].players).toContainEqual(expect.objectContaining({ name: 'Bia', archived: true }));
});
