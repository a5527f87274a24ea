import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { openApp, test } from './support/fixtures';
import { finishedScenarios } from './support/reportScenarios';

/** A4 less its margins, in CSS pixels. */
const PRINTABLE_AREA = { width: 697, height: 1026 };

const { team, crowded, fourPeriods } = finishedScenarios;

async function downloadSharedFile(page: Page, testId: string) {
    const downloadEvent = page.waitForEvent('download');
    await page.getByTestId(testId).click();
    const download = await downloadEvent;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Replaces the app with the HTML that a phone would print. */
async function openPdfHtml(page: Page, { url, data }: typeof team) {
    await openApp(page, `${url}/share`, data);
    const { bytes } = await downloadSharedFile(page, 'share-pdf');
    await page.route('/report.html', (route) => route.fulfill({ contentType: 'text/html', body: bytes }));
    await page.setViewportSize(PRINTABLE_AREA);
    await page.goto('/report.html');
}

test('shares the match image as a dated PNG of a fixed width', async ({ page }, testInfo) => {
    await openApp(page, `${team.url}/report`, team.data);
    await page.getByTestId('share-match').click();

    const { name, bytes } = await downloadSharedFile(page, 'share-image');

    await testInfo.attach(name, { body: bytes, contentType: 'image/png' });
    expect(name).toBe('2026-12-12 Falcões vs Vila Nova.png');
    expect(bytes.readUInt32BE(16)).toBe(972);
});

test('names the image of a feedback card after its player', async ({ page }) => {
    await openApp(page, team.getPlayerUrl(7), team.data);
    await page.getByTestId('share-feedback-card').click();

    const { name } = await downloadSharedFile(page, 'share-image');

    expect(name).toBe('2026-12-12 Bia Santos vs Vila Nova.png');
});

test('keeps a squad name with markup characters as text in the PDF', async ({ page }) => {
    await openPdfHtml(page, crowded);

    await expect(page.getByRole('heading', { level: 1 })).toContainText('São João A/B & <C>');
});

test('gives a custom action type a column in the PDF', async ({ page }) => {
    await openPdfHtml(page, fourPeriods);

    await expect(page.locator('thead').getByText('<b>Press</b> & "win"')).toBeVisible();
});

for (const locale of ['en-GB', 'pt-BR']) {
    test.describe(locale, () => {
        test.use({ locale });
        for (const [name, scenario] of Object.entries(finishedScenarios)) {
            test(`fits every unbroken block of the ${name} PDF on one page`, async ({ page }, { project }) => {
                await openPdfHtml(page, scenario);
                await page.pdf({ path: `${project.testDir}/output/pdf/${name}-${locale}.pdf`, preferCSSPageSize: true });

                const oversizedTexts = await page
                    .locator('body, section, .unbroken, .card, th, td')
                    .evaluateAll(
                        (elements, pageHeight) =>
                            elements
                                .filter(
                                    (element) =>
                                        element.scrollWidth > element.clientWidth + 1 ||
                                        (element !== document.body && element.clientHeight > pageHeight)
                                )
                                .map((element) => element.textContent.trim().slice(0, 40)),
                        PRINTABLE_AREA.height
                    );

                expect(oversizedTexts).toEqual([]);
            });
        }
    });
}
