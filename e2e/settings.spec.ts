import { expect } from '@playwright/test';

import { openApp, test } from './support/fixtures';

test('a click on the haptics switch toggles it once', async ({ page }) => {
    await openApp(page, '/settings');

    await page.getByRole('switch', { name: 'Haptics' }).click();

    await expect(page.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
});
