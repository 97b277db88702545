import { expect } from '@playwright/test';
import type { AppDriver } from './support/appDriver';
import { test } from './support/previewTest';

async function openHistory(app: AppDriver) {
    await app.pressControl(/^Spaces, now in/);
    await app.pressControl('Settings for Personal');
    await app.pressControl('History');
}

test('History shows a visited page with the favicon that the page fetched', async ({ app }) => {
    await app.openTestSite('/dialogs');
    await app.webPage.expectText('Dialogs');
    await app.pressControl('Open sidebar');
    await expect(app.page.getByTestId('favicon')).toBeVisible();
    await app.pressControl('Close sidebar');

    await openHistory(app);

    await expect(app.getControl('Dialogs').locator('img')).toHaveJSProperty('naturalWidth', 64);
});
