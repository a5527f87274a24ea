import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { openApp, test } from './support/fixtures';
import { finishedScenarios, intervalScenarios } from './support/reportScenarios';

const { team, athlete } = finishedScenarios;
const interval = intervalScenarios.team;

const SCREENS = [
    ['Period summary', `${interval.url}/summary`, interval.data],
    ['contribution at the interval', interval.getPlayerUrl(1), interval.data],
    ['Summary tab', `${team.url}/report`, team.data],
    ['Players tab', `${team.url}/report?tab=players`, team.data],
    ['Athlete tab', `${athlete.url}/report?tab=players`, athlete.data],
    ['Heatmap tab', `${team.url}/report?tab=heatmap`, team.data],
    ['contribution at full time', team.getPlayerUrl(7), team.data],
    ['match image preview', `${team.url}/share`, team.data],
    ['feedback image preview', `${team.getPlayerUrl(7)}/share`, team.data],
] as const;

for (const colorScheme of ['light', 'dark'] as const) {
    for (const [name, url, data] of SCREENS) {
        test(`the ${name} has no serious axe violation in the ${colorScheme} theme`, async ({ page }) => {
            await page.emulateMedia({ colorScheme });
            await openApp(page, url, data);
            await expect(page.getByText('Loading…')).toHaveCount(0);

            const { violations } = await new AxeBuilder({ page }).analyze();

            const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
            expect(seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
        });
    }
}
