import path from 'node:path';

import { test } from '@playwright/test';

import { BRAND_MARK } from '@/styles/brand';
import { lightColors } from '@/styles/colors';

const IMAGE_SIZE = 1024;

/** Android masks an adaptive icon to the middle 66 of its 108 dp, and a splash icon to a circle. */
const IMAGES = [
    { fileName: 'icon.png', markSize: 660, background: lightColors.header },
    { fileName: 'adaptive-icon.png', markSize: 460, background: 'transparent' },
    { fileName: 'splash-icon.png', markSize: 800, background: 'transparent' },
];

test.use({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });

for (const { fileName, markSize, background } of IMAGES) {
    test(`assets/${fileName}`, async ({ page }, { project }) => {
        const circles = BRAND_MARK.dots.map(
            ({ x, y, color }) => `<circle cx="${x}" cy="${y}" r="${BRAND_MARK.dotRadius}" fill="${color}" />`
        );
        await page.setContent(`
            <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
                <svg width="${markSize}" viewBox="${BRAND_MARK.viewBox}">${circles.join('')}</svg>
            </body>`);
        await page.screenshot({
            path: path.join(project.testDir, '../assets', fileName),
            omitBackground: background === 'transparent',
        });
    });
}
