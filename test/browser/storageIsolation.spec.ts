import type { AppDriver } from './support/appDriver';
import { test } from './support/previewTest';

const MECHANISMS = ['cookie', 'localStorage', 'IndexedDB', 'Cache API', 'HTTP cache'];

/** Reads every mechanism again, and expects each to hold `value`. */
async function expectStoredValue({ webPage }: AppDriver, value: string) {
    await webPage.runScript('valueList.textContent = ""');
    await webPage.clickElement('Read');
    await webPage.expectText(MECHANISMS.map(mechanism => `${mechanism}: ${value}`).join('\n'));
}

async function openStoragePage(app: AppDriver) {
    await app.openTestSite('/storage');
    await app.webPage.expectText('HTTP cache:');
}

async function writeStoredValue(app: AppDriver, value: string) {
    await openStoragePage(app);
    await app.webPage.typeIntoField('Value', value);
    await app.webPage.clickElement('Write');
    await app.webPage.expectText(`HTTP cache: ${value}`);
}

test('a second Space reads nothing that the first Space stored', async ({ app }) => {
    await writeStoredValue(app, 'personal');

    await app.createSpace('Work');
    await openStoragePage(app);

    await expectStoredValue(app, 'empty');
    await app.switchToSpace('Personal');
    await expectStoredValue(app, 'personal');
});

test('a private tab reads nothing that its Space stored', async ({ app }) => {
    await writeStoredValue(app, 'personal');

    await app.switchToSpace('Private Browsing');
    await openStoragePage(app);

    await expectStoredValue(app, 'empty');
    await app.switchToSpace('Personal');
    await expectStoredValue(app, 'personal');
});

test('a Space reads nothing that a private tab stored', async ({ app }) => {
    await app.switchToSpace('Private Browsing');
    await writeStoredValue(app, 'private');

    await app.switchToSpace('Personal');
    await openStoragePage(app);

    await expectStoredValue(app, 'empty');
    await app.switchToSpace('Private Browsing');
    await expectStoredValue(app, 'private');
});

test('a Space reads everything that it stored before a restart', async ({ app }) => {
    await writeStoredValue(app, 'personal');

    await app.restartApp();

    await app.webPage.expectText('HTTP cache:');
    await expectStoredValue(app, 'personal');
});
