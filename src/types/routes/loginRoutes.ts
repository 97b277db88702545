import type { SavedLogin } from '../logins';

/** Only `Passwords` is an entry point: it owns the lock that the other screens depend on. */
export type LoginRoutes = {
    Passwords: { spaceId: string; startsExport?: boolean };
    LoginDetails: { spaceId: string; loginId: string };
    LoginEditor: { spaceId: string; login?: Pick<SavedLogin, 'id' | 'origin' | 'username'> };
    LoginImport: { spaceId: string };
    LoginExclusions: { spaceId: string };
};
