import { createSeededStorage } from '../../test/support/seededStorage';
import { openApp, openAppWithStorage } from '../support/fixtures';
import { finishedScenarios, intervalScenarios } from '../support/reportScenarios';
import { captureScreens } from '../support/screenshots';

const { team, crowded, empty } = finishedScenarios;

for (const [name, { url, data }] of Object.entries(intervalScenarios)) {
    captureScreens(`period summary: ${name}`, async (page, saveScreenshot) => {
        await openApp(page, `${url}/summary`, data);
        await saveScreenshot(`interval-${name}`);
        await saveScreenshot(`interval-${name}-full`, { isFullHeight: true });
    });
}

for (const [name, { url, data }] of Object.entries(finishedScenarios)) {
    captureScreens(`match report: ${name}`, async (page, saveScreenshot) => {
        await openApp(page, `${url}/report`, data);
        await saveScreenshot(`report-${name}`);
        for (const tab of ['summary', 'players', 'heatmap']) {
            await page.getByTestId(`tab-${tab}`).click();
            await saveScreenshot(`report-${name}-${tab}`, { isFullHeight: true });
        }
        await page.getByTestId('share-match').click();
        await saveScreenshot(`share-${name}`);
    });
}

captureScreens('report controls', async (page, saveScreenshot) => {
    await openApp(page, `${team.url}/report?tab=players`, team.data);
    await page.getByTestId('basis-rate').click();
    await page.getByTestId('sort-goals').click();
    await saveScreenshot('report-players-sorted');
    await page.getByTestId('tab-heatmap').click();
    await page.getByTestId('view-effective').click();
    await saveScreenshot('report-heatmap-effective', { isFullHeight: true });
    await page.getByTestId('report-menu').click();
    await saveScreenshot('report-menu');
    await page.getByTestId('reopen-match').click();
    await saveScreenshot('report-reopen');
});

const PLAYER_SCREENS = [
    ['outfield', team, 7],
    ['goalkeeper', team, 1],
    ['bench', team, 12],
    ['long-name', crowded, 7],
    ['empty', empty, 7],
    ['interval', intervalScenarios.team, 7],
] as const;

captureScreens('player contribution', async (page, saveScreenshot) => {
    for (const [name, { getPlayerUrl, data }, shirtNumber] of PLAYER_SCREENS) {
        await openApp(page, getPlayerUrl(shirtNumber), data);
        await saveScreenshot(`contribution-${name}`);
        await saveScreenshot(`contribution-${name}-full`, { isFullHeight: true });
    }
    const storage = await createSeededStorage(team.data);
    storage.values.set(storage.findKey(team.data.matches[0].match.id), '{');
    await openAppWithStorage(page, team.getPlayerUrl(7), [...storage.values]);
    await saveScreenshot('contribution-unreadable-match');
});

captureScreens('feedback image', async (page, saveScreenshot) => {
    for (const [name, { getPlayerUrl, data }] of Object.entries({ team, crowded, empty })) {
        await openApp(page, `${getPlayerUrl(7)}/share`, data);
        await saveScreenshot(`share-card-${name}`);
    }
    await page.evaluate(() => {
        HTMLCanvasElement.prototype.toDataURL = () => {
            throw new Error('Capture failed');
        };
    });
    await page.getByTestId('share-image').click();
    await page.getByRole('alert').waitFor();
    await saveScreenshot('share-card-failure');
});
