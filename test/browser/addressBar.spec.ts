import { expect } from '@playwright/test';
import { test } from './support/previewTest';

test('a click on the address bar selects the address, so typing replaces it', async ({ app, page }) => {
    await app.openTestSite('/dialogs');
    await app.webPage.expectText('Alert');

    await app.pressControl('Address bar');
    await page.keyboard.type(`${app.preview.testSiteUrl}/links\n`);

    await app.webPage.expectText('Same tab');
});

test('a mouse drag across the address bar changes the tab and starts no editing', async ({ app, page }) => {
    await app.openTestSite('/links');
    await app.webPage.longPressElement('Same tab');
    await app.pressControl('Open in New Tab');
    await app.webPage.expectText('How an atoll forms');
    const { x, y, width, height } = (await app.getControl('Address bar').boundingBox())!;

    await page.mouse.move(x + width - 1, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x, y + height / 2, { steps: 4 });
    await page.mouse.up();

    await app.webPage.expectText('Same tab');
    await expect(app.getControl('Address bar')).not.toBeFocused();
});
