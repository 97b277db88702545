import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';

export default defineConfig({
    testDir: 'test/browser',
    testMatch: '*.spec.ts',
    // One test runs Vite, this browser and a Chromium process per data store, which fills two cores.
    workers: 1,
    timeout: 180_000,
    expect: { timeout: 30_000 },
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: {
        actionTimeout: 30_000,
        hasTouch: true,
        launchOptions: { executablePath: findChromium() },
        screenshot: 'only-on-failure',
        viewport: { width: 390, height: 844 },
    },
});
