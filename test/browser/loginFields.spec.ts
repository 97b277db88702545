import { expect, test } from '@playwright/test';
import { bundleLoginFields } from '../support/bundleLoginFields';

const script = bundleLoginFields();

/** Each input's `class` is its expected role; an input without one has none. */
const PAGES = {
    'takes the nearest input before a password as its username': `
        <input name="q"><input name="a" class="username"><input type="password" class="currentPassword">`,
    'prefers a named username to an email address': `
        <input name="userName" class="username"><input type="email"><input type="password" class="newPassword">`,
    'reads a label from the previous table cell': `<table>
        <tr><td>Email</td><td><input class="username"></td></tr><tr><td>Branch</td><td><input></td></tr>
        <tr><td>Password</td><td><input type="password" class="currentPassword"></td></tr></table>`,
    'reads two adjacent passwords as new and confirmation': `
        <input type="password" class="newPassword"><input type="password" class="newPassword">`,
    'reads a password before a new one as current': `
        <input type="password" class="currentPassword"><input type="password" name="new_password" class="newPassword">`,
    'trusts a sign-in button over autocomplete=new-password': `
        <input type="password" autocomplete="new-password" class="currentPassword"><button>Anmelden</button>`,
    'separates a sign-in from a sign-up outside any form': `
        <input type="email" class="username"><input type="password" class="currentPassword"><button>Log in</button>
        <input type="email" class="username"><input type="password" class="newPassword"><button>Register</button>`,
    'does not pair a password with a hidden decoy': `
        <input type="password" hidden class="currentPassword"><input type="password" class="currentPassword">`,
    'finds a password that the page renders revealed': '<input name="password" class="currentPassword">',
    'finds the username of step one': '<form><input type="email" class="username"><button>Next</button></form>',
    'finds the username of step one when later steps are rendered too': `
        <input type="email" class="username"><button>Continue</button><input><input><input><button>Submit</button>`,
    'takes the later of two adjacent usernames': `
        <input name="accountId"><input name="user" class="username"><input type="password" class="currentPassword">`,
    'reads a declared new password as new beside a link to the sign-in': `<form class="login">
        <input type="password" autocomplete="new-password" class="newPassword"><button>Continue</button><button>Log in</button></form>`,
    'reads the only password of a form that asks for a name as new': `
        <input name="firstName"><input type="email" class="username"><input type="password" class="newPassword">`,
    'reads a password with stated requirements as new': `
        <form><input type="password" class="newPassword"> At least 8 characters <button>Continue</button></form>`,
    'reads a label that a separator follows': `<table>
        <tr><td>Username</td><td>*</td><td><input class="username"></td></tr><tr><td><input type="email"></td></tr>
        <tr><td><input type="password" class="newPassword"></td></tr></table>`,
    'finds a username whose label mentions another field': `
        <input aria-label="Username (not your real name)" class="username"><input type="email">
        <input type="password" class="newPassword">`,
    'reads a label from aria-labelledby': `
        <input aria-labelledby="caption" class="username"><input><input type="password" class="currentPassword">
        <p id="caption">Username</p>`,
    'reads the title of an input that has no label': `
        <input title="Username" class="username"><input><input type="password" class="currentPassword">`,
    'does not read the scope of a name as a username': `
        <input type="email" class="username"><input name="user[name]" id="user_name">
        <input type="password" class="newPassword"><button>Sign up</button>`,
    'finds a username whose name has an unrelated scope': `
        <input name="SearchBar$UserName" id="SearchBar_UserName" class="username">
        <input type="password" class="currentPassword">`,
    'ignores a second username after the password': `
        <input name="username" class="username"><input type="password" class="newPassword">
        <input name="messenger_username"><button>Register</button>`,
    'prefers a later email to an unnamed input that is not next to a new password': `
        <input name="a"><input name="surname"><input type="password" class="newPassword">
        <input type="email" class="username">`,
    'reads the role of a password from the text before it': `
        New password <input type="password" class="newPassword">
        Old password <input type="password" class="currentPassword">`,
    'pairs a password with a confirmation that is not adjacent': `
        <input type="password" class="newPassword"><input name="city">
        <input type="password" name="confirm" class="newPassword">`,
    'reads two passwords beside personal details as new in a form that is named login': `<form class="login">
        <input name="firstName"><input type="password" class="newPassword"><input type="password" class="newPassword"></form>`,
    'does not read a heading for registered users as a sign-up': `
        <form><h2>Registered customers</h2><input type="password" class="currentPassword"></form>`,
    'finds the username of a recovery form that also asks for an email and a captcha': `
        <form><input name="username" class="username"><input type="email"><input name="captcha"></form>`,
    'finds the email of a form that sends a password': `
        <form><input type="email" class="username"><button type="submit">Send my password</button></form>`,
    'finds an unnamed username by the title of its page': '<title>Sign in</title><form><input class="username"></form>',
    'ignores an unnamed input outside the sign-in form of its page': `<title>Sign in</title>
        <form><input></form><form><input class="username"><input type="password" class="currentPassword"></form>`,
    'ignores a search form on a sign-in page': '<title>Sign in</title><form action="/search"><input name="s"></form>',
    'ignores the sender of a message': '<form><input name="user_name"><textarea></textarea></form>',
    'ignores a masked PIN beside a password': `
        <input type="password" class="currentPassword"><input type="password" name="pin">`,
    'ignores a newsletter form': '<form><input type="email"><button>Sign up</button></form>',
    'ignores a one-time code': '<form><input name="code"><button>Sign in</button></form>',
    'ignores a masked card code': '<input name="cardNumber"><input type="password" name="cvv">',
    'ignores autocomplete=new-password on a text field': '<input name="street" autocomplete="new-password">',
};

for (const [behavior, html] of Object.entries(PAGES)) {
    test(`findLoginFields ${behavior}`, async ({ page }) => {
        await page.setContent(html);
        await page.evaluate(script);

        const { roles, expectedRoles } = await page.locator('input').evaluateAll(inputs => {
            const fields = window.findLoginFields(document);
            return {
                roles: inputs.map(input => fields.find(field => field.element === input)?.role ?? ''),
                expectedRoles: inputs.map(input => input.className),
            };
        });

        expect(roles).toEqual(expectedRoles);
    });
}
