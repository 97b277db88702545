import { expect, type Locator } from '@playwright/test';
import { test } from './support/previewTest';

/** Leaves the mouse button pressed. */
async function dragDown(target: Locator, distance: number) {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    await target.page().mouse.down();
    await target.page().mouse.move(x + width / 2, y + height / 2 + distance, { steps: 10 });
}

test('the page menu fits a 320 by 568 window below a status bar', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 548 });
    await app.openTestSite('/article');
    await app.webPage.expectText('How an atoll forms');

    await app.pressControl('Menu');

    await expect(app.getControl('Reader')).toBeVisible();
    await expect(app.getControl('New Private Tab')).toBeInViewport({ ratio: 1 });
});

test('a sheet that is dragged away with unsaved text returns with it', async ({ app, page }) => {
    await app.openTestSite('/article');
    await app.pressControl('Menu');
    await app.pressControl('Save to Folder');
    await app.fillField('Title', 'Reef notes');

    await dragDown(app.getControl('Pinned'), 120);
    await page.mouse.up();
    await app.pressControl('Keep Editing');

    await expect(app.getControl('Title')).toBeInViewport();
    await expect(app.getControl('Title')).toHaveValue('Reef notes');
});
