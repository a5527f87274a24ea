import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import { darkColors } from '@/styles/colors';
import { createCustomActionType } from '@test/support/factories';
import { advanceTime, enterText, pressButton, pressControl, pressElement } from '@test/support/interactions';
import { renderApp, restartApp } from '@test/support/renderApp';
import { createSeededStorage } from '@test/support/seededStorage';
import { loadAppDataAfterKill } from '@test/support/storedData';

function renderCustomActions(labels: string[]) {
    const customActionTypes = labels.map((label) => createCustomActionType(label));
    return renderApp({ url: '/settings/actions', settings: { ...DEFAULT_SETTINGS, customActionTypes } });
}

async function addCustomAction(label: string) {
    await pressButton('Add action');
    await enterText('Name', label);
    await pressButton('Save');
}

async function renderWithUnreadableSettings(url: string) {
    const storage = await createSeededStorage({});
    storage.unreadableKeyPattern = /settings/;
    return renderApp({ url, storage });
}

describe('Settings', () => {
    it('keeps the chosen language after a restart', async () => {
        const { storage } = await renderApp({ url: '/settings' });
        await pressButton(/Language/);
        await pressControl('radio', 'Português');

        await restartApp(storage);

        expect(screen.getByText('Adicione sua equipe ou atleta')).toBeOnTheScreen();
    });

    it.each([
        ['en-GB', 'Last export 3 Oct 2026'],
        ['pt-BR', 'Exportado em 3 out 2026'],
        ['pt-PT', 'Exportada a 3 out 2026'],
    ])('shows the last export date in %s', async (languageTag, expectedText) => {
        const settings = { ...DEFAULT_SETTINGS, lastExportAt: new Date(2026, 9, 3).toISOString() };

        await renderApp({ url: '/settings', settings, languageTags: [languageTag] });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('applies the dark theme at once', async () => {
        await renderApp({ url: '/settings' });

        await pressButton(/Theme/);
        await pressControl('radio', 'Dark');

        expect(screen.getByText('Language')).toHaveStyle({ color: darkColors.text });
    });

    it('plays a haptic only when haptics are turned on', async () => {
        const { services } = await renderApp({ url: '/settings' });

        await pressElement(screen.getByText('Haptics'));
        expect(services.playHaptic).not.toHaveBeenCalled();
        await pressElement(screen.getByText('Haptics'));

        expect(services.playHaptic).toHaveBeenCalledTimes(1);
    });

    it('says that changes are not saved while the stored settings are unreadable', async () => {
        await renderWithUnreadableSettings('/settings');

        expect(screen.getByText(/changes to settings are not saved/)).toBeOnTheScreen();
    });
});

describe('Custom actions', () => {
    it('stores a new effective action with a trimmed name', async () => {
        const { storage } = await renderCustomActions([]);

        await pressButton('Add action');
        await enterText('Name', '  Key pass ');
        fireEvent(screen.getByLabelText('Counts as effective'), 'valueChange', true);
        await advanceTime(0);
        await pressButton('Save');

        expect((await loadAppDataAfterKill(storage)).settings.customActionTypes).toMatchObject([
            { label: 'Key pass', effective: true },
        ]);
    });

    it('keeps the id of a renamed action', async () => {
        const { storage } = await renderCustomActions(['Dribble']);

        await pressButton('Dribble');
        await enterText('Name', 'Take-on');
        await pressButton('Save');

        expect((await loadAppDataAfterKill(storage)).settings.customActionTypes).toMatchObject([
            { id: 'custom_Dribble', label: 'Take-on' },
        ]);
    });

    it.each([
        [' ', 'Fill this in'],
        ['x'.repeat(21), 'Use 20 characters or fewer'],
        ['dribble', 'Another action has this name'],
        ['Goal', 'Another action has this name'],
    ])('refuses the name "%s"', async (label, expectedMessage) => {
        await renderCustomActions(['Dribble']);

        await addCustomAction(label);

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    });

    it('offers no eleventh action', async () => {
        await renderCustomActions(range(9).map(String));

        await addCustomAction('Tenth');

        expect(screen.getByText('10 of 10')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Add action' })).toBeNull();
    });

    it('opens no form while the stored settings are unreadable', async () => {
        const { getPathname } = await renderWithUnreadableSettings('/settings/actions/new');

        expect(getPathname()).toBe('/settings/actions');
        expect(screen.queryByRole('button', { name: 'Add action' })).toBeNull();
    });
});
