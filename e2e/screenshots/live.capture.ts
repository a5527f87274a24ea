import { startClock } from '@/domain/match/clock';
import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';

import { createCustomActionType, createTeam } from '../../test/support/factories';
import { buildMatch } from '../../test/support/matchBuilder';
import { openApp } from '../support/fixtures';
import { pressTestIds, tapCourt } from '../support/liveActions';
import { createLiveScenario } from '../support/liveScenarios';
import { crowdedData, sampleData } from '../support/sampleScenarios';
import { captureScreens } from '../support/screenshots';

const [team, athlete] = sampleData.squads;
const LANDSCAPE = { isLandscape: true };
const CUSTOM_LABELS = [
    'Key pass',
    'Dribble',
    'Block',
    'Passe em profundidad',
    'Corner',
    'Kick-in',
    'Press',
    'Tackle',
    'Screen',
    'Cover',
];

async function captureTeamMatch(page, saveScreenshot) {
    const { url, data } = createLiveScenario(team, '12:41');
    await openApp(page, url, data);
    await saveScreenshot('stopped');
    await pressTestIds(page, 'toggle-clock');
    await saveScreenshot('ready');
    await pressTestIds(page, 'action-loss');
    await saveScreenshot('player-required');
    const stripTiles = page.getByTestId(/^player-/);
    await stripTiles.nth(2).click();
    await pressTestIds(page, 'action-shot');
    await saveScreenshot('shot');
    await tapCourt(page, 0.85, 0.4);
    await pressTestIds(page, 'outcome-goal');
    await saveScreenshot('assister');
    await page
        .getByTestId(/^assister-/)
        .last()
        .click();
    await saveScreenshot('attack-type');
    await pressTestIds(page, 'attack-type-counter_attack');
    await page.getByTestId('feed-entry').nth(1).click();
    await saveScreenshot('editor');
    await pressTestIds(page, 'edit-time');
    await saveScreenshot('editor-time');
    await pressTestIds(page, 'collapse-field', 'close-panel', 'open-substitution');
    for (const index of [1, 2, 5]) {
        await page
            .getByTestId(/^substitution-player-/)
            .nth(index)
            .click();
    }
    await saveScreenshot('substitution');
    await pressTestIds(page, 'close-panel', 'open-live-stats');
    await saveScreenshot('stats');
    await pressTestIds(page, 'clock');
    await saveScreenshot('clock');
    await pressTestIds(page, 'open-match-menu');
    await saveScreenshot('menu');
    await pressTestIds(page, 'add-missed-substitution');
    await saveScreenshot('missed-substitution');
    await pressTestIds(page, 'open-match-menu', 'add-missed-event', 'form-save');
    await saveScreenshot('missed-event');
    await pressTestIds(page, 'close-panel', 'action-more');
    await saveScreenshot('more');
    await pressTestIds(page, 'action-red_card');
    await saveScreenshot('card');
    await page
        .getByTestId(/^card-player-/)
        .nth(3)
        .click();
    await stripTiles.nth(1).click();
    await pressTestIds(page, 'action-recovery');
    await saveScreenshot('short-handed');
    await pressTestIds(page, 'end-period');
    await saveScreenshot('end-period');
}

captureScreens('live team', (page, saveScreenshot) => captureTeamMatch(page, (name) => saveScreenshot(`live-${name}`)), LANDSCAPE);

captureScreens('live portrait', (page, saveScreenshot) =>
    captureTeamMatch(page, (name) => saveScreenshot(`live-portrait-${name}`))
);

captureScreens(
    'live athlete',
    async (page, saveScreenshot) => {
        const { url, data } = createLiveScenario(athlete, '10:00', 90);
        await openApp(page, url, data);
        await pressTestIds(page, 'toggle-clock');
        await saveScreenshot('live-athlete');
        await pressTestIds(page, 'toggle-on-court', 'action-team_goal', 'undo');
        await saveScreenshot('live-athlete-undo');
        await pressTestIds(page, 'open-live-stats');
        await saveScreenshot('live-athlete-stats');
    },
    LANDSCAPE
);

captureScreens(
    'live clock states',
    async (page, saveScreenshot) => {
        const kickoff = createLiveScenario(team, '0:00');
        await openApp(page, kickoff.url, kickoff.data);
        await saveScreenshot('live-kickoff');
        await pressTestIds(page, 'toggle-clock', 'player-7');
        await saveScreenshot('live-first-match');
        await page.evaluate(() => {
            Storage.prototype.setItem = () => {
                throw new Error('Quota exceeded');
            };
        });
        await pressTestIds(page, 'action-recovery', 'skip-location');
        await saveScreenshot('live-not-saved');
        const { data } = createLiveScenario(team, '8:00');
        const [document] = data.matches;
        await openApp(page, '/', { ...data, matches: [{ ...document, match: startClock(document.match, Date.now() - 130_000) }] });
        await saveScreenshot('live-after-kill');
    },
    LANDSCAPE
);

captureScreens(
    'live crowded',
    async (page, saveScreenshot) => {
        const { url, data } = createLiveScenario(crowdedData.squads[0], '20:30', 600);
        const settings = { ...DEFAULT_SETTINGS, customActionTypes: CUSTOM_LABELS.map((label) => createCustomActionType(label)) };
        await openApp(page, url, { ...data, settings });
        await pressTestIds(page, 'toggle-clock');
        await saveScreenshot('live-crowded');
        await pressTestIds(page, 'action-more');
        await saveScreenshot('live-crowded-more');
        await pressTestIds(page, 'action-more', 'open-substitution');
        await saveScreenshot('live-crowded-substitution');
        await pressTestIds(page, 'close-panel', 'open-live-stats');
        await saveScreenshot('live-crowded-stats');
    },
    LANDSCAPE
);

captureScreens(
    'live corrections',
    async (page, saveScreenshot) => {
        const squad = createTeam({ periodCount: 4 });
        const builder = buildMatch(squad, { absentNumbers: [6, 11] })
            .endPeriod('30:11')
            .startNextPeriod()
            .endPeriod()
            .startNextPeriod();
        const { document } = builder
            .endPeriod()
            .startNextPeriod()
            .setClock('3:00')
            .logAction('red_card', 1)
            .substitutePlayers([4], [5]);
        await openApp(page, `/match/${document.match.id}/live`, { squads: [squad], matches: [document] });
        await saveScreenshot('live-no-goalkeeper');
        await pressTestIds(page, 'feed-entry');
        await saveScreenshot('live-substitution-editor');
        await pressTestIds(page, 'delete-entry');
        await saveScreenshot('live-delete-entry');
        await pressTestIds(page, 'dialog-cancel', 'open-match-menu');
        await saveScreenshot('live-menu-four-periods');
        await pressTestIds(page, 'edit-period-end');
        await saveScreenshot('live-period-end');
        await pressTestIds(page, 'open-match-menu', 'add-late-player');
        await saveScreenshot('live-late-arrival');
    },
    LANDSCAPE
);

captureScreens(
    'live system bars',
    async (page, saveScreenshot) => {
        const hasCutout = page.viewportSize().width > 800;
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', {
            insets: { bottom: 24, left: hasCutout ? 59 : 0, right: hasCutout ? 59 : 0 },
        });
        const { url, data } = createLiveScenario(team, '2:00');
        await openApp(page, url, data);
        await pressTestIds(page, 'toggle-clock', 'player-7', 'action-shot');
        await saveScreenshot('live-system-bars');
        await pressTestIds(page, 'skip-location', 'outcome-goal', 'skip-assist', 'feed-entry');
        await saveScreenshot('live-system-bars-editor');
    },
    LANDSCAPE
);
