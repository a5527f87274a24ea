import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { fixtureBackup, pickBackup } from './support/backupActions';
import { openApp, test } from './support/fixtures';
import { sampleData } from './support/sampleScenarios';

/** Returns the stored squad and match documents, in key order. */
async function readStoredDocuments(page: Page) {
    const entries = await page.evaluate(() => Object.entries(localStorage));
    return entries
        .filter(([key]) => /\/(squad|match)\//.test(key))
        .sort()
        .map(([, value]) => JSON.parse(value));
}

test('an export restores the same data on a fresh install', async ({ page }) => {
    await openApp(page, '/', sampleData);
    const expectedDocuments = await readStoredDocuments(page);
    await page.getByRole('button', { name: 'Time for a backup' }).click();
    const [download] = await Promise.all([page.waitForEvent('download'), page.getByTestId('export-backup').click()]);
    const bytes = await readFile(await download.path());

    await openApp(page, '/');
    await page.getByRole('button', { name: 'Restore a backup' }).click();
    await pickBackup(page, bytes);
    await page.getByTestId('dialog-confirm').click();

    await expect(page.getByRole('button', { name: /Falcões/ })).toBeVisible();
    expect(await readStoredDocuments(page)).toEqual(expectedDocuments);
});

test('a damaged backup changes nothing', async ({ page }) => {
    await openApp(page, '/settings', sampleData);
    const expectedDocuments = await readStoredDocuments(page);

    await pickBackup(page, fixtureBackup.subarray(0, 5000));

    await expect(page.getByText('Backup could not be read')).toBeVisible();
    expect(await readStoredDocuments(page)).toEqual(expectedDocuments);
});
