import { test as base } from '@playwright/test';
import { runTestCleanups } from '../../support/testCleanups';
import { registerTypeScriptLoader, startConnectedApp } from './connectedApp';

/** Provides `app`, the real store with Playwright's page as its one tab. */
export const test = base.extend({
    // A worker fixture gives these tests a process of their own, so the loader affects no other test.
    typeScriptLoader: [
        async ({ browserName: _browserName }, provideFixture) => provideFixture(await registerTypeScriptLoader()),
        { scope: 'worker', auto: true },
    ],
    app: async ({ page }, provideFixture) => {
        await provideFixture(await startConnectedApp(page));
        await runTestCleanups();
    },
});
