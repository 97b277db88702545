import { test as baseTest } from '@playwright/test';
import { AppDriver } from './appDriver';
import { PreviewProcess } from './previewProcess';

interface PreviewFixtures {
    /** Overrides the preview's environment variables, through `test.use`. */
    previewEnvironment: Record<string, string>;
    /** A running preview with no data. */
    preview: PreviewProcess;
    /** The app on its first launch. */
    app: AppDriver;
}

export const test = baseTest.extend<PreviewFixtures>({
    previewEnvironment: [{}, { option: true }],
    preview: async ({ previewEnvironment }, runTest) => {
        const preview = new PreviewProcess(previewEnvironment);
        await preview.start();
        await runTest(preview);
        await preview.dispose();
    },
    app: async ({ preview, page }, runTest) => {
        const app = new AppDriver(page, preview);
        await app.launchApp();
        await runTest(app);
    },
});
