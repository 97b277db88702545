import { SITE_LOGINS } from '../../dev/realSites/realSiteLogins';
import { test } from './support/realSitesTest';
import { DJANGO, GITEA, SiteDriver } from './support/siteDriver';

const [aliceLogin] = SITE_LOGINS;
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

    test(`${definition.name}: keeps the saved password after a mistyped one`, async ({ app, sites }) => {
        const site = new SiteDriver(app, sites, definition);
        await site.signIn(aliceLogin);
        await app.pressControl('Save');
        await site.signOut();

        await site.submitRejectedLogin(mistypedLogin);

        await site.submitSavedLogin('alice');
        await site.expectAccount('alice');
    });
}
