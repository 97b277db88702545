import { expect } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testSite/testLogins';
import { test } from './support/previewTest';

test('a password saved in one Space signs in there and is not offered in another', async ({ app, page }) => {
    await app.openTestSite();
    await app.webPage.submitLogin(TEST_LOGINS[0]);
    await app.webPage.expectText('Signed in as alice');
    await app.pressControl('Save');
    await expect(page.getByText('Password saved in Personal')).toBeVisible();

    await app.webPage.clickElement('Sign out');
    await app.webPage.clickElement('Username');
    await app.pressControl('Fill alice');
    await expect.poll(() => app.webPage.runScript('document.querySelector("[type=password]").value')).not.toBe('');
    await app.webPage.clickElement('Sign in');
    await app.webPage.expectText('Signed in as alice');

    await app.createSpace('Work');
    await app.openTestSite();
    await app.webPage.clickElement('Username');
    await expect(page.getByText('No logins for this site in Work')).toBeVisible();
});
