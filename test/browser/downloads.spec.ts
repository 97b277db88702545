import { expect } from '@playwright/test';
import { longPressImage, openDownloads, receiveFile, saveListedFile } from './support/downloads';
import { test } from './support/previewTest';
import { WebPageDriver } from './support/webPageDriver';

test.beforeEach(async ({ app }) => {
    await app.openTestSite('/files');
    await app.webPage.expectText('Slow file');
});

test('a tab that only led to a download closes, and the file arrives', async ({ app }) => {
    await app.webPage.clickElement('Report in a new tab');

    await app.pressControl('Download');

    await app.webPage.expectText('Slow file');
    await openDownloads(app);
    expect(String(await saveListedFile(app, 'report.csv'))).toBe('account\nnobody\n');
});

test('a download can be accepted after its page has moved on', async ({ app }) => {
    await app.webPage.clickElement('Report, then another page');
    await expect(app.getControl('Download')).toBeVisible();
    const coveredPage = new WebPageDriver(app.page.locator('[data-page-id]'));
    await expect(async () => expect(await coveredPage.runScript('location.pathname')).toBe('/article')).toPass();

    await app.pressControl('Download');

    await expect(app.page.getByText('Downloaded report.csv')).toBeVisible();
});

test('Download Link saves nothing for an HTTP error', async ({ app }) => {
    await app.webPage.longPressElement('Missing file');

    await app.pressControl('Download Link');

    await expect(app.page.getByText(/^Couldn't download/)).toBeVisible();
});

test('Share Image hands over the image', async ({ app }) => {
    await longPressImage(app, 'img');

    expect((await receiveFile(app, 'Share Image')).fileName).toBe('island.svg');
});

test('Save File saves an inline file as served', async ({ app, request }) => {
    const response = await request.get(`${app.preview.testSiteUrl}/files/island.svg`);
    await app.webPage.clickElement('Image by itself');

    await app.pressControl('Menu');

    expect((await receiveFile(app, 'Save File')).content).toEqual(await response.body());
});
