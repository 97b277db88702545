import { expect } from '@playwright/test';
import { SITE_LOGINS } from '../../dev/realSites/realSiteLogins';
import { test } from './support/realSitesTest';
import { DJANGO, SiteDriver } from './support/siteDriver';

test("Django's admin: a related-object pop-up hands its record to the opener's form", async ({ app, sites }) => {
    await new SiteDriver(app, sites, DJANGO).signIn(SITE_LOGINS[0]);
    await app.fillField('Address bar', `${sites.djangoUrl}/auth/user/1/change/`);
    await app.page.keyboard.press('Enter');

    await app.webPage.clickElement('Add another group');
    await app.webPage.typeIntoField('Name:', 'Editors');
    await app.page.keyboard.press('Enter');

    await app.webPage.expectText('Change user');
    expect(await app.webPage.runScript('document.querySelector("#id_groups_to").textContent')).toBe('Editors');
});
