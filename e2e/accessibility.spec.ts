import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { AppData } from '@/domain/schemas/appData';

import { openApp, test } from './support/fixtures';
import { pressTestIds } from './support/liveActions';
import { createLiveScenario } from './support/liveScenarios';
import { finishedScenarios, intervalScenarios } from './support/reportScenarios';
import { sampleData } from './support/sampleScenarios';

const [team, athlete] = sampleData.squads;
const squadUrl = `/squad/${team.squad.id}`;
const teamLive = createLiveScenario(team, '5:00');
const athleteLive = createLiveScenario(athlete, '5:00');
const interval = intervalScenarios.team;
const finished = finishedScenarios.team;

const SCREENS: [name: string, url: string, data: Partial<AppData>, ...pressedTestIds: string[]][] = [
    ['the empty Home', '/', {}],
    ['Home', '/', sampleData],
    ['the squad form with an error', '/squad/new?mode=single', {}, 'form-save'],
    ['the Players tab', `${squadUrl}?tab=players`, sampleData],
    ['the Matches tab', `${squadUrl}?tab=matches`, sampleData],
    ['New match', `${squadUrl}/match/new`, sampleData, 'use-last-lineup'],
    ['live logging of a team', teamLive.url, teamLive.data],
    ['live logging of an athlete with a prompt', athleteLive.url, athleteLive.data, 'action-shot'],
    ['the substitution panel', teamLive.url, teamLive.data, 'open-substitution'],
    ['Live stats', teamLive.url, teamLive.data, 'open-live-stats'],
    ['the event editor', teamLive.url, teamLive.data, 'open-match-menu', 'add-missed-event'],
    ['the confirm dialog', teamLive.url, teamLive.data, 'end-period'],
    ['the period summary', `${interval.url}/summary`, interval.data],
    ["the report's Summary tab", `${finished.url}/report`, finished.data],
    ["the report's Players tab", `${finished.url}/report?tab=players`, finished.data],
    ["the report's Heatmap tab", `${finished.url}/report?tab=heatmap`, finished.data],
    ['the player contribution', finished.getPlayerUrl(7), finished.data],
    ['the match image preview', `${finished.url}/share`, finished.data],
    ['the feedback image preview', `${finished.getPlayerUrl(7)}/share`, finished.data],
    ['the Season tab', `${squadUrl}?tab=season`, sampleData],
    ['the season picker', `${squadUrl}?tab=season`, sampleData, 'season-picker'],
    ['the goal form', `${squadUrl}/goal/${team.improvementGoals[0].id}`, sampleData],
    ['the comparison', `${squadUrl}/compare`, sampleData],
    ['the player page', `${squadUrl}/player/${team.players[2].id}`, sampleData],
    ['Settings', '/settings', sampleData],
    ['the custom action list', '/settings/actions', {}],
    ['the custom action form', '/settings/actions/new', {}],
];

/** Returns each serious or critical violation as its rule id and its first element. */
async function listSeriousViolations(page: Page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const [name, url, data, ...pressedTestIds] of SCREENS) {
    test(`${name} has no serious axe violation in either theme`, async ({ page }) => {
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await openApp(page, url, data);
        await expect(page.getByText('Loading…')).toHaveCount(0);
        await pressTestIds(page, ...pressedTestIds);

        for (const colorScheme of ['light', 'dark'] as const) {
            await page.emulateMedia({ colorScheme });
            await expect.poll(() => listSeriousViolations(page), { timeout: 30_000 }).toEqual([]);
        }
    });
}
