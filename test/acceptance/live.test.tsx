import { screen } from '@testing-library/react-native';

import { advanceTime, confirmDialog, enterText, pressButton, pressButtons } from '@test/support/interactions';
import { listFeedRows, pressPlayer, renderLiveMatch, tapCourt } from '@test/support/liveScreen';
import { renderApp, restartApp } from '@test/support/renderApp';

async function logAssistedGoal() {
    await pressButton('Start the clock');
    await advanceTime(65_000);
    await pressPlayer(7);
    await pressButton('Goal');
    await tapCourt(0.9, 0.4);
    await pressButton('Assist: 10 Léo');
}

it('check 3: a goal with an assist moves the score and shows both at the clock time', async () => {
    await renderLiveMatch();

    await logAssistedGoal();

    expect(screen.getByTestId('score')).toHaveTextContent('1–0');
    expect(listFeedRows()).toEqual(['Assist / 1:05 · 10 Léo', 'Goal / 1:05 · 7 Bia']);
});

it('check 4: two undos remove the assist and the goal', async () => {
    await renderLiveMatch();
    await logAssistedGoal();

    await pressButtons('Undo', 'Undo');

    expect(screen.getByTestId('score')).toHaveTextContent('0–0');
    expect(listFeedRows()).toEqual([]);
});

it('check 10: a killed match opens paused at its last clock value with its events', async () => {
    const { storage } = await renderLiveMatch();
    await logAssistedGoal();
    await advanceTime(20_000);

    await restartApp(storage);
    await advanceTime(5000);

    expect(screen.getByText('Clock stopped')).toBeOnTheScreen();
    expect(screen.getByTestId('clock')).toHaveTextContent('1:25');
    expect(listFeedRows()).toEqual(['Assist / 1:05 · 10 Léo', 'Goal / 1:05 · 7 Bia']);
});

it('check 11: a squad is created and a match is finished and stored with no network', async () => {
    const requestNetwork = jest.fn(() => {
        throw new TypeError('Network request failed');
    });
    Object.assign(globalThis, { fetch: requestNetwork, XMLHttpRequest: requestNetwork, WebSocket: requestNetwork });
    const { storage } = await renderApp();

    await pressButton('Single athlete');
    await enterText('Athlete’s name', 'Bia');
    await pressButtons('Save', 'New match');
    await enterText('Opponent', 'Vila Nova');
    await pressButtons('Start', 'Goal', 'End period');
    await confirmDialog();
    await pressButtons('Continue', 'End period');
    await confirmDialog();
    await restartApp(storage);
    await pressButtons(/Bia/, /^Vila Nova/);

    expect(screen.getByText('Match report')).toBeOnTheScreen();
    expect(screen.getByTestId('score')).toHaveTextContent('1–0');
    expect(requestNetwork).not.toHaveBeenCalled();
});
