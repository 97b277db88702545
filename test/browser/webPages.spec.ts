import { test } from './support/previewTest';

test('a new Space blocks ads and not trackers', async ({ app }) => {
    await app.openTestSite('/blocking');

    await app.webPage.expectText('Ad: blocked\n\nTracker: loaded');
});

test("a picked file reaches the page's file input", async ({ app, page }) => {
    await app.openTestSite('/files');
    await app.webPage.expectText('Upload');
    const fileChooser = page.waitForEvent('filechooser');
    await app.webPage.clickElement('Upload');

    await (await fileChooser).setFiles({ name: 'note.txt', mimeType: 'text/plain', buffer: Buffer.from('Señal') });

    await app.webPage.expectText('note.txt: Señal');
});

test('Back works after a kill', async ({ app }) => {
    await app.openTestSite('/links');
    await app.webPage.clickElement('Blocking');
    await app.pressControl('Open sidebar');
    await app.getControl(/^Blocking/).waitFor();
    await app.restartApp('SIGKILL');

    await app.pressControl('Go back');

    await app.webPage.expectText('Same tab');
});
