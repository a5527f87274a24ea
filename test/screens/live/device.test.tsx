import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import { createTeam } from '@test/support/factories';
import { advanceTime, pressButton, pressButtons } from '@test/support/interactions';
import { listFeedRows, logPlayerAction, renderLiveMatch } from '@test/support/liveScreen';
import { buildMatch } from '@test/support/matchBuilder';
import { restartApp } from '@test/support/renderApp';

describe('the device', () => {
    it('plays distinct haptics for a selection, an action, a goal and Undo', async () => {
        const { services } = await renderLiveMatch();

        await logPlayerAction(7, 'Goal');
        await pressButtons('Save', 'Undo');

        expect(services.playHaptic.mock.calls.flat()).toEqual(['selection', 'goal', 'action', 'undo']);
    });

    it('plays no haptics when they are off', async () => {
        const { services } = await renderLiveMatch({ settings: { ...DEFAULT_SETTINGS, isHapticsEnabled: false } });

        await logPlayerAction(7, 'Goal');

        expect(services.playHaptic).not.toHaveBeenCalled();
    });

    it.each(['setKeepAwake', 'setLandscapeLock'])('calls %s only for as long as the screen shows', async (serviceName) => {
        const { services } = await renderLiveMatch();
        expect(services[serviceName]).toHaveBeenLastCalledWith(true);

        await pressButton('Back');
        expect(services[serviceName]).toHaveBeenLastCalledWith(false);
    });
});

describe('storage that refuses writes', () => {
    it('keeps the event on screen, and stores it on Retry', async () => {
        const { storage } = await renderLiveMatch();
        storage.remainingWriteCount = 0;
        await pressButton('Them goal');
        expect(listFeedRows()).toEqual(['Them goal / 0:00']);

        storage.remainingWriteCount = Infinity;
        await pressButton('Retry');
        await restartApp(storage);

        expect(listFeedRows()).toEqual(['Them goal / 0:00']);
    });

    it('shows "Not saved" until a later change is stored', async () => {
        const squad = createTeam();
        const { storage } = await renderLiveMatch({ squad, document: buildMatch(squad).logAction('loss', 4).document });
        storage.remainingWriteCount = 0;
        await pressButton('Them goal');
        await advanceTime(20_000);
        expect(screen.getByText('Not saved')).toBeOnTheScreen();

        storage.remainingWriteCount = Infinity;
        await pressButton('Set piece');
        expect(screen.queryByText('Not saved')).toBeNull();
    });
});
