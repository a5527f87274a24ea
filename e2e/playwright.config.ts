import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
    outputDir: 'output/results',
    timeout: 120_000,
    workers: 2,
    reporter: 'list',
    use: {
        baseURL: `http://localhost:${PREVIEW_PORT}`,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'UTC',
        actionTimeout: 15_000,
        launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
    },
    webServer: {
        command: `npx sirv ../dev/dist --single --dev --quiet --port ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        reuseExistingServer: !process.env.CI,
    },
    projects: [
        { name: 'tests', testMatch: '*.spec.ts' },
        { name: 'screenshots', testMatch: '*.capture.ts', fullyParallel: true },
        { name: 'icons', testMatch: 'icons.render.ts' },
    ],
});
