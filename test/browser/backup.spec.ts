import { expect } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testSite/testLogins';
import { AppDriver } from './support/appDriver';
import { PreviewProcess } from './support/previewProcess';
import { test as previewTest } from './support/previewTest';

const PASSPHRASE = 'crème brûlée on the reef';

const test = previewTest.extend<{ secondPreview: PreviewProcess }>({
    secondPreview: async ({ previewEnvironment }, runTest) => {
        const preview = new PreviewProcess(previewEnvironment);
        await preview.start();
        await runTest(preview);
        await preview.dispose();
    },
});

/** Resolves the path of the saved file. */
async function saveBackup(app: AppDriver) {
    await app.pressControl('Open sidebar');
    await app.pressControl('Settings');
    await app.pressControl('Back Up');
    await app.fillField('Passphrase', PASSPHRASE);
    await app.fillField('Repeat passphrase', PASSPHRASE);
    const download = app.page.waitForEvent('download');
    await app.pressControl('Back Up 1 Space');
    return (await download).path();
}

async function restoreBackup(app: AppDriver, filePath: string) {
    await app.pressControl('Restore from Backup');
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.pressControl('Choose Backup File');
    await (await fileChooser).setFiles(filePath);
    await app.fillField('Passphrase', PASSPHRASE);
    await app.pressControl('Continue');
    await app.pressControl('Restore 1 Space');
    await app.pressControl('Done');
}

test('a password that is backed up in one preview signs in from another', async ({ app, page, secondPreview }) => {
    await app.openTestSite();
    await app.webPage.submitLogin(TEST_LOGINS[0]);
    await app.pressControl('Save');
    await expect(page.getByText('Password saved in Personal')).toBeVisible();
    const filePath = await saveBackup(app);

    const newApp = new AppDriver(page, secondPreview);
    await newApp.launchApp();
    await restoreBackup(newApp, filePath);

    await newApp.fillField('Address bar', app.preview.testSiteUrl);
    await page.keyboard.press('Enter');
    await newApp.webPage.clickElement('Username');
    await newApp.pressControl('Fill alice');
    await expect.poll(() => newApp.webPage.runScript('document.querySelector("[type=password]").value')).not.toBe('');
    await newApp.webPage.clickElement('Sign in');
    await newApp.webPage.expectText('Signed in as alice');
});
