import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTeam } from '@test/support/factories';
import { advanceTime, pressButton, pressButtons, pressTestId } from '@test/support/interactions';
import { listFeedRows, renderLiveMatch } from '@test/support/liveScreen';
import { buildMatch } from '@test/support/matchBuilder';
import { renderApp } from '@test/support/renderApp';

const squad = createTeam();

function renderMatchAt(time) {
    return renderLiveMatch({ squad, document: buildMatch(squad).setClock('12:00').logAction('loss', 4).setClock(time).document });
}

describe('the clock', () => {
    it('keeps running after a double tap on its button', async () => {
        await renderLiveMatch();

        await pressTestId('toggle-clock');
        await pressTestId('toggle-clock');
        await advanceTime(3000);

        expect(screen.getByTestId('clock')).toHaveTextContent('0:03');
    });

    it('shows a banner at the period length and runs on', async () => {
        await renderMatchAt('19:58');

        await pressButton('Start the clock');
        await advanceTime(5000);

        expect(screen.getByRole('alert')).toHaveTextContent(/^20:00 played/);
        expect(screen.getByTestId('clock')).toHaveTextContent('20:03');
    });

    it('is set with the steppers', async () => {
        await renderMatchAt('13:00');

        await pressButtons(/13:00/, '+1 min', '−10 s', '+1 s', 'Save');

        expect(screen.getByTestId('clock')).toHaveTextContent('13:51');
    });

    it('asks before moving entries back', async () => {
        await renderMatchAt('13:00');

        await pressButtons(/13:00/, '−1 min', '−1 min', 'Save');
        expect(screen.getByText('1 later entry moves back to 11:00.')).toBeOnTheScreen();

        await pressButton('Set it back');
        expect(listFeedRows()).toEqual(['Loss / 11:00 · 4 Davi']);
    });

    it('runs on while the user is on Home, which offers to resume', async () => {
        await renderMatchAt('13:00');

        await pressButtons('Start the clock', 'Back');
        await advanceTime(10_000);
        await pressButton('Resume');

        expect(screen.getByTestId('clock')).toHaveTextContent('13:10');
    });

    it('adds the time missed during a kill on request', async () => {
        const { storage } = await renderMatchAt('13:00');
        await pressButton('Start the clock');
        screen.unmount();
        jest.setSystemTime(Date.now() + 130_000);
        await renderApp({ storage: storage.clone() });

        await pressButton('Add 2:10');

        expect(screen.getByTestId('clock')).toHaveTextContent('15:10');
    });
});

describe('End period', () => {
    it('ends at the time of the tap, however late the confirmation', async () => {
        const { getStoredMatch } = await renderMatchAt('20:10');

        await pressButtons('Start the clock', 'End period');
        await advanceTime(40_000);
        await pressButton('End at 20:10');

        expect(getStoredMatch().match.periods[0].endMs).toBe(1_210_000);
    });

    it('offers to end at the period length', async () => {
        const { getStoredMatch } = await renderMatchAt('23:00');

        await pressButtons('End period', 'End at 20:00');

        expect(getStoredMatch().match.periods[0].endMs).toBe(1_200_000);
    });

    it('ends one period after double taps', async () => {
        const { getStoredMatch } = await renderMatchAt('20:00');

        for (const testId of ['end-period', 'dialog-confirm']) {
            const button = screen.getByTestId(testId);
            await act(async () => [1, 2].forEach(() => fireEvent.press(button, { nativeEvent: {} })));
        }

        expect(getStoredMatch().match).toMatchObject({ status: 'interval', currentPeriod: 1 });
    });

    it('can be revisited after Continue', async () => {
        const { getPathname } = await renderMatchAt('20:00');

        await pressButtons('End period', 'End at 20:00', 'Continue', 'More options', 'Back to the break');

        expect(getPathname()).toMatch(/\/summary$/);
    });
});
