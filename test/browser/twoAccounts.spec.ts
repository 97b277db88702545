import { expect } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testSite/testLogins';
import { test } from './support/previewTest';

const [aliceLogin, bobLogin] = TEST_LOGINS;

test('a new user keeps two accounts on one site, each in its own Space, across a kill', async ({ app }) => {
    await test.step('sign in to Personal', async () => {
        await app.openTestSite();
        await app.webPage.submitLogin(aliceLogin);
        await app.webPage.expectText('Signed in as alice');
    });

    await test.step('a new Space opens on its new-tab page', async () => {
        await app.createSpace('Work');
        await expect(app.getControl('Spaces, now in Work')).toBeVisible();
        await expect(app.webPage.view).toBeHidden();
    });

    await test.step('the site is signed out there, and takes the other account', async () => {
        await app.openTestSite();
        await app.webPage.expectText('Test logins');
        await app.webPage.submitLogin(bobLogin);
        await app.webPage.expectText('Signed in as bob');
    });

    await test.step('the next launch returns to that Space, still signed in', async () => {
        await app.restartApp('SIGKILL');
        await expect(app.getControl('Spaces, now in Work')).toBeVisible();
        await app.webPage.expectText('Signed in as bob');
    });

    await test.step('Personal still has the first account', async () => {
        await app.switchToSpace('Personal');
        await app.webPage.expectText('Signed in as alice');
    });
});
