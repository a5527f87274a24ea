import path from 'node:path';

import type { Page } from '@playwright/test';

import { test } from './fixtures';

const DEVICES = [
    { name: 'phone-en-light', width: 390, height: 844, locale: 'en-GB', colorScheme: 'light' },
    { name: 'small-pt-dark', width: 360, height: 640, locale: 'pt-BR', colorScheme: 'dark' },
    { name: 'large-ptpt-light', width: 430, height: 932, locale: 'pt-PT', colorScheme: 'light' },
    { name: 'tablet-en-dark', width: 820, height: 1180, locale: 'en-GB', colorScheme: 'dark' },
] as const;

const ANIMATION_DURATION_MS = 350;

type SaveScreenshot = (name: string, options?: { isFullHeight?: boolean }) => Promise<void>;

/** Returns the height by which the tallest scrolling area overflows. */
function measureOverflow(page: Page) {
    return page.evaluate(() => {
        const scrollAreas = [...document.querySelectorAll('div')].filter(
            (element) => getComputedStyle(element).overflowY === 'auto'
        );
        return Math.max(0, ...scrollAreas.map((element) => element.scrollHeight - element.clientHeight));
    });
}

/** Runs scenario on every device. Each screenshot goes to e2e/output/screenshots/<device>/<name>.png. */
export function captureScreens(
    title: string,
    scenario: (page: Page, saveScreenshot: SaveScreenshot) => Promise<void>,
    { isLandscape = false } = {}
) {
    for (const { name: deviceName, width, height, locale, colorScheme } of DEVICES) {
        test.describe(deviceName, () => {
            const viewport = isLandscape ? { width: height, height: width } : { width, height };
            test.use({ viewport, locale, colorScheme, deviceScaleFactor: 2 });
            test(title, async ({ page }, { project }) => {
                await scenario(page, async (name, { isFullHeight = false } = {}) => {
                    await page.waitForTimeout(ANIMATION_DURATION_MS);
                    if (isFullHeight) {
                        await page.setViewportSize({ ...viewport, height: viewport.height + (await measureOverflow(page)) });
                    }
                    await page.screenshot({ path: path.join(project.testDir, 'output/screenshots', deviceName, `${name}.png`) });
                    await page.setViewportSize(viewport);
                });
            });
        });
    }
}
