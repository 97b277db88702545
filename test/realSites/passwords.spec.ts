import { expect } from '@playwright/test';
import { PASSWORD_CHANGE_LOGIN, SITE_LOGINS } from '../../dev/realSites/realSiteLogins';
import { test } from './support/realSitesTest';
import { DJANGO, GITEA, SiteDriver } from './support/siteDriver';

const [aliceLogin, bobLogin] = SITE_LOGINS;
const mistypedLogin = { ...aliceLogin, password: 'alice-pasword' };

for (const definition of [GITEA, DJANGO]) {
    test(`${definition.name}: saves the accepted password, not an earlier mistyped one`, async ({ app, sites }) => {
        const site = new SiteDriver(app, sites, definition);
        await site.submitRejectedLogin(mistypedLogin);

        await site.signIn(aliceLogin);
        await app.pressControl('Save');

        await site.signOut();
        await site.submitSavedLogin('alice');
        await site.expectAccount('alice');
    });

    test(`${definition.name}: offers no Update for a mistyped password`, async ({ app, sites }) => {
        const site = new SiteDriver(app, sites, definition);
        await site.signIn(aliceLogin);
        await app.pressControl('Save');
        await site.signOut();

        await site.submitRejectedLogin(mistypedLogin);

        // Offers queue, so one for the mistyped password would appear once this later one is answered.
        await site.signIn(bobLogin);
        await app.pressControl('Save');
        await app.getControl('Save').waitFor({ state: 'hidden' });
        expect(await app.getControl('Update').count()).toBe(0);
    });
}

test('Gitea: updates a changed password, although the change form is shown again', async ({ app, sites }) => {
    const site = new SiteDriver(app, sites, GITEA);
    await site.signIn(PASSWORD_CHANGE_LOGIN);
    await app.pressControl('Save');
    await app.fillField('Address bar', `${sites.giteaUrl}/user/settings/account`);
    await app.page.keyboard.press('Enter');

    await app.webPage.typeIntoField('Current Password', PASSWORD_CHANGE_LOGIN.password);
    await app.webPage.typeIntoField('New Password', 'grace-password-2');
    await app.webPage.typeIntoField('Confirm New Password', 'grace-password-2');
    await app.webPage.clickElement('Update Password');
    await app.pressControl('Update');

    await site.signOut();
    await site.submitSavedLogin('grace');
    await site.expectAccount('grace');
});
