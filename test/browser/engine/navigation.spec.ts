import { expect } from '@playwright/test';
import { test } from '../support/engineTest';

test('a commit names the tap, the address before a redirect and the response', async ({ engine }) => {
    const page = await engine.openPage('/links');

    await page.clickElement('Redirect');

    expect(await page.takeEvent('navigationCommitted', { url: `${engine.siteUrl}/article` })).toMatchObject({
        requestedUrl: `${engine.siteUrl}/links/redirect`,
        initiator: 'user',
        httpStatus: 200,
        mimeType: 'text/html',
    });
});

test('a commit tells replaceState from pushState', async ({ engine }) => {
    const page = await engine.openPage('/links');

    await page.runScript('(history.pushState(null, "", "/pushed"), history.replaceState(null, "", "/replaced"))');

    await page.takeEvent('navigationCommitted', { url: `${engine.siteUrl}/pushed`, isReplacement: false });
    await page.takeEvent('navigationCommitted', {
        url: `${engine.siteUrl}/replaced`,
        isReplacement: true,
        initiator: 'page',
    });
});

for (const [linkName, expectedFields] of [
    ['Redirect loop', { reason: 'redirectLoop' }],
    ['Server error', { reason: 'httpError', httpStatus: 500 }],
    ['Unsafe site', { reason: 'unsafe' }],
] as const) {
    test(`a load fails with reason=${expectedFields.reason}`, async ({ engine }) => {
        const page = await engine.openPage('/links');

        await page.clickElement(linkName);

        expect(await page.takeEvent('loadFailed')).toMatchObject(expectedFields);
    });
}

test('a failed form is sent again with its body', async ({ engine }) => {
    const page = await engine.openPage('/links');
    await page.clickElement('Form that fails once');
    await page.takeEvent('loadFailed', { isFormSubmission: true });
    await page.expectText('ERR_INVALID_HTTP_RESPONSE');

    expect(await engine.commands.resubmitForm(page.id)).toBe(true);

    await page.expectText('Form received');
});

test("going back to a form's result that is not cached fails as expired", async ({ engine }) => {
    const page = await engine.openPage('/links');
    await page.clickElement('Form that fails once');
    await page.takeEvent('loadFailed');
    await page.expectText('ERR_INVALID_HTTP_RESPONSE');
    await engine.commands.resubmitForm(page.id);
    await page.expectText('Form received');
    await engine.commands.loadUrl(page.id, `${engine.siteUrl}/links`);
    await page.expectText('Same tab');

    await engine.commands.goBack(page.id);

    expect(await page.takeEvent('loadFailed')).toMatchObject({ reason: 'formResultExpired', isFormSubmission: true });
});

test('a tapped link that leaves the link scope goes to the app', async ({ engine }) => {
    const page = await engine.openPage('/links');
    await engine.commands.setLinkScope(page.id, 'localhost');

    await page.clickElement('Another site');

    await page.takeEvent('linkIntercepted', { url: expect.stringContaining('//127.0.0.1:') });
    expect(await page.runScript('location.href')).toBe(`${engine.siteUrl}/links`);
});

test('scrolling reports its direction', async ({ engine }) => {
    const page = await engine.openPage('/article');

    await page.scrollBy(200);

    expect(await page.takeEvent('scrollDirectionChanged')).toMatchObject({ direction: 'down' });
});
