import { expect } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testSite/testLogins';
import type { AppDriver } from './support/appDriver';
import { test } from './support/previewTest';

async function rememberCameraGrant(app: AppDriver) {
    await app.openTestSite('/permissions');
    await app.webPage.clickElement('Use camera');
    await expect(app.getControl('Allow')).toBeEnabled();
    await app.pressControl('Remember for this site');
    await app.pressControl('Allow');
    await app.webPage.expectText('Camera: allowed');
}

async function openSiteSettings(app: AppDriver) {
    await app.pressControl('Menu');
    await app.pressControl('Site Settings');
}

test('a remembered grant survives a restart, and another Space still prompts', async ({ app }) => {
    await rememberCameraGrant(app);

    await app.restartApp();
    await app.webPage.clickElement('Use camera');
    await app.webPage.expectText('Camera: allowed');

    await app.createSpace('Work');
    await app.openTestSite('/permissions');
    await app.webPage.clickElement('Use camera');
    await expect(app.page.getByRole('alertdialog')).toContainText('In Work');
    await app.pressControl('Deny');
    await app.webPage.expectText('Camera: denied');
});

test('changing allow to deny ends a running capture', async ({ app }) => {
    const countLiveTracks = () =>
        app.webPage.runScript('String(tracks.filter(track => track.readyState === "live").length)');
    await rememberCameraGrant(app);
    expect(await countLiveTracks()).toBe('1');

    await openSiteSettings(app);
    await app.pressControl('Camera');
    await app.pressControl('Deny');
    await app.pressControl('Back');

    await expect(async () => expect(await countLiveTracks()).toBe('0')).toPass();
});

test('clearing a site signs out this Space and leaves the other signed in', async ({ app }) => {
    await app.openTestSite();
    await app.webPage.submitLogin(TEST_LOGINS[0]);
    await app.webPage.expectText('Signed in as alice');
    await app.createSpace('Work');
    await app.openTestSite();
    await app.webPage.submitLogin(TEST_LOGINS[1]);
    await app.webPage.expectText('Signed in as bob');

    await openSiteSettings(app);
    await app.pressControl("Clear this site's data");
    await app.pressControl('Clear');
    await expect(app.page.getByText('Cleared localhost in Work')).toBeVisible();
    await app.pressControl('Back');

    await app.webPage.expectText('Test logins');
    await app.switchToSpace('Personal');
    await app.openTestSite('/?reloaded');
    await expect.poll(() => app.webPage.runScript('location.search').catch(String)).toBe('?reloaded');
    await app.webPage.expectText('Signed in as alice');
});

test('blocking dialogs ends an alert loop', async ({ app }) => {
    await app.openTestSite('/dialogs');
    await app.webPage.clickElement('Alert 50 times');

    await app.pressControl('OK');
    await app.pressControl('Block more dialogs');

    await app.webPage.expectText('Alerts: ended');
});

test('a blocked pop-up has window.opener once it is allowed', async ({ app }) => {
    await app.openTestSite('/automatic-popup');
    await expect(app.page.getByText('Pop-up blocked')).toBeVisible();

    await app.pressControl('Allow');

    await app.webPage.expectText('Identity provider');
    expect(await app.webPage.runScript('String(window.opener !== null)')).toBe('true');
});

test('the capture button stops a camera from another Space', async ({ app }) => {
    await rememberCameraGrant(app);
    await app.createSpace('Work');

    await app.pressControl('Another tab is using your camera');
    await app.pressControl('Stop Camera');

    await app.switchToSpace('Personal');
    await expect.poll(() => app.webPage.runScript('tracks[0].readyState')).toBe('ended');
});
