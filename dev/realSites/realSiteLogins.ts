import { TEST_LOGINS, type TestLogin } from '../testSite/testLogins';

/** Accounts of both Gitea and Django's admin. */
export const SITE_LOGINS: TestLogin[] = [...TEST_LOGINS, { username: 'carol', password: 'carol-password' }];

/** Accounts of the identity provider, which accepts any password. Gitea registers each at its first sign-in. */
export const SINGLE_SIGN_ON_LOGINS: TestLogin[] = [
    { username: 'dana', password: 'dana-password' },
    { username: 'erin', password: 'erin-password' },
];
