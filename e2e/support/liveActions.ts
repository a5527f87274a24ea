import type { Page } from '@playwright/test';

export async function pressTestIds(page: Page, ...testIds: string[]) {
    for (const testId of testIds) {
        await page.getByTestId(testId).filter({ visible: true }).first().click();
    }
}

/** x and y are fractions of the playing area. */
export async function tapCourt(page: Page, x: number, y: number) {
    const court = page.getByTestId('court');
    const { width, height } = await court.boundingBox();
    await court.click({ position: { x: x * width, y: y * height } });
}
