import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

export const fixtureBackup = readFileSync(path.join(__dirname, '../../test/fixtures/backup-v1.zip'));

/** Presses Import and answers the file picker with bytes, under a name with no extension. */
export async function pickBackup(page: Page, bytes: Uint8Array) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByTestId('import-backup').click()]);
    await fileChooser.setFiles({ name: 'cópia (1)', mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}
