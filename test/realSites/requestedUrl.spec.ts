import { SITE_LOGINS } from '../../dev/realSites/realSiteLogins';
import { test } from './support/realSitesTest';
import { DJANGO, SiteDriver } from './support/siteDriver';

test('Open Here opens the shared page, not the sign-in page that it redirected to', async ({ app, page, sites }) => {
    await new SiteDriver(app, sites, DJANGO).signIn(SITE_LOGINS[0]);
    await app.createSpace('Work');
    await page.evaluate(`atollPreview.shareText('${sites.djangoUrl}/password_change/')`);
    await app.pressControl('Open in Work');
    await app.webPage.expectText('Username:');

    await app.pressControl('Spaces, now in Work');
    await app.pressControl('Open this page in Personal');

    await app.webPage.expectText('Old password:');
});
