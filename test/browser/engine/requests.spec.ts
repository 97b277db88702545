import { expect } from '@playwright/test';
import { TEST_LOGINS } from '../../../dev/testSite/testLogins';
import { test } from '../support/engineTest';

test('HTTP authentication asks again after a wrong password', async ({ engine }) => {
    const page = await engine.openPage('/');
    await page.clickElement('HTTP authentication');

    const firstPrompt = await page.answerNextRequest({ isAccepted: true, username: 'alice', password: 'incorrect' });
    const secondPrompt = await page.answerNextRequest({ isAccepted: true, ...TEST_LOGINS[0] });

    expect(firstPrompt.request).toEqual({
        kind: 'httpAuth',
        origin: engine.siteUrl,
        realm: 'Test site',
        isRetry: false,
    });
    expect(secondPrompt.request).toMatchObject({ isRetry: true });
    await page.expectText('Authenticated as alice');
});

test('stopCapture ends the capture that the page reports', async ({ engine }) => {
    const page = await engine.openPage('/permissions');
    await page.runScript('navigator.mediaDevices.getUserMedia({ video: true }).then(result => (stream = result))');
    await page.answerNextRequest({ isAccepted: true });
    await page.takeEvent('pageStateChanged', { captureKinds: ['camera'] });

    await engine.commands.stopCapture(page.id);

    expect(await page.runScript('stream.getTracks()[0].readyState')).toBe('ended');
});

test("a site's content mode sets its user agent", async ({ engine }) => {
    const page = await engine.createPage('/links');
    engine.commands.setContentModes(page.id, { defaultMode: 'mobile', modeBySite: { localhost: 'desktop' } });
    await page.mountView();
    expect(await page.runScript('navigator.userAgent')).not.toContain('Mobile');

    await page.clickElement('Another site');

    await page.takeEvent('navigationCommitted', { url: expect.stringContaining('//127.0.0.1:') });
    expect(await page.runScript('navigator.userAgent')).toContain('Mobile');
});

test('a self-signed site loads once its own certificate is excepted', async ({ engine }) => {
    const page = await engine.createPage('/self-signed');
    engine.commands.setCertificateExceptions(page.id, [{ host: 'localhost', fingerprint: '0'.repeat(64) }]);
    await page.mountView();
    const { url, certificateFingerprint } = await page.takeEvent('loadFailed', { reason: 'certificate' });

    engine.commands.setCertificateExceptions(page.id, [{ host: 'localhost', fingerprint: certificateFingerprint! }]);
    engine.commands.loadUrl(page.id, url);

    await page.expectText('Test logins');
});

test('https to a plain http server fails as a handshake', async ({ engine }) => {
    const page = await engine.openPage(engine.siteUrl.replace('http:', 'https:'));

    expect(await page.takeEvent('loadFailed')).toMatchObject({ reason: 'handshake' });
});
