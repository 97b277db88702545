import { expect } from '@playwright/test';
import { TOTP } from 'otpauth';
import { TWO_FACTOR_LOGIN } from '../../dev/realSites/realSiteLogins';
import { test } from './support/realSitesTest';
import { GITEA, SiteDriver } from './support/siteDriver';

/** Turns on two-factor authentication for the signed-in account, and returns its setup key. */
async function enrollTwoFactor(app, sites) {
    await app.fillField('Address bar', `${sites.giteaUrl}/user/settings/security/two_factor/enroll`);
    await app.page.keyboard.press('Enter');
    await app.webPage.expectText('enter the secret');
    const [secret] = (await app.webPage.readText()).match(/[A-Z2-7]{32,}/);
    await app.webPage.typeIntoField('Passcode', new TOTP({ secret }).generate());
    await app.webPage.clickElement('Verify');
    await app.webPage.expectText('enrolled');
    return secret;
}

async function addLoginFromFillBar(app, valueByLabel) {
    await app.webPage.clickElement(GITEA.usernameLabel);
    await app.pressControl('Passwords in Personal');
    await app.pressControl('Add login');
    for (const [label, value] of Object.entries(valueByLabel)) {
        await app.fillField(label, value);
    }
    await app.pressControl('Save');
    await app.getControl('Website').waitFor({ state: 'hidden' });
    await app.pressControl('Back');
}

test('Gitea accepts the one-time code that Atoll fills', async ({ app, sites }) => {
    const { username, password } = TWO_FACTOR_LOGIN;
    const site = new SiteDriver(app, sites, GITEA);
    await site.signIn(TWO_FACTOR_LOGIN);
    await app.pressControl('Not now');
    const secret = await enrollTwoFactor(app, sites);
    await site.signOut();
    await site.openSignInPage();
    await addLoginFromFillBar(app, {
        Website: sites.giteaUrl,
        Username: username,
        Password: password,
        'One-time code setup key': secret,
    });

    await site.submitSavedLogin(username);
    await app.webPage.clickElement('Passcode');
    await app.pressControl(`Fill Code for ${username}`);
    await expect.poll(() => app.webPage.runScript('document.activeElement.value')).toMatch(/^\d{6}$/);
    await app.webPage.clickElement('Verify');

    await site.expectAccount(username);
});
