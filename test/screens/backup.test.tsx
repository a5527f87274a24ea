import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { router } from 'expo-router';

import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import { createPickedFile } from '@test/support/backups';
import { createTeam } from '@test/support/factories';
import { advanceTime, confirmDialog, pressButton, pressTestId } from '@test/support/interactions';
import { buildMatch } from '@test/support/matchBuilder';
import { renderApp } from '@test/support/renderApp';

const backupBytes = new Uint8Array(readFileSync('test/fixtures/backup-v1.zip'));
const team = createTeam();
const matches = range(5).map(() => buildMatch(team, { kickoff: '2026-11-07T12:00:00.000Z' }).finishMatch().document);

async function renderSettings(settings = DEFAULT_SETTINGS) {
    const app = await renderApp({ settings, squads: [team], matches });
    app.services.pickFile.mockResolvedValue(createPickedFile(backupBytes));
    await pressTestId('open-settings');
    return app;
}

/** Also runs the timers between the chunks of the archive. */
async function pressBackupButton(testId: string) {
    await pressTestId(testId);
    await advanceTime(100);
}

describe('Export', () => {
    it('shares a zip named after the date', async () => {
        const { services } = await renderSettings();
        jest.setSystemTime(new Date(2026, 11, 14, 23, 30));

        await pressBackupButton('export-backup');

        expect(services.shareFile.mock.calls).toMatchObject([[{ baseName: 'quinteto-backup-2026-12-14', type: 'zip' }]]);
    });

    it('shows progress while it reads the matches', async () => {
        const { storage } = await renderSettings();
        jest.spyOn(storage, 'getItem').mockReturnValue(new Promise(() => undefined));

        await pressBackupButton('export-backup');

        expect(screen.getByRole('progressbar', { name: 'Preparing the backup…' })).toBeOnTheScreen();
    });

    it('names an unreadable match and shares the rest only on confirmation', async () => {
        const { services, storage } = await renderSettings();
        storage.values.set(storage.findKey(matches[0].match.id), '{');

        await pressBackupButton('export-backup');
        expect(screen.getByText('vs Vila Nova')).toBeOnTheScreen();
        expect(services.shareFile).not.toHaveBeenCalled();
        await pressButton('Export the rest');

        expect(services.shareFile).toHaveBeenCalledTimes(1);
    });

    it('shows a failure of the share sheet', async () => {
        const { services } = await renderSettings();
        services.shareFile.mockRejectedValue(new Error('No space left'));

        await pressBackupButton('export-backup');

        expect(screen.getByText('Backup could not be exported')).toBeOnTheScreen();
    });
});

describe('Import', () => {
    it('compares the backup with the phone', async () => {
        await renderSettings();

        await pressBackupButton('import-backup');

        expect(screen.getByText('São João 🦅 · Bia')).toBeOnTheScreen();
        expect(screen.getByLabelText('Matches: 5 on this phone, 3 in the backup')).toBeOnTheScreen();
        expect(screen.getByText('This phone has newer matches than the backup.')).toBeOnTheScreen();
    });

    it('writes nothing when the confirmation is cancelled', async () => {
        const { storage } = await renderSettings();
        await pressBackupButton('import-backup');

        await pressTestId('dialog-cancel');

        expect(storage.writtenKeys).toEqual([]);
    });

    it('returns to Home with only the restored squads and no screen behind it', async () => {
        await renderSettings();
        await pressBackupButton('import-backup');

        await confirmDialog();

        expect(screen.getByRole('button', { name: /São João/ })).toBeOnTheScreen();
        expect(screen.queryByText('Falcões')).toBeNull();
        expect(router.canGoBack()).toBe(false);
    });

    it('confirms in the language of the restored settings', async () => {
        await renderSettings({ ...DEFAULT_SETTINGS, language: 'pt' });
        await pressBackupButton('import-backup');

        await confirmDialog();

        expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    });

    it('treats a cancelled picker as no error', async () => {
        const { services } = await renderSettings();
        services.pickFile.mockResolvedValue(null);

        await pressBackupButton('import-backup');

        expect(screen.queryByText('Backup could not be read')).toBeNull();
        expect(screen.getByRole('button', { name: 'Import backup' })).toBeEnabled();
    });

    it.each([
        [/not a Quinteto backup/, createPickedFile(new Uint8Array(8))],
        [/is damaged/, createPickedFile(backupBytes.slice(0, 900))],
        [/too large.*100 MB/, { sizeBytes: 2e9, readBytes: jest.fn() }],
        [/could not be opened/, { sizeBytes: 1, readBytes: () => Promise.reject(new Error('Permission denied')) }],
    ])('shows the cause %s and writes nothing', async (expectedCause, file) => {
        const { services, storage } = await renderSettings();
        services.pickFile.mockResolvedValue(file);

        await pressBackupButton('import-backup');

        expect(screen.getByText('Backup could not be read')).toBeOnTheScreen();
        expect(screen.getByText(expectedCause)).toBeOnTheScreen();
        expect(storage.writtenKeys).toEqual([]);
    });

    it('says that the data is unchanged when storage is full', async () => {
        const { storage } = await renderSettings();
        await pressBackupButton('import-backup');
        storage.remainingWriteCount = 2;

        await confirmDialog();

        expect(screen.getByText(/Your data is unchanged/)).toBeOnTheScreen();
    });
});

describe('Backup reminder', () => {
    it('is absent after four finished matches', async () => {
        await renderApp({ squads: [team], matches: [...matches.slice(1), buildMatch(team).document] });

        expect(screen.queryByText('Time for a backup')).toBeNull();
    });

    it('leads to Settings after five finished matches', async () => {
        const { getPathname } = await renderApp({ squads: [team], matches });

        await pressButton(/Time for a backup/);

        expect(getPathname()).toBe('/settings');
    });

    it('disappears after an export', async () => {
        await renderSettings();

        await pressBackupButton('export-backup');
        await pressButton('Back');

        expect(screen.getByText('Your squads')).toBeOnTheScreen();
        expect(screen.queryByText('Time for a backup')).toBeNull();
    });
});
