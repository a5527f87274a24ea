import { test as baseTest, expect, type Page } from '@playwright/test';

import type { AppData } from '@/domain/schemas/appData';

import { createSeededStorage } from '../../test/support/seededStorage';

/** Fails on any console error and on any request that leaves the preview server. */
export const test = baseTest.extend({
    page: async ({ page, baseURL }, runTest) => {
        const problems: string[] = [];
        page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
        page.on('console', (message) => message.type() === 'error' && problems.push(`Console error: ${message.text()}`));
        await page.route(
            (url) => url.origin !== baseURL,
            (route) => {
                problems.push(`Outside request: ${route.request().url()}`);
                return route.abort();
            }
        );
        await runTest(page);
        expect(problems).toEqual([]);
    },
});

/** Replaces the browser's storage with entries and opens url. */
export async function openAppWithStorage(page: Page, url: string, entries: [string, string][]) {
    await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
    await page.goto('/blank');
    await page.evaluate((storedEntries) => {
        localStorage.clear();
        storedEntries.forEach(([key, value]) => localStorage.setItem(key, value));
    }, entries);
    await page.goto(url);
    await page.getByRole('button').first().waitFor();
}

export async function openApp(page: Page, url: string, data: Partial<AppData> = {}) {
    await openAppWithStorage(page, url, [...(await createSeededStorage(data)).values]);
}
