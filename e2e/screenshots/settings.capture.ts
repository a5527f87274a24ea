import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';

import { createZip } from '../../test/support/backups';
import { createCustomActionType } from '../../test/support/factories';
import { createSeededStorage } from '../../test/support/seededStorage';
import { fixtureBackup, pickBackup } from '../support/backupActions';
import { openApp, openAppWithStorage } from '../support/fixtures';
import { sampleData } from '../support/sampleScenarios';
import { captureScreens } from '../support/screenshots';

const LABELS = ['Dribble', 'Key pass', 'Corner', 'Block', 'Kick-in', 'Cobertura defensiva', 'Press', 'Bad pass', 'One-two', 'Duel'];
const customActionTypes = LABELS.map((label, index) => createCustomActionType(label, index % 3 !== 2));

captureScreens('settings', async (page, saveScreenshot) => {
    await openApp(page, '/', sampleData);
    await saveScreenshot('settings-reminder');
    await page.getByTestId('backup-reminder').click();
    await saveScreenshot('settings', { isFullHeight: true });
    await Promise.all([page.waitForEvent('download'), page.getByTestId('export-backup').click()]);
    await page.getByTestId('choose-language').click();
    await saveScreenshot('settings-language');
    await page.getByRole('radio').first().click();
    await page.getByTestId('choose-theme').click();
    await saveScreenshot('settings-theme');
});

captureScreens('custom actions', async (page, saveScreenshot) => {
    await openApp(page, '/settings/actions');
    await saveScreenshot('settings-actions-empty');
    await page.getByTestId('add-custom-action').click();
    await page.getByTestId('form-save').click();
    await saveScreenshot('settings-action-form-error');
    await openApp(page, '/settings/actions', {
        settings: { ...DEFAULT_SETTINGS, customActionTypes: customActionTypes.slice(0, 3) },
    });
    await saveScreenshot('settings-actions');
    await openApp(page, '/settings/actions', { settings: { ...DEFAULT_SETTINGS, customActionTypes } });
    await saveScreenshot('settings-actions-full');
    await page.getByTestId('custom-action').first().click();
    await saveScreenshot('settings-action-form');
});

captureScreens('import', async (page, saveScreenshot) => {
    await openApp(page, '/settings');
    await pickBackup(page, await createZip({ 'data.json': '{"schemaVersion":2}' }));
    await saveScreenshot('settings-import-refused');
    await pickBackup(page, fixtureBackup);
    await page.getByTestId('dialog-confirm').waitFor();
    await saveScreenshot('settings-import-fresh-install');
    await openApp(page, '/settings', sampleData);
    await pickBackup(page, fixtureBackup);
    await page.getByTestId('dialog-confirm').waitFor();
    await saveScreenshot('settings-import-replace');
    await page.getByTestId('dialog-confirm').click();
    await saveScreenshot('settings-import-done');
});

captureScreens('backup progress', async (page, saveScreenshot) => {
    /** Stops the archive at its first yield, by dropping every timer that has no delay. */
    async function openStalledSettings() {
        await openApp(page, '/settings', sampleData);
        await page.evaluate(() => {
            const startTimer = window.setTimeout;
            Object.assign(window, {
                setTimeout: (callback, delayMs) => (delayMs === undefined ? 0 : startTimer(callback, delayMs)),
            });
        });
    }

    await openStalledSettings();
    await page.getByTestId('export-backup').click();
    await saveScreenshot('settings-export-progress');
    await openStalledSettings();
    await pickBackup(page, fixtureBackup);
    await saveScreenshot('settings-import-progress');
});

captureScreens('unreadable settings', async (page, saveScreenshot) => {
    const storage = await createSeededStorage(sampleData);
    for (const keySuffix of ['settings', `squad/${sampleData.squads[1].squad.id}`, sampleData.matches[0].match.id]) {
        storage.values.set(storage.findKey(keySuffix), '{');
    }
    await openAppWithStorage(page, '/settings', [...storage.values]);
    await saveScreenshot('settings-unreadable');
    await page.getByTestId('export-backup').click();
    await page.getByTestId('dialog-confirm').waitFor();
    await saveScreenshot('settings-export-incomplete');
});
