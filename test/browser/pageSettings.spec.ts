import { expect } from '@playwright/test';
import type { AppDriver } from './support/appDriver';
import { test } from './support/previewTest';

async function expectMobileUserAgent(app: AppDriver, isMobile: boolean) {
    await expect(async () => {
        expect((await app.webPage.runScript('navigator.userAgent')).includes('Mobile')).toBe(isMobile);
    }).toPass();
}

async function trustSelfSignedSite(app: AppDriver) {
    await app.openTestSite('/self-signed');
    await app.pressControl('Continue Anyway');
    await app.pressControl('Trust');
    await app.webPage.expectText('Sign in');
}

async function scrollPage(app: AppDriver, deltaY: number) {
    await app.webPage.view.hover();
    await app.page.mouse.wheel(0, deltaY);
}

test('a desktop site survives a restart, and another Space gets the mobile one', async ({ app }) => {
    await app.openTestSite();
    await app.pressControl('Menu');
    await app.pressControl('Request Desktop Site');
    await expectMobileUserAgent(app, false);

    await app.restartApp();
    await app.webPage.expectText('Sign in');
    await expectMobileUserAgent(app, false);

    await app.createSpace('Work');
    await app.openTestSite();
    await app.webPage.expectText('Sign in');
    await expectMobileUserAgent(app, true);
});

test("a tablet's restored tab gets the desktop site", async ({ app }) => {
    await app.page.setViewportSize({ width: 1024, height: 768 });
    await app.openTestSite();
    await app.webPage.expectText('Sign in');

    await app.restartApp();

    await expectMobileUserAgent(app, false);
});

test('a trusted certificate is marked, and another Space still refuses it', async ({ app }) => {
    await trustSelfSignedSite(app);
    await expect(app.getControl('Certificate not verified')).toBeVisible();

    await app.createSpace('Work');
    await app.openTestSite('/self-signed');

    await expect(app.page.getByText("Can't verify this site")).toBeVisible();
});

test('a revoked certificate closes its page, and is refused on the next connection', async ({ app }) => {
    await trustSelfSignedSite(app);

    await app.pressControl('Menu');
    await app.pressControl('Site Settings');
    await app.pressControl('Stop Trusting');
    await app.pressControl('Back');
    await expect(app.page.getByText('Certificate no longer trusted')).toBeVisible();

    await app.restartApp();
    await app.openTestSite('/self-signed');

    await expect(app.page.getByText("Can't verify this site")).toBeVisible();
});

test('the collapsed bar gives its room to the page, which keeps its scroll position', async ({ app }) => {
    const readNumber = async (expression: string) => Number(await app.webPage.runScript(`String(${expression})`));
    await app.openTestSite('/article');
    await expect(async () => expect(await readNumber('document.body.offsetHeight')).toBeGreaterThan(1500)).toPass();
    const initialHeight = await readNumber('innerHeight');

    await scrollPage(app, 200);

    await expect.poll(() => readNumber('innerHeight')).toBeGreaterThan(initialHeight + 40);
    await expect.poll(() => readNumber('scrollY')).toBe(200);
    await expect(app.getControl('Show toolbar')).toBeVisible();
});
