import { expect } from '@playwright/test';

import { openApp, test } from './support/fixtures';
import { sampleData } from './support/sampleScenarios';

const [team] = sampleData.squads;
const seasonUrl = `/squad/${team.squad.id}?tab=season`;

test('a tap on the chart names the nearest match, and its row opens the report', async ({ page }) => {
    const [firstMatch] = team.matches;
    await openApp(page, seasonUrl, sampleData);

    await page.getByTestId('trend-chart').click({ position: { x: 50, y: 20 } });
    await page.getByRole('button', { name: firstMatch.opponent }).click();

    await expect(page).toHaveURL(`/match/${firstMatch.id}/report`);
});
