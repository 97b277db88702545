import { expect } from '@playwright/test';
import { buildSync } from 'esbuild';
import { readInputValues, test } from './support/loginScriptPage';

const FIELDS = '<input id="first" name="email"> <input id="second" type="password">';
const LOGIN_REPLY = { type: 'fillLogin', username: 'ada', password: 'pw-"1"</script>' };

const REACT_FORM_SOURCE = `
    import { useState } from 'react';
    import { createRoot } from 'react-dom/client';
    function Form() {
        const [username, setUsername] = useState('');
        const [password, setPassword] = useState('');
        return <>
            <input id="first" value={username} onChange={event => setUsername(event.target.value)} />
            <input type="password" value={password} onChange={event => setPassword(event.target.value)} />
            <output>{username}/{password}</output>
        </>;
    }
    createRoot(document.querySelector('main')).render(<Form />);`;

test('requests a fill with the role of the focused field and the typed username', async ({ page, loginScript }) => {
    await loginScript.loadHtml(FIELDS);

    await page.locator('#first').fill('ada');
    await page.locator('#second').focus();

    expect(await loginScript.listMessages('loginFieldFocused')).toMatchObject([
        { role: 'username', username: '' },
        { role: 'currentPassword', username: 'ada' },
    ]);
});

test('reports a blur, and requests nothing, when focus moves to an unrelated field', async ({ page, loginScript }) => {
    await loginScript.loadHtml(`<input id="search">${FIELDS}`);

    await page.locator('#first').focus();
    await page.locator('#search').focus();

    expect(await loginScript.listMessages('loginFieldFocused')).toHaveLength(1);
    expect(await loginScript.listMessages('loginFieldBlurred')).toHaveLength(1);
});

test('requests again when the filled field is tapped', async ({ page, loginScript }) => {
    await loginScript.loadHtml(FIELDS);
    await page.locator('#first').click();
    await loginScript.sendReply(LOGIN_REPLY);

    await page.locator('#first').click();

    expect(await loginScript.listMessages('loginFieldFocused')).toHaveLength(2);
});

test('fills fields in an open shadow root after focus moves inside it', async ({ page, loginScript }) => {
    await loginScript.loadHtml(`<div><template shadowrootmode="open"><input id="search">${FIELDS}</template></div>`);

    await page.locator('#search').focus();
    await page.locator('#second').focus();
    await loginScript.sendReply(LOGIN_REPLY);

    expect(await readInputValues(page)).toEqual(['', 'ada', LOGIN_REPLY.password]);
});

test('fills React-controlled inputs', async ({ page, loginScript }) => {
    const stdin = { contents: REACT_FORM_SOURCE, loader: 'jsx', resolveDir: __dirname };
    const [bundle] = buildSync({ stdin, bundle: true, jsx: 'automatic', minify: true, write: false }).outputFiles;
    await loginScript.loadHtml('<main></main>');
    await page.addScriptTag({ content: bundle.text });

    await page.locator('#first').focus();
    await loginScript.sendReply(LOGIN_REPLY);

    await expect(page.locator('output')).toHaveText(`ada/${LOGIN_REPLY.password}`);
});

test('does not fill a hidden password field', async ({ page, loginScript }) => {
    await loginScript.loadHtml('<input id="first" name="email"><input type="password" hidden>');

    await page.locator('#first').focus();
    await loginScript.sendReply(LOGIN_REPLY);

    expect(await readInputValues(page)).toEqual(['ada', '']);
});

test('fills only the username next to the password when a form has two', async ({ page, loginScript }) => {
    await loginScript.loadHtml(
        '<input name="accountId"><input><input name="username"><input id="second" type="password">',
    );

    await page.locator('#second').focus();
    await loginScript.sendReply(LOGIN_REPLY);

    expect(await readInputValues(page)).toEqual(['', '', 'ada', LOGIN_REPLY.password]);
});

test('does not fill another form on the page', async ({ page, loginScript }) => {
    await loginScript.loadHtml(`<form>${FIELDS}</form><form><input name="email"><input type="password"></form>`);

    await page.locator('#first').focus();
    await loginScript.sendReply(LOGIN_REPLY);

    expect(await readInputValues(page)).toEqual(['ada', LOGIN_REPLY.password, '', '']);
});

test('fills a generated password into the new password and its confirmation only', async ({ page, loginScript }) => {
    await loginScript.loadHtml('<input type="password">'.repeat(3));

    await page.locator('input').nth(1).focus();
    await loginScript.sendReply({ type: 'fillGeneratedPassword', password: 'generated' });

    expect(await readInputValues(page)).toEqual(['', 'generated', 'generated']);
});

test('reports the submission of a form that was only filled', async ({ page, loginScript }) => {
    await loginScript.loadHtml(`${FIELDS}<button>Sign in</button>`);
    await page.locator('#first').focus();
    await loginScript.sendReply(LOGIN_REPLY);

    await page.getByText('Sign in').click();

    expect(await loginScript.listMessages('loginSubmitted')).toMatchObject([{ username: 'ada' }]);
});
