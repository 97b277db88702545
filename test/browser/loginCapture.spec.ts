import { expect } from '@playwright/test';
import { test } from './support/loginScriptPage';

const FIELDS = '<input id="first" name="email"> <input id="second" type="password">';
const SIGN_IN = { type: 'loginSubmitted', username: 'ada', currentPassword: 'pw-1', newPassword: '' };

async function typeCredentials(page) {
    await page.locator('#first').fill('ada');
    await page.locator('#second').fill('pw-1');
}

const expectSubmissions = (loginScript, expected) =>
    expect.poll(() => loginScript.listMessages('loginSubmitted')).toMatchObject(expected);

const SIGN_IN_PAGES = {
    'a plain form': `<form action="/home" method="post">${FIELDS}<button id="go">Sign in</button></form>`,
    'a form with a button in another language': `<form action="/home">${FIELDS}<button id="go">Kirjaudu</button></form>`,
    'a form submitted by script': `<form action="/home">${FIELDS}</form>
        <span id="go" onclick="setTimeout(() => document.forms[0].submit())">→</span>`,
    'a form that hashes the password': `<form action="/home">${FIELDS}
        <button id="go" onclick="second.value = 'hash'">→</button></form>`,
    'fields outside a form': `${FIELDS}<button id="go" onclick="second.value = ''">Log in</button>`,
    'fields that a script removes': `<div id="box">${FIELDS}<div id="go" onclick="box.remove()">→</div></div>`,
    'fields that a script navigates away from': `${FIELDS}<div id="go" onclick="location = '/home'">→</div>`,
    'late-rendered fields': `<body><script>
        setTimeout(() => (document.body.innerHTML = '${FIELDS}<button id="go">Sign in</button>'), 200);</script>`,
    'a form in an open shadow root': `<div><template shadowrootmode="open">
        <form onsubmit="return false">${FIELDS}<button id="go">→</button></form></template></div>`,
    'fields in separate shadow roots': `<div><template shadowrootmode="open"><input id="first"></template></div>
        <div><template shadowrootmode="open"><input id="second" type="password"></template></div>
        <button id="go">Sign in</button>`,
};

for (const [formKind, html] of Object.entries(SIGN_IN_PAGES)) {
    test(`reports one submission for ${formKind}`, async ({ page, loginScript }) => {
        await loginScript.loadHtml(html);

        await typeCredentials(page);
        await page.locator('#go').click();

        await expectSubmissions(loginScript, [SIGN_IN]);
    });
}

test('reports a submission by the Enter key outside a form', async ({ page, loginScript }) => {
    await loginScript.loadHtml(FIELDS);

    await typeCredentials(page);
    await page.keyboard.press('Enter');

    await expectSubmissions(loginScript, [SIGN_IN]);
});

test('reports form.submit() that no click precedes', async ({ page, loginScript }) => {
    await loginScript.loadHtml(`<form action="/home">${FIELDS}</form>`);

    await typeCredentials(page);
    await page.evaluate('document.forms[0].submit()');

    await expectSubmissions(loginScript, [SIGN_IN]);
});

test('reports a password that was revealed before it was typed', async ({ page, loginScript }) => {
    await loginScript.loadHtml(`${FIELDS}<button onclick="second.type = 'text'">👁</button><button>Sign in</button>`);

    await page.getByText('👁').click();
    await typeCredentials(page);
    await page.getByText('Sign in').click();

    await expectSubmissions(loginScript, [SIGN_IN]);
});

test('reports each step of a two-step sign-in', async ({ page, loginScript }) => {
    await loginScript.loadHtml(`<input id="first" type="email">
        <button onclick="first.outerHTML = '<input id=second type=password>'">Next</button>`);

    await page.locator('#first').fill('ada');
    await page.getByText('Next').click();
    await page.locator('#second').fill('pw-1');
    await page.keyboard.press('Enter');

    await expectSubmissions(loginScript, [
        { ...SIGN_IN, currentPassword: '' },
        { ...SIGN_IN, username: '' },
    ]);
});

test('reports the new password of a sign-up', async ({ page, loginScript }) => {
    await loginScript.loadHtml(`<form action="/home">${FIELDS}<button>Create account</button></form>`);

    await typeCredentials(page);
    await page.getByText('Create account').click();

    await expectSubmissions(loginScript, [{ ...SIGN_IN, currentPassword: '', newPassword: 'pw-1' }]);
});

test('reports both passwords of a password change', async ({ page, loginScript }) => {
    await loginScript.loadHtml(
        `<form action="/home">${'<input type="password">'.repeat(3)}<button>Save</button></form>`,
    );

    for (const [index, value] of ['pw-1', 'pw-2', 'pw-2'].entries()) {
        await page.locator('input').nth(index).fill(value);
    }
    await page.getByText('Save').click();

    await expectSubmissions(loginScript, [{ ...SIGN_IN, username: '', newPassword: 'pw-2' }]);
});

const OTHER_CONTROLS = {
    'a reveal button': `<button id="other" onclick="second.type = 'text'">Show</button>`,
    'a Cancel button': `<button id="other" onclick="location = '/home'">Cancel</button>`,
    'a link to another page': '<a id="other" href="/home">Sign up</a>',
    'a third-party sign-in button': '<button id="other">Sign in with Example</button>',
};

for (const [controlKind, html] of Object.entries(OTHER_CONTROLS)) {
    test(`reports nothing for a click on ${controlKind}`, async ({ page, loginScript }) => {
        await loginScript.loadHtml(FIELDS + html);

        await typeCredentials(page);
        await page.locator('#other').click();

        expect(await loginScript.listMessages('loginSubmitted')).toEqual([]);
    });
}

test('reports the email of a sign-up whose username follows the password', async ({ page, loginScript }) => {
    await loginScript.loadHtml(`${FIELDS}<input id="username"><button id="go">Sign up</button>`);

    await typeCredentials(page);
    await page.locator('#username').fill('countess');
    await page.locator('#go').click();

    await expectSubmissions(loginScript, [{ username: 'countess', email: 'ada' }]);
});
