import { TEST_LOGINS, type TestLogin } from '../testSite/testLogins';

// A test changes each of these two accounts, so no other test uses them.
export const TWO_FACTOR_LOGIN: TestLogin = { username: 'frank', password: 'frank-password' };
export const PASSWORD_CHANGE_LOGIN: TestLogin = { username: 'grace', password: 'grace-password' };

/** Accounts of both Gitea and Django's admin. */
export const SITE_LOGINS: TestLogin[] = [
    ...TEST_LOGINS,
    { username: 'carol', password: 'carol-password' },
    TWO_FACTOR_LOGIN,
    PASSWORD_CHANGE_LOGIN,
];

/** Accounts of the identity provider, which accepts any password. Gitea registers each at its first sign-in. */
export const SINGLE_SIGN_ON_LOGINS: TestLogin[] = [
    { username: 'dana', password: 'dana-password' },
    { username: 'erin', password: 'erin-password' },
];
