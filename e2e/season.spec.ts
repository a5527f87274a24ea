import { expect } from '@playwright/test';

import { listSeriousViolations } from './support/accessibility';
import { openApp, test } from './support/fixtures';
import { sampleData } from './support/sampleScenarios';

const [team] = sampleData.squads;
const squadUrl = `/squad/${team.squad.id}`;
const seasonUrl = `${squadUrl}?tab=season`;

const SCREENS: [name: string, url: string, pressedTestId?: string][] = [
    ['Home', '/'],
    ['the squad form with an error', '/squad/new?mode=single', 'form-save'],
    ['the Players tab', `${squadUrl}?tab=players`],
    ['the Matches tab', `${squadUrl}?tab=matches`],
    ['New match', `${squadUrl}/match/new`, 'use-last-lineup'],
    ['the Season tab', seasonUrl],
    ['the season picker', seasonUrl, 'season-picker'],
    ['the metric sheet', seasonUrl, 'metric-filter'],
    ['the season form', `${squadUrl}/season/new`],
    ['the goal form', `${squadUrl}/goal/${team.improvementGoals[0].id}`],
    ['the comparison', `${squadUrl}/compare`],
    ['the player page', `${squadUrl}/player/${team.players[2].id}`],
];

for (const [name, url, pressedTestId] of SCREENS) {
    test(`${name} has no serious axe violation in either theme`, async ({ page }) => {
        await openApp(page, url, sampleData);
        await page.getByText('Loading…').waitFor({ state: 'hidden' });
        if (pressedTestId) {
            await page.getByTestId(pressedTestId).click();
        }

        for (const colorScheme of ['light', 'dark'] as const) {
            await page.emulateMedia({ colorScheme });
            await expect.poll(() => listSeriousViolations(page), { timeout: 15_000 }).toEqual([]);
        }
    });
}

test('a tap on the chart names the nearest match, and its row opens the report', async ({ page }) => {
    const [firstMatch] = team.matches;
    await openApp(page, seasonUrl, sampleData);

    await page.getByTestId('trend-chart').click({ position: { x: 50, y: 20 } });
    await page.getByRole('button', { name: firstMatch.opponent }).click();

    await expect(page).toHaveURL(`/match/${firstMatch.id}/report`);
});
