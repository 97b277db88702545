import { SITE_LOGINS } from '../../dev/realSites/realSiteLogins';
import { test } from './support/realSitesTest';
import { DJANGO, GITEA, SiteDriver } from './support/siteDriver';

const [aliceLogin, bobLogin, carolLogin] = SITE_LOGINS;

// Gitea's session cookie has no expiry; Django's expires in two weeks.
for (const definition of [GITEA, DJANGO]) {
    test(`${definition.name}: three Spaces keep three accounts after the app is killed`, async ({ app, sites }) => {
        const site = new SiteDriver(app, sites, definition);
        await site.signIn(aliceLogin);
        await app.createSpace('Work');
        await site.signIn(bobLogin);
        await app.createSpace('Club');
        await site.signIn(carolLogin);

        await app.restartApp('SIGKILL');

        await site.expectAccountAfterReload('carol');
        await app.switchToSpace('Work');
        await site.expectAccountAfterReload('bob');
        await app.switchToSpace('Personal');
        await site.expectAccountAfterReload('alice');
    });
}
