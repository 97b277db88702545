import { expect } from '@playwright/test';
import { submitValues, test } from './support/connectedLoginsTest';

const ADA = { username: 'ada', password: 'pw-1' };
const FIELDS = '<input name="user"><input name="pass" type="password"><button>Log in</button>';
const CHANGE_FIELDS = '<input type="password" name="old"><input type="password" name="new"><button>Save</button>';

const buildForm = (fields, action = '/home') => `<form method="post" action="${action}">${fields}</form>`;

test.describe('the saved value', () => {
    const SECOND_STEPS = {
        'a masked one-time code': '<input type="password" autocomplete="one-time-code">',
        'a PIN': '<label>PIN <input type="password" name="p2"></label>',
        'an unlabelled numeric code': '<input type="password" inputmode="numeric">',
        'a memorable word': '<label>Memorable word <input type="password" name="word"></label>',
        'a gift card': '<input name="giftCardNumber"><input type="password" name="pin">',
    };
    for (const [stepKind, fields] of Object.entries(SECOND_STEPS)) {
        test(`is the password when ${stepKind} follows it`, async ({ page, logins }) => {
            await logins.serveHtml('**/verify', buildForm(`${fields}<button>Continue</button>`));
            await logins.loadHtml(buildForm(FIELDS, '/verify'));
            await submitValues(page, 'ada', 'pw-1');
            await page.waitForURL('**/verify');

            await page.locator('[type=password]').fill('271828');
            await submitValues(page);
            await page.waitForURL('**/home');

            expect(await logins.listFinalOffers()).toHaveLength(1);
            await logins.acceptOffer();
            expect(await logins.readCredentials()).toMatchObject([ADA]);
        });
    }

    const REWRITES = {
        'hashes the password on blur': '<input name="user"><input type="password" onblur="value = btoa(value)">',
        'masks the username on blur': `<input name="user" onblur="value = 'a**'"><input type="password">`,
    };
    for (const [rewrite, fields] of Object.entries(REWRITES)) {
        test(`is the typed one when the page ${rewrite}`, async ({ page, logins }) => {
            await logins.loadHtml(buildForm(`${fields}<button>Log in</button>`));

            await submitValues(page, 'ada', 'pw-1');
            await logins.acceptOffer();

            expect(await logins.readCredentials()).toMatchObject([ADA]);
        });
    }

    test('is none when the page replaces each typed character', async ({ page, logins }) => {
        await logins.loadHtml(
            buildForm(`<input type="password" oninput="value = '#'.repeat(value.length)"><button>Log in</button>`),
        );

        await page.locator('input').pressSequentially('pw-1');
        await submitValues(page);
        await page.waitForURL('**/home');

        expect(await logins.listFinalOffers()).toEqual([]);
    });

    test('is a PIN that is the only secret of a sign-in', async ({ page, logins }) => {
        await logins.loadHtml(
            buildForm('<input name="memberId"><input type="password" name="pin"><button>Log in</button>'),
        );

        await submitValues(page, 'ada', '9021');
        await logins.acceptOffer();

        expect(await logins.readCredentials()).toMatchObject([{ username: 'ada', password: '9021' }]);
    });

    test('belongs to the account that a reset form declares, not to its code', async ({ page, logins }) => {
        await logins.loadHtml(
            buildForm(`<input type="hidden" autocomplete="username" value="bob"><input name="reset_token">
                <input type="password" autocomplete="new-password"><button>Save</button>`),
        );

        await submitValues(page, 'K7Q2', 'pw-2');

        expect(await logins.waitForOffer()).toMatchObject({ username: 'bob' });
    });

    test('needs a choice when a sign-up has a username and an email address', async ({ page, logins }) => {
        await logins.loadHtml(
            buildForm('<input name="username"><input type="email"><input type="password"><button>Sign up</button>'),
        );

        await submitValues(page, 'ada', 'ada@example.com', 'pw-1');

        expect((await logins.waitForOffer()).accountChoices).toMatchObject([
            { username: 'ada' },
            { username: 'ada@example.com' },
        ]);
    });
});

test.describe('a rejected sign-in brings no offer', () => {
    const RESPONSES = {
        'the form again': [buildForm(FIELDS), 200],
        'another sign-in form': [buildForm('<input type="email"><input type="password"><button>Sign in</button>'), 200],
        'a form that renders late': [
            `<body><script>setTimeout(() => (document.body.innerHTML = '${FIELDS}'), 1200)</script>`,
            200,
        ],
        'an error and no form': ['<p class="error">Incorrect password.</p><a href="/start">Try again</a>', 200],
        'an alert above step one': [
            `<p role="alert">Wrong username or password</p>${buildForm('<input name="user"><button>Next</button>')}`,
            200,
        ],
        'an HTTP error': ['Access denied', 403],
    };
    for (const [responseKind, [html, status]] of Object.entries(RESPONSES)) {
        test(`when the server answers with ${responseKind}`, async ({ page, logins }) => {
            await logins.serveHtml('**/home', html, status);
            await logins.loadHtml(buildForm(FIELDS));

            await submitValues(page, 'ada', 'typo');
            await page.waitForURL('**/home');

            expect(await logins.listFinalOffers()).toEqual([]);
        });
    }

    const SUBMIT_HANDLERS = {
        'keeps the form': '',
        'clears the form': 'reset()',
        'hides the form behind a spinner': 'hidden = true; setTimeout(() => (hidden = false), 2000)',
    };
    for (const [behavior, handler] of Object.entries(SUBMIT_HANDLERS)) {
        test(`when a script ${behavior}`, async ({ page, logins }) => {
            await logins.loadHtml(`<form onsubmit="${handler}; return false">${FIELDS}</form>`);

            await submitValues(page, 'ada', 'typo');

            expect(await logins.listFinalOffers()).toEqual([]);
        });
    }

    const LATER_CONTROLS = {
        'dismisses the form': '<p id="other" onclick="document.forms[0].remove()">×</p>',
        'switches to the sign-up': `<button id="other" onclick="document.forms[0].lastChild.innerText = 'Join'">Join</button>`,
    };
    for (const [action, html] of Object.entries(LATER_CONTROLS)) {
        test(`when the user then ${action}`, async ({ page, logins }) => {
            await logins.loadHtml(`<form onsubmit="error.hidden = false; return false">${FIELDS}</form>
                <p id="error" hidden>Wrong password</p>${html}`);
            await submitValues(page, 'ada', 'typo');

            await page.locator('#other').click();

            expect(await logins.listFinalOffers()).toEqual([]);
        });
    }

    test('when the user then follows a link', async ({ page, logins }) => {
        await logins.loadHtml(`<form onsubmit="return false">${FIELDS}</form><a href="/news">News</a>`);
        await submitValues(page, 'ada', 'typo');

        await page.getByText('News').click();
        await page.waitForURL('**/news');

        expect(await logins.listFinalOffers()).toEqual([]);
    });
});

test('a click on an unlabelled reveal button brings no offer', async ({ page, logins }) => {
    await logins.loadHtml(
        `<input name="user"><input id="pass" type="password"><button onclick="pass.type = 'text'">👁</button>`,
    );

    await submitValues(page, 'ada', 'pw-1');

    expect(await logins.listFinalOffers()).toEqual([]);
});

test('a click outside the form that leaves the page brings no offer', async ({ page, logins }) => {
    await logins.loadHtml(`<h1 onclick="location = '/news'">News</h1>${buildForm(FIELDS)}`);
    await page.locator('[type=password]').fill('pw');

    await page.getByText('News').click();
    await page.waitForURL('**/news');

    expect(await logins.listFinalOffers()).toEqual([]);
});

test('a warning about the password on the next page does not stop the offer', async ({ page, logins }) => {
    await logins.serveHtml('**/home', '<p class="alert-danger">Your password expires in 3 days</p>');
    await logins.loadHtml(buildForm(FIELDS));

    await submitValues(page, 'ada', 'pw-1');

    expect(await logins.waitForOffer()).toMatchObject({ username: 'ada' });
});

test('a password change that an empty required field blocks brings no offer', async ({ page, logins }) => {
    await logins.addLogin(ADA);
    await logins.loadHtml(buildForm(`${'<input type="password" required>'.repeat(3)}<button>Save</button>`));

    await submitValues(page, 'pw-1', 'pw-2');

    expect(await logins.listFinalOffers()).toEqual([]);
});

test.describe('a password change whose form is shown again', () => {
    for (const [message, offerCount] of [
        ['<p class="success">Your password was changed</p>', 1],
        ['<p class="field-error">Your old password is wrong</p>', 0],
        ['<p role="alert">Your password was changed</p>', 1],
        ['<p role="alert">Your current password is incorrect</p>', 0],
        ['<p class="error">The two fields do not match</p>', 0],
    ]) {
        test(`brings ${offerCount} offers with ${message}`, async ({ page, logins }) => {
            await logins.addLogin(ADA);
            await logins.serveHtml('**/home', message + buildForm(CHANGE_FIELDS));
            await logins.loadHtml(buildForm(CHANGE_FIELDS));

            await submitValues(page, 'pw-1', 'pw-2');
            await page.waitForURL('**/home');

            expect(await logins.listFinalOffers()).toHaveLength(offerCount);
        });
    }
});

test.describe('a sign-in in a frame', () => {
    for (const origin of ['https://login.site.test', 'https://other.test']) {
        test(`from ${origin} is saved under that origin`, async ({ page, logins }) => {
            await logins.serveHtml('**/frame', buildForm(FIELDS));
            await logins.loadHtml(`<iframe src="${origin}/frame"></iframe>`);

            await submitValues(page.frameLocator('iframe'), 'ada', 'pw-1');
            await logins.acceptOffer();

            expect(await logins.readCredentials()).toEqual([{ ...ADA, origin }]);
        });
    }

    test('brings an offer when the page removes the frame', async ({ page, logins }) => {
        await logins.serveHtml(
            '**/frame',
            `<form onsubmit="parent.postMessage('', '*'); return false">${FIELDS}</form>`,
        );
        await logins.loadHtml(`<iframe id="frame" src="https://login.site.test/frame"></iframe>
            <script>onmessage = () => setTimeout(() => frame.remove(), 200)</script>`);

        await submitValues(page.frameLocator('iframe'), 'ada', 'pw-1');

        expect(await logins.waitForOffer()).toMatchObject({ username: 'ada' });
    });
});
