import { TEST_LOGINS } from '../../dev/testSite/testLogins';
import { test } from './support/previewTest';

test('pop-up sign-in completes and returns to the opener', async ({ app }) => {
    await app.openTestSite('/popup-sign-in');

    await app.webPage.tapElement('Sign in with a pop-up');
    await app.webPage.expectText('Identity provider');
    await app.webPage.submitLogin(TEST_LOGINS[0]);

    await app.webPage.expectText('Signed in as alice');
});
