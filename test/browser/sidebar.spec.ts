import { expect } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testSite/testLogins';
import { ROW_HEIGHT } from '../../src/constants/sidebar';
import type { AppDriver } from './support/appDriver';
import { test } from './support/previewTest';

const LONG_PRESS_DURATION_MS = 800;

async function checkRow(app: AppDriver, label: string) {
    await app.getControl(label).click({ delay: LONG_PRESS_DURATION_MS });
}

/** Drags a row by its handle. A negative `rowCount` drags it up. */
async function dragRow(app: AppDriver, label: string, rowCount: number) {
    const handle = app.getControl(`Reorder ${label}`);
    await handle.hover();
    const { x, y, width, height } = (await handle.boundingBox())!;
    await app.page.mouse.down();
    // The list enlarges a row once its drag has started.
    await expect.poll(async () => (await handle.boundingBox())!.width).toBeGreaterThan(width);
    await app.page.mouse.move(x + width / 2, y + height / 2 + rowCount * ROW_HEIGHT, { steps: 20 });
    await app.page.mouse.up();
}

test("a tab that moves to another Space sends none of the old Space's cookies", async ({ app }) => {
    await app.createSpace('Work');
    await app.openTestSite('/');
    await app.webPage.submitLogin(TEST_LOGINS[0]);
    await app.webPage.expectText('Signed in as alice');

    await app.pressControl('Open sidebar');
    await checkRow(app, 'Signed in as alice');
    await app.pressControl('Move');
    await app.pressControl('Move to Personal');
    await app.pressControl('Switch to Personal');
    await app.pressControl('Signed in as alice');

    // The server renders this page from the request's cookie, so its first response shows what was sent.
    await app.webPage.expectText('Test logins');
    await app.switchToSpace('Work');
    await app.openTestSite('/');
    await app.webPage.expectText('Signed in as alice');
});

test('dragging takes a tab into a folder and out again', async ({ app, page }) => {
    await app.openTestSite('/');
    await app.webPage.expectText('Test logins');
    await app.pressControl('Open sidebar');
    await app.pressControl('Space menu');
    await app.pressControl('New Folder');
    await app.fillField('Folder name', 'Projects');
    await app.pressControl('Create');
    await checkRow(app, 'Sign in');

    await dragRow(app, 'Sign in', -1);
    await expect(page.getByText('Moved to Projects')).toBeVisible();

    await dragRow(app, 'Sign in', -2);
    await expect(page.getByText('Moved to Pinned')).toBeVisible();
});
