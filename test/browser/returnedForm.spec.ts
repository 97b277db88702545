import { expect } from '@playwright/test';
import { getOfferedPassword } from '../../src/store/logins/saveThunks';
import { submitValues, test } from './support/connectedLoginsTest';

const buildForm = (fields, action) => `<form method="post" action="${action}">${fields}<button>Submit</button></form>`;
const buildSignInFields = (username = '', password = '') =>
    `<input name="user" value="${username}"><input name="pass" type="password" value="${password}">
     <input type="checkbox" name="terms">`;
const buildSignUpFields = (password = '') =>
    `<input name="user"><input type="password" autocomplete="new-password" value="${password}">`;
const buildChangeFields = (newPassword = '') =>
    `<input type="password" name="old"><input type="password" name="new" value="${newPassword}">`;

/** Submits `values`. The site rejects them, and returns the form as `returnedFields`. */
async function submitRejectedValues(page, logins, values, returnedFields) {
    await logins.serveHtml('**/retry', `<p class="error">Incorrect password</p>${buildForm(returnedFields, '/home')}`);
    await submitValues(page, ...values);
    await page.waitForURL('**/retry');
    expect(await logins.listFinalOffers()).toEqual([]);
}

test.describe('a password that a rejected form returns with', () => {
    test('is saved once the username is corrected', async ({ page, logins }) => {
        await logins.loadHtml(buildForm(buildSignInFields(), '/retry'));
        await submitRejectedValues(page, logins, ['adda', 'pw-1'], buildSignInFields('adda', 'pw-1'));

        await submitValues(page, 'ada');
        await logins.acceptOffer();

        expect(await logins.readCredentials()).toMatchObject([{ username: 'ada', password: 'pw-1' }]);
    });

    test('is saved once a field that is no login field is corrected', async ({ page, logins }) => {
        await logins.loadHtml(buildForm(buildSignInFields(), '/retry'));
        await submitRejectedValues(page, logins, ['ada', 'pw-1'], buildSignInFields('ada', 'pw-1'));

        await page.locator('[name=terms]').check();
        await submitValues(page);
        await logins.acceptOffer();

        expect(await logins.readCredentials()).toMatchObject([{ username: 'ada', password: 'pw-1' }]);
    });

    test('moves from the taken username to the accepted one, if it was generated', async ({ page, logins }) => {
        await logins.loadHtml(buildForm(buildSignUpFields(), '/retry'));
        await page.locator('[name=user]').fill('taken');
        await logins.fillGeneratedPassword(page.locator('[type=password]'));
        const password = await page.locator('[type=password]').inputValue();
        await submitRejectedValues(page, logins, [], buildSignUpFields(password));

        await submitValues(page, 'ada');

        await expect.poll(logins.readCredentials).toMatchObject([{ username: 'ada', password }]);
    });

    test('is offered for the username or the email address of a sign-up', async ({ page, logins }) => {
        const emailField = '<input type="email" name="email">';
        await logins.loadHtml(buildForm(emailField + buildSignUpFields(), '/retry'));
        await submitRejectedValues(
            page,
            logins,
            ['ada@site.test', 'taken', 'pw-1'],
            emailField + buildSignUpFields('pw-1'),
        );

        await submitValues(page, 'ada@site.test', 'ada');

        const { accountChoices } = await logins.waitForOffer();
        expect(accountChoices).toMatchObject([{ username: 'ada' }, { username: 'ada@site.test' }]);
    });

    test('updates the login once the old password is corrected', async ({ page, logins }) => {
        await logins.addLogin({ username: 'ada', password: 'pw-1' });
        await logins.loadHtml(buildForm(buildChangeFields(), '/retry'));
        await submitRejectedValues(page, logins, ['wrong', 'pw-2'], buildChangeFields('pw-2'));

        await submitValues(page, 'pw-1');
        await logins.acceptOffer();

        expect(await logins.readCredentials()).toMatchObject([{ username: 'ada', password: 'pw-2' }]);
    });

    test('is not revealed by the offer, if it was filled from a saved login', async ({ page, logins }) => {
        await logins.addLogin({ username: 'bob', password: 'pw-1' });
        await logins.loadHtml(buildForm(buildSignInFields(), '/retry'));
        await logins.fillFirstLogin(page.locator('[name=user]'));
        await submitRejectedValues(page, logins, [], buildSignInFields('bob', 'pw-1'));

        await submitValues(page, 'ada');

        expect(logins.dispatch(getOfferedPassword(await logins.waitForOffer()))).toBeNull();
    });

    test('is not offered if it differs from the one that the user entered', async ({ page, logins }) => {
        await logins.loadHtml(buildForm(buildSignInFields(), '/retry'));
        await submitRejectedValues(page, logins, ['adda', 'pw-1'], buildSignInFields('adda', '********'));

        await submitValues(page, 'ada');
        await page.waitForURL('**/home');

        expect(await logins.listFinalOffers()).toEqual([]);
    });
});
