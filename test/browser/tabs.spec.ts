import { expect } from '@playwright/test';
import type { AppDriver } from './support/appDriver';
import { test } from './support/previewTest';

async function openLinksPage(app: AppDriver) {
    await app.openTestSite('/links');
    await app.webPage.expectText('Same tab');
}

test('Retry sends a failed form again', async ({ app }) => {
    await openLinksPage(app);
    await app.webPage.clickElement('Form that fails once');

    await app.pressControl('Retry');
    await app.pressControl('Send Again');

    await app.webPage.expectText('Form received');
});

test("a pin's link to another site opens a Today tab", async ({ app }) => {
    await openLinksPage(app);
    await app.pressControl('Menu');
    await app.pressControl('Pin');
    await app.pressControl('Dismiss message');

    await app.webPage.clickElement('Another site');

    await expect(app.page.getByText(/^127\.0\.0\.1/)).toBeVisible();
    await app.pressControl('Open sidebar');
    await app.pressControl('Links');
    await app.webPage.expectText('Same tab');
});

test('multi-select shows the whole name of a nested folder at 320 dp', async ({ app, page }) => {
    const folderNames = ['Projects', 'Research', 'Travel journals'];
    const html = `${folderNames.map(name => `<DL><DT><H3>${name}</H3>`).join('')}<DL><DT><A HREF="https://a.example/">`;
    await page.setViewportSize({ width: 320, height: 640 });
    await app.pressControl('Open sidebar');
    await app.pressControl('Space menu');
    await app.pressControl('Bookmarks');
    const fileChooser = page.waitForEvent('filechooser');
    await app.pressControl('Import into Personal');
    await (await fileChooser).setFiles({ name: 'bookmarks.html', mimeType: 'text/html', buffer: Buffer.from(html) });

    for (const label of ['Import', 'Done', 'Imported Bookmarks', 'Projects', 'Research', 'Space menu', 'Select']) {
        await app.pressControl(label);
    }

    await app.getControl('Reorder Travel journals').waitFor();
    const overflow = await page
        .getByText('Travel journals')
        .evaluate(text => ({ x: text.scrollWidth - text.clientWidth, y: text.scrollHeight - text.clientHeight }));
    expect(overflow).toEqual({ x: 0, y: 0 });
});
