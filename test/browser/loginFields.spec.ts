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
