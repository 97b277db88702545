import { defineConfig } from '@playwright/test';

// Playwright is only the test runner here: it starts no browser.
export default defineConfig({
    testDir: 'test/webkit',
    testMatch: '*.spec.ts',
    // The tests share one X display, which has one pointer and one keyboard.
    workers: 1,
    timeout: 120_000,
    expect: { timeout: 30_000 },
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
});
