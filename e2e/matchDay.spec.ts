import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { pressTestIds, tapCourt } from './support/liveActions';
import { TEAM_ROSTER } from '../test/support/factories';

function getVisible(page: Page, testId: string) {
    return page.getByTestId(testId).filter({ visible: true });
}

async function addClockMinutes(page: Page, minutes: number) {
    await pressTestIds(page, 'clock');
    await page.getByRole('button', { name: '+1 min' }).click({ clickCount: minutes });
    await pressTestIds(page, 'form-save');
}

/** Returns the names of the live controls that are under 44 points, off the screen or covered. */
function listUnreachableControls(page: Page) {
    return page.locator('[role=button], [role=radio], [role=switch]').evaluateAll((controls) =>
        controls
            .filter((control) => control.checkVisibility() && control.dataset.testid !== 'feed-entry')
            .filter((control) => {
                const { left, top, right, bottom, width, height } = control.getBoundingClientRect();
                const isOnScreen = left >= 0 && top >= 0 && right <= innerWidth && bottom <= innerHeight;
                const isOnTop = control.contains(document.elementFromPoint(left + width / 2, top + height / 2));
                return !isOnScreen || !isOnTop || Math.min(width, height) < 44;
            })
            .map((control) => control.ariaLabel ?? control.textContent)
    );
}

for (const { locale, viewport } of [
    { locale: 'en-GB', viewport: { width: 844, height: 390 } },
    { locale: 'pt-BR', viewport: { width: 640, height: 360 } },
]) {
    test.describe(`${locale} at ${viewport.width} × ${viewport.height}`, () => {
        test.use({ locale, viewport: { width: viewport.height, height: viewport.width } });

        test('a coach plays a two-period match from an empty install to the report', async ({ page }) => {
            await page.goto('/');
            await pressTestIds(page, 'add-team');
            await getVisible(page, 'squad-name-input').fill('Falcões');
            await pressTestIds(page, 'form-save');
            for (const [number, name, position] of TEAM_ROSTER.slice(0, 6)) {
                await pressTestIds(page, 'add-player');
                await getVisible(page, 'player-name-input').fill(name);
                await getVisible(page, 'player-number-input').fill(String(number));
                await pressTestIds(page, `position-${position}`, 'form-save');
            }
            await pressTestIds(page, 'tab-matches', 'add-match');
            await getVisible(page, 'opponent-input').fill('Vila Nova');
            await pressTestIds(page, ...[1, 4, 7, 10, 9].map((number) => `lineup-player-${number}`), 'start-match');
            await page.setViewportSize(viewport);

            await pressTestIds(page, 'toggle-clock', 'player-7', 'action-goal');
            expect(await listUnreachableControls(page)).toEqual([]);
            await tapCourt(page, 0.9, 0.4);
            await pressTestIds(page, 'assister-10');
            await addClockMinutes(page, 12);
            await pressTestIds(page, 'open-substitution', 'substitution-player-4', 'substitution-player-5');
            await pressTestIds(page, 'end-period', 'dialog-alternative');
            await expect(getVisible(page, 'minutes-5')).toContainText('8');

            await pressTestIds(page, 'continue-match', 'player-5', 'action-shot', 'outcome-off_target', 'skip-location');
            await pressTestIds(page, 'action-goal_conceded', 'action-save');
            await page.reload();
            await pressTestIds(page, 'end-period', 'dialog-alternative');

            await expect(getVisible(page, 'kpi-conversion')).toHaveText('50%');
            await expect(getVisible(page, 'kpi-saves')).toHaveText('1');
            await expect(getVisible(page, 'score')).toHaveText('1–1');
        });

        test('a parent plays a two-period match from an empty install to the report', async ({ page }) => {
            await page.goto('/');
            await pressTestIds(page, 'add-athlete');
            await getVisible(page, 'squad-name-input').fill('Bia');
            await pressTestIds(page, 'form-save', 'add-match');
            await getVisible(page, 'opponent-input').fill('Vila Nova');
            await pressTestIds(page, 'start-match');
            await page.setViewportSize(viewport);

            await pressTestIds(page, 'action-goal');
            expect(await listUnreachableControls(page)).toEqual([]);
            await tapCourt(page, 0.85, 0.5);
            await getVisible(page, 'action-recovery').dblclick();
            const undoBox = await getVisible(page, 'undo').boundingBox();
            await pressTestIds(page, 'open-live-stats');
            // The button that closes the panel lies over Undo.
            await page.mouse.dblclick(undoBox.x + undoBox.width - 40, undoBox.y + 30);
            await pressTestIds(page, 'end-period', 'dialog-alternative', 'continue-match', 'action-assist', 'action-team_goal');
            await pressTestIds(page, 'toggle-on-court', 'end-period', 'dialog-alternative');

            await expect(getVisible(page, 'kpi-recoveries')).toHaveText('1');
            await expect(getVisible(page, 'score')).toHaveText('2–0');
        });
    });
}
