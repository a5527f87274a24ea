import { addSeason } from '@/domain/season/seasons';
import { updatePlayer } from '@/domain/squad/roster';

import { createContext, createDraft } from '../../test/support/factories';
import { buildMatch } from '../../test/support/matchBuilder';
import { createSeededStorage } from '../../test/support/seededStorage';
import { openApp, openAppWithStorage } from '../support/fixtures';
import { crowdedData, sampleData } from '../support/sampleScenarios';
import { captureScreens } from '../support/screenshots';

const [team, athlete] = sampleData.squads;
const pausedMatch = buildMatch(team, { opponent: 'Atlético Sul', kickoff: '2026-12-19T10:30:00.000Z' })
    .setClock('7:30')
    .logAction('goal_conceded').document;
const draft = createDraft(team, { opponent: 'Os Lobos', kickoff: '2027-01-09T10:30:00.000Z' });
const matchDayData = { ...sampleData, matches: [...sampleData.matches, pausedMatch, draft] };

captureScreens('first launch', async (page, saveScreenshot) => {
    await openApp(page, '/');
    await saveScreenshot('home-empty');
    await page.getByTestId('add-team').click();
    await page.getByTestId('form-save').click();
    await saveScreenshot('squad-form-error');
    await page.getByTestId('squad-name-input').fill('Falcões');
    await page.getByTestId('form-save').click();
    await saveScreenshot('squad-players-empty');
    await page.getByTestId('tab-matches').click();
    await saveScreenshot('squad-matches-empty');
    await page.getByTestId('add-match').click();
    await saveScreenshot('match-form-no-players');
    await openApp(page, '/squad/new?mode=single');
    await saveScreenshot('squad-form-athlete', { isFullHeight: true });
    await openApp(page, '/unknown');
    await saveScreenshot('not-found');
});

captureScreens('squad', async (page, saveScreenshot) => {
    await openApp(page, '/', matchDayData);
    await saveScreenshot('home');
    await page.getByTestId('squad-card').first().click();
    await saveScreenshot('squad-matches');
    await page.getByTestId('tab-players').click();
    await saveScreenshot('squad-players');
    await page.getByTestId('row-menu').first().click();
    await saveScreenshot('squad-player-menu');
    await page.getByTestId('delete-player').click();
    await saveScreenshot('squad-player-delete-refused');
    await openApp(page, `/squad/${team.squad.id}/player/${team.players[2].id}/edit`, sampleData);
    await saveScreenshot('player-form');
});

captureScreens('match setup', async (page, saveScreenshot) => {
    await openApp(page, `/squad/${team.squad.id}/match/new`, sampleData);
    await saveScreenshot('match-form');
    await page.getByTestId('use-last-lineup').click();
    await page.getByTestId('absent-player-3').click();
    await saveScreenshot('match-form-lineup');
    await openApp(page, `/squad/${athlete.squad.id}/match/new`, sampleData);
    await saveScreenshot('match-form-athlete');
});

captureScreens('archived player', async (page, saveScreenshot) => {
    const archivedTeam = updatePlayer(team, team.players[1].id, { archived: true, number: 7 });
    await openApp(page, `/squad/${team.squad.id}?tab=players`, { ...sampleData, squads: [archivedTeam, athlete] });
    await saveScreenshot('squad-players-archived', { isFullHeight: true });
    await openApp(page, `/squad/${team.squad.id}/player/${team.players[1].id}/restore`, { squads: [archivedTeam] });
    await saveScreenshot('player-form-restore');
});

captureScreens('match details', async (page, saveScreenshot) => {
    const squads = [addSeason(team, '2027', createContext()), athlete];
    await openApp(page, `/match/${team.matches[0].id}/edit`, { ...sampleData, squads });
    await saveScreenshot('match-form-move');
});

captureScreens('crowded squad', async (page, saveScreenshot) => {
    await openApp(page, '/', crowdedData);
    await saveScreenshot('home-long-name');
    await page.getByTestId('squad-card').click();
    await page.getByTestId('tab-players').click();
    await saveScreenshot('squad-players-long-names');
});

captureScreens('unreadable data', async (page, saveScreenshot) => {
    const storage = await createSeededStorage(matchDayData);
    storage.values.set(storage.findKey(`squad/${athlete.squad.id}`), '{');
    storage.values.set(storage.findKey(pausedMatch.match.id), '{"schemaVersion":2}');
    await openAppWithStorage(page, '/', [...storage.values]);
    await saveScreenshot('home-unreadable');
    await openAppWithStorage(page, `/match/${pausedMatch.match.id}/edit`, [...storage.values]);
    await saveScreenshot('match-unreadable');
});
