import type { Page } from '@playwright/test';

import type { AppData } from '@/domain/schemas/appData';
import { updatePlayer } from '@/domain/squad/roster';

import { createSampleData, TEAM_PROFILE } from '../../dev/sample/sampleData';
import { createSeededStorage } from '../../test/support/seededStorage';
import { openApp, openAppWithStorage } from '../support/fixtures';
import { crowdedData, sampleData } from '../support/sampleScenarios';
import { captureScreens } from '../support/screenshots';

const FULL_HEIGHT = { isFullHeight: true };
const [team, athlete] = sampleData.squads;

function createTeamData(matchCount: number) {
    return createSampleData(Date.parse('2026-12-14T12:00:00Z'), [{ ...TEAM_PROFILE, matchCount, actionCount: 80 }]);
}

function openSeasonTab(page: Page, data: AppData, squadDocument = data.squads[0]) {
    return openApp(page, `/squad/${squadDocument.squad.id}?tab=season`, data);
}

async function selectFilter(page: Page, filter: 'subject' | 'metric' | 'basis', value: string | number) {
    await page.getByTestId(`${filter}-filter`).filter({ visible: true }).click();
    await page.getByTestId(`${filter}-${value}`).click();
}

captureScreens('season tab', async (page, saveScreenshot) => {
    await openSeasonTab(page, sampleData);
    await saveScreenshot('season');
    await saveScreenshot('season-full', FULL_HEIGHT);
    await page.getByTestId('metric-filter').click();
    await saveScreenshot('season-metrics');
    await page.getByTestId('metric-shotAccuracy').click();
    await selectFilter(page, 'subject', 7);
    await page.getByTestId('trend-chart').click({ position: { x: 120, y: 60 } });
    await saveScreenshot('season-chart-percent');
    await selectFilter(page, 'metric', 'redCards');
    await saveScreenshot('season-chart-equal');
    await selectFilter(page, 'subject', 1);
    await selectFilter(page, 'metric', 'saves');
    await selectFilter(page, 'basis', 'per40');
    await saveScreenshot('season-chart-gaps');
    await openSeasonTab(page, sampleData, athlete);
    await saveScreenshot('season-athlete');
});

captureScreens('season lengths', async (page, saveScreenshot) => {
    for (const matchCount of [0, 1, 2, 60]) {
        await openSeasonTab(page, createTeamData(matchCount));
        await page.getByTestId('add-improvement-goal').waitFor();
        await saveScreenshot(`season-${matchCount}-matches`);
    }
});

captureScreens('season forms', async (page, saveScreenshot) => {
    await openSeasonTab(page, sampleData);
    await page.getByTestId('add-improvement-goal').click();
    await saveScreenshot('goal-form');
    await page.getByTestId('form-save').click();
    await saveScreenshot('goal-form-error');
    await page.goBack();
    await page.getByTestId('improvement-goal').last().click();
    await saveScreenshot('goal-form-edit');
    await page.goBack();
    await page.getByTestId('season-picker').click();
    await page.getByTestId('add-season').click();
    await saveScreenshot('season-form');
    await page.getByTestId('season-label-input').fill('Torneio de Verão 27');
    await page.getByTestId('form-save').click();
    await page.getByTestId('season-picker').click();
    await saveScreenshot('season-picker');
    await page.getByTestId('edit-season').last().click();
    await saveScreenshot('season-form-edit');
});

captureScreens('comparison', async (page, saveScreenshot) => {
    await openSeasonTab(page, sampleData);
    await page.getByTestId('open-comparison').click();
    await saveScreenshot('comparison-full', FULL_HEIGHT);
    await selectFilter(page, 'subject', 7);
    await selectFilter(page, 'basis', 'per40');
    await saveScreenshot('comparison-player');
    await selectFilter(page, 'subject', 12);
    await page.getByTestId('compared-match').first().click();
    await saveScreenshot('comparison-matches');
    await page.getByRole('radio', { name: 'Vila Nova' }).first().click();
    await saveScreenshot('comparison-did-not-play');
    const data = createTeamData(1);
    await openApp(page, `/squad/${data.squads[0].squad.id}/compare`, data);
    await saveScreenshot('comparison-empty');
});

captureScreens('player page', async (page, saveScreenshot) => {
    await openSeasonTab(page, sampleData);
    await page.getByTestId('playing-time-7').click();
    await saveScreenshot('player-page-full', FULL_HEIGHT);
    const [goalkeeper] = team.players;
    const archivedTeam = updatePlayer(team, goalkeeper.id, { archived: true, note: 'Moved up to the under 15s in December.' });
    await openApp(page, `/squad/${team.squad.id}/player/${goalkeeper.id}`, { ...sampleData, squads: [archivedTeam, athlete] });
    await saveScreenshot('player-page-archived');
    const data = createTeamData(0);
    await openApp(page, `/squad/${data.squads[0].squad.id}/player/${data.squads[0].players[1].id}`, data);
    await saveScreenshot('player-page-empty');
});

captureScreens('crowded season', async (page, saveScreenshot) => {
    await openSeasonTab(page, crowdedData);
    await selectFilter(page, 'subject', 7);
    await saveScreenshot('season-long-names-full', FULL_HEIGHT);
    await page.getByTestId('playing-time-7').click();
    await saveScreenshot('player-page-long-name');
});

captureScreens('unreadable season match', async (page, saveScreenshot) => {
    const storage = await createSeededStorage(sampleData);
    storage.values.set(storage.findKey(team.matches[3].id), '{');
    await openAppWithStorage(page, `/squad/${team.squad.id}?tab=season`, [...storage.values]);
    await saveScreenshot('season-unreadable');
});
