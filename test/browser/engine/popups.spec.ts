import { expect } from '@playwright/test';
import { test } from '../support/engineTest';

test('a link to a new tab reports its title and the end of its load', async ({ engine }) => {
    const page = await engine.openPage('/links');
    await page.clickElement('New tab');
    const popup = await page.takePopup();

    await popup.mountView({ title: expect.stringMatching(/\w/) });

    expect(await popup.runScript('location.pathname')).toBe('/article');
});

test('a same-origin window reports a title that its script sets', async ({ engine }) => {
    const page = await engine.openPage('/links');
    await page.runScript('open("/dialogs")');
    const popup = await page.takePopup();
    await popup.mountView({ title: 'Dialogs' });

    await popup.runScript('document.title = "Renamed"');

    await popup.takeEvent('pageStateChanged', { title: 'Renamed' });
});

test('a same-origin window reports a link to another app once', async ({ engine }) => {
    const page = await engine.openPage('/');
    await page.runScript('open("/links")');
    const popup = await page.takePopup();
    await popup.mountView();

    await popup.clickElement('Email');
    await popup.clickElement('Phone');

    await popup.takeEvent('externalNavigation', { url: 'tel:+15555550100' });
    expect(engine.events.filter(({ type }) => type === 'externalNavigation')).toHaveLength(1);
});

test('a pop-up reports that its first load failed', async ({ engine }) => {
    const page = await engine.openPage('/links');
    await page.clickElement('New tab that fails');
    const popup = await page.takePopup();

    await popup.mountView();

    expect(await popup.takeEvent('loadFailed')).toMatchObject({ url: `${engine.siteUrl}/links/reset` });
});

test('a second tap on the button of a named pop-up asks to show it', async ({ engine }) => {
    const page = await engine.openPage('/popup-sign-in');
    await page.clickElement('Sign in with a pop-up');
    const popup = await page.takePopup();
    await popup.mountView();

    await page.clickElement('Sign in with a pop-up');

    await popup.takeEvent('focusRequested');
});
