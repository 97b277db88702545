import { expect } from '@playwright/test';
import { test } from './support/previewTest';

test("Split View's toolbar fits a window that has become narrower", async ({ app, page }) => {
    await app.openTestSite('/links');
    await app.webPage.clickElement('New tab');
    await app.webPage.expectText('How an atoll forms');
    await app.pressControl('Menu');
    await app.pressControl('Add to Split View');
    await app.pressControl('Add Links');
    await expect(app.getControl('Split View')).toBeVisible();

    await page.setViewportSize({ width: 320, height: 568 });

    await expect(page.getByRole('button', { name: 'Menu', exact: true })).toBeInViewport({ ratio: 1 });
});
