import { defineConfig } from '@playwright/test';
import browserConfig from './playwright.config';

export default defineConfig({
    ...browserConfig,
    testDir: 'test/realSites',
    // The longest tests launch the app twice, with three data stores each time.
    timeout: 360_000,
});
