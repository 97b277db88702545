import { expect } from '@playwright/test';
import { TOTP } from 'otpauth';
import { fillOneTimeCode, listCodeLogins } from '../../src/store/logins/fillThunks';
import { submitValues, test } from './support/connectedLoginsTest';
import { readInputValues } from './support/loginScriptPage';

const ADA = { username: 'ada', password: 'pw-1' };
const FIELDS = '<input id="user"><input id="pass" type="password">';
const BUTTON = '<button>Log in</button>';

test.describe('a saved login', () => {
    test.beforeEach(({ logins }) => logins.addLogin(ADA));

    const CONCEALED_FIELDS = {
        'above the page': '<input type="password" style="position: absolute; top: -500px">',
        transparent: '<div style="opacity: 0"><input type="password"></div>',
        'one pixel wide': '<input type="password" style="width: 1px; padding: 0; border: 0">',
        'in a collapsed box': '<div style="height: 0; overflow: hidden"><input type="password"></div>',
        clipped: '<input type="password" style="clip-path: inset(50%)">',
        'filtered away': '<input type="password" style="filter: opacity(0)">',
        'in a closed bottom sheet':
            '<p style="height: 5000px"><input type="password" style="position: fixed; top: 110%"></p>',
        inert: '<div inert><input type="password"></div>',
        covered:
            '<p style="position: relative"><input type="password"><b style="position: absolute; inset: 0; background: white"></b></p>',
    };
    for (const [concealment, html] of Object.entries(CONCEALED_FIELDS)) {
        test(`does not go into a field that is ${concealment}`, async ({ page, logins }) => {
            await logins.loadHtml(`<form><input id="user">${html}${BUTTON}</form>`);

            await logins.fillFirstLogin(page.locator('#user'));

            expect(await readInputValues(page)).toEqual(['ada', '']);
        });
    }

    const REACHABLE_FIELDS = {
        'below the fold': '<p style="margin-top: 3000px"><input type="password"></p>',
        'scrolled out of a dialog':
            '<div style="height: 50px; overflow: auto"><input type="password" style="margin-top: 3000px"></div>',
        'scrolled out of the body': `<style>html, body { height: 100%; overflow: auto }</style>
            <p style="margin-top: 3000px"><input type="password"></p>`,
        'to the left in a right-to-left page': `<style>html { direction: rtl }</style>
            <p style="width: 1500px; text-align: left"><input type="password"></p>`,
        'in a fixed dialog': '<p style="position: fixed; bottom: 0"><input type="password"></p>',
        'in a menu that escapes its bar':
            '<div style="height: 0; overflow: hidden"><input type="password" style="position: absolute"></div>',
    };
    for (const [position, html] of Object.entries(REACHABLE_FIELDS)) {
        test(`goes into a field that is ${position}`, async ({ page, logins }) => {
            await logins.loadHtml(`<form><input id="user">${html}</form>`);

            await logins.fillFirstLogin(page.locator('#user'));

            expect(await readInputValues(page)).toEqual(['ada', 'pw-1']);
        });
    }

    test('goes into a username field whose generated id spells a word', async ({ page, logins }) => {
        await logins.loadHtml(
            `<form><input name="email" id="f-41cc9e07"><input name="q"><input type="password"></form>`,
        );

        await logins.fillFirstLogin(page.locator('[type=password]'));

        expect(await readInputValues(page)).toEqual(['ada', '', 'pw-1']);
    });

    test('arrives with the events of typing', async ({ page, logins }) => {
        const eventTypes = ['focus', 'keydown', 'beforeinput', 'input', 'keyup', 'change', 'blur'];
        await logins.loadHtml(`${FIELDS}<output id="log"></output><script>
            ${JSON.stringify(eventTypes)}.forEach(type => pass.addEventListener(type, () => log.append(type, ' ')))</script>`);

        await logins.fillFirstLogin(page.locator('#user'));

        await expect(page.locator('output')).toHaveText(eventTypes.join(' '));
    });

    test('goes into the current password of a change form only', async ({ page, logins }) => {
        await logins.loadHtml('<input type="password">'.repeat(3));

        await logins.fillFirstLogin(page.locator('input').nth(1));

        expect(await readInputValues(page)).toEqual(['pw-1', '', '']);
    });

    test('goes into a focused masked field that was not read as a password', async ({ page, logins }) => {
        await logins.loadHtml('<input type="password" name="passcode">');

        await logins.fillFirstLogin(page.locator('input'));

        expect(await readInputValues(page)).toEqual(['pw-1']);
    });

    test('goes into a frame of its site', async ({ page, logins }) => {
        await logins.serveHtml('**/frame', FIELDS);
        await logins.loadHtml('<iframe src="https://login.site.test/frame"></iframe>');

        await logins.fillFirstLogin(page.frameLocator('iframe').locator('#user'));

        expect(await readInputValues(page.frameLocator('iframe'))).toEqual(['ada', 'pw-1']);
    });

    test('is not offered to a text field whose label mentions a password', async ({ page, logins }) => {
        await logins.loadHtml('<form><label>Why do you need a new password? <input name="reason"></label></form>');

        await page.locator('input').focus();

        expect(await logins.readFillRequest()).toBeNull();
    });
});

test.describe('a generated password', () => {
    for (const pattern of ['[A-Za-z0-9]{8,12}', '(?=(.*\\d){2})(?=.*[&*]).{24,}', '\\d{6}', '[a-z0-9]+']) {
        test(`matches pattern=${pattern}`, async ({ page, logins }) => {
            await logins.loadHtml(`<input type="password" autocomplete="new-password" pattern="${pattern}">`);

            await logins.fillGeneratedPassword(page.locator('input'));

            await expect(page.locator('input')).toHaveValue(new RegExp(`^${pattern}$`));
        });
    }

    test('is the same in both fields that ask for one', async ({ page, logins }) => {
        await logins.loadHtml('<input type="password" maxlength="16"><input type="password">');

        await logins.fillGeneratedPassword(page.locator('input').first());
        await logins.fillGeneratedPassword(page.locator('input').last());

        const [password, confirmation] = await readInputValues(page);
        expect(confirmation).toBe(password);
        expect(await logins.readCredentials()).toMatchObject([{ password }]);
    });

    test('goes into a field that was read as a current password', async ({ page, logins }) => {
        await logins.loadHtml(FIELDS + BUTTON);

        await logins.fillGeneratedPassword(page.locator('#pass'));

        await expect(page.locator('#pass')).toHaveValue(/^.{20}$/);
    });
});

test.describe('a one-time code', () => {
    const totp = new TOTP({ secret: 'JBSWY3DPEHPK3PXP' });
    const CODE_FIELDS = {
        'a declared field': '<input autocomplete="one-time-code">',
        'a masked field': '<label>Code from your app <input type="password" maxlength="6"></label>',
        'a field labelled 2FA': '<label>2FA <input></label>',
        'a row of boxes': '<input maxlength="1" oninput="nextElementSibling?.focus()">'.repeat(6),
        'a row of narrow number fields': '<input type="number" style="width: 30px">'.repeat(6),
    };
    for (const [fieldKind, html] of Object.entries(CODE_FIELDS)) {
        test(`goes into ${fieldKind} after a sign-in`, async ({ page, logins }) => {
            await logins.addLogin({ ...ADA, totpUri: totp.toString() });
            await logins.serveHtml('**/verify', html);
            await logins.loadHtml(`<form method="post" action="/verify">${FIELDS}${BUTTON}</form>`);
            await submitValues(page, 'ada', 'pw-1');
            await page.waitForURL('**/verify');

            const request = await logins.focusField(page.locator('input').first());
            const [login] = await logins.dispatch(listCodeLogins(request));
            await logins.dispatch(fillOneTimeCode(request, login.id));

            expect(totp.validate({ token: (await readInputValues(page)).join('') })).not.toBeNull();
        });
    }

    test('is not offered to a promo code', async ({ page, logins }) => {
        await logins.loadHtml('<input name="promoCode">');

        await page.locator('input').focus();

        expect(await logins.readFillRequest()).toBeNull();
    });
});
