import { expect } from '@playwright/test';
import { PASSWORD_CHANGE_LOGIN, SITE_LOGINS } from '../../dev/realSites/realSiteLogins';
import { test } from './support/realSitesTest';
import { DJANGO, GITEA, SiteDriver } from './support/siteDriver';

const [aliceLogin, bobLogin] = SITE_LOGINS;
const mistypedLogin = { ...aliceLogin, password: 'alice-pasword' };

/** Offers queue, so an earlier one would still be waiting once a later sign-in's offer is answered. */
async function expectNoUpdateOffer(app, site) {
    await site.signIn(bobLogin);
    await app.pressControl('Save');
    await app.getControl('Save').waitFor({ state: 'hidden' });
    expect(await app.getControl('Update').count()).toBe(0);
}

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

        await expectNoUpdateOffer(app, site);
    });

    test(`${definition.name}: offers no Update for a rejected password change`, async ({ app, sites }) => {
        const site = new SiteDriver(app, sites, definition);
        await site.signIn(aliceLogin);
        await app.pressControl('Save');

        await site.submitPasswordChange(aliceLogin.password, 'alice-password-2', 'alice-pasword-2');
        await app.webPage.expectText(definition.passwordChange.mismatchText);

        await site.signOut();
        await expectNoUpdateOffer(app, site);
    });
}

test('Gitea: updates a changed password, although the change form is shown again', async ({ app, sites }) => {
    const site = new SiteDriver(app, sites, GITEA);
    await site.signIn(PASSWORD_CHANGE_LOGIN);
    await app.pressControl('Save');

    await site.submitPasswordChange(PASSWORD_CHANGE_LOGIN.password, 'grace-password-2');
    await app.pressControl('Update');

    await site.signOut();
    await site.submitSavedLogin('grace');
    await site.expectAccount('grace');
});

test('Gitea: leaves the hidden decoy of the account deletion form empty', async ({ app, sites }) => {
    const site = new SiteDriver(app, sites, GITEA);
    await site.signIn(aliceLogin);
    await app.pressControl('Save');
    await site.openPasswordChangePage();

    await app.webPage.clickElement('Password');
    await app.pressControl('Fill alice');

    const readValues = () =>
        app.webPage.runScript(
            'JSON.stringify([...document.querySelectorAll("#delete-form [type=password]")].map(input => input.value))',
        );
    await expect.poll(readValues).toBe(JSON.stringify(['', aliceLogin.password]));
});
