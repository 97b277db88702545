import { expect } from '@playwright/test';
import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { fillGeneratedPassword, fillLogin } from '../../src/store/logins/fillThunks';
import { selectVisibleFillRequest, selectVisibleSaveOffer } from '../../src/store/logins/loginSelectors';
import { addLogin } from '../../src/store/logins/manageThunks';
import { acceptSaveOffer } from '../../src/store/logins/saveThunks';
import { readCredentials, readLoginRows } from '../fixtures/logins';
import { SITE_ORIGIN } from './support/webkitTab';
import { test } from './support/webkitTest';

const LOGIN = { origin: SITE_ORIGIN, username: 'ada', password: 'ada-secret-1' };

const SIGN_IN_HTML = `<form method="post" action="/session">
    <input id="username" name="username"><input id="password" name="password" type="password">
    <button>Sign in</button></form>`;

const SIGN_UP_HTML = `<form method="post" action="/users"><input name="username">
    <input id="password" type="password" autocomplete="new-password">
    <input id="confirmation" type="password" autocomplete="new-password"><button>Sign up</button></form>`;

async function waitForState(app, selectValue) {
    await expect.poll(() => selectValue(app.getState())).toBeTruthy();
    return selectValue(app.getState());
}

async function fillSavedLogin({ app }, view, login) {
    await app.dispatch(addLogin(FIRST_SPACE_ID, login));
    const [{ id: loginId }] = await readLoginRows(app, FIRST_SPACE_ID);
    await view.clickElement('#username');
    await app.dispatch(fillLogin(await waitForState(app, selectVisibleFillRequest), loginId));
}

test('exposes the bridge to the isolated world and not to the page', async ({ tab, view }) => {
    const source = 'typeof globalThis.webkit?.messageHandlers.atollRequest';

    await tab.loadHtml(SIGN_IN_HTML);

    expect(await view.runContentScript(source)).toBe('object');
    expect(await view.runPageScript(source)).toBe('undefined');
});

test('saves a login that the user typed and submitted', async ({ tab, view }) => {
    await tab.loadHtml(SIGN_IN_HTML);
    await view.typeIntoField('#username', LOGIN.username);
    await view.typeIntoField('#password', LOGIN.password);

    await view.clickElement('button');
    await view.waitForUrl(`${SITE_ORIGIN}/session`);
    await tab.app.dispatch(acceptSaveOffer(await waitForState(tab.app, selectVisibleSaveOffer)));

    expect(await readCredentials(tab.app, FIRST_SPACE_ID)).toEqual([LOGIN]);
});

test('fills a saved login as text', async ({ tab, view }) => {
    const password = 'pä"ß\\</script>🔑';
    await tab.loadHtml(SIGN_IN_HTML);

    await fillSavedLogin(tab, view, { ...LOGIN, password });

    await expect.poll(() => view.runPageScript('[username.value, password.value]')).toEqual([LOGIN.username, password]);
});

test("sends the page's listeners an input event for each filled field", async ({ tab, view }) => {
    await tab.loadHtml(`${SIGN_IN_HTML}<script>
        const valueByName = {};
        addEventListener('input', ({ target }) => (valueByName[target.name] = target.value));
    </script>`);

    await fillSavedLogin(tab, view, LOGIN);

    await expect
        .poll(() => view.runPageScript('valueByName'))
        .toEqual({ username: LOGIN.username, password: LOGIN.password });
});

test('fills a generated password and its confirmation', async ({ tab, view }) => {
    await tab.loadHtml(SIGN_UP_HTML);
    await view.clickElement('#password');

    await tab.app.dispatch(fillGeneratedPassword(await waitForState(tab.app, selectVisibleFillRequest)));

    const [{ password }] = await readCredentials(tab.app, FIRST_SPACE_ID);
    await expect.poll(() => view.runPageScript('[password.value, confirmation.value]')).toEqual([password, password]);
});
