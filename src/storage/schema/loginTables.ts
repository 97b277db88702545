import type { SavedLogin } from '../../types/logins';

export interface LoginRow extends Omit<SavedLogin, 'isDraft'> {
    isDraft: number;
    /** The registrable domain of `origin`. */
    site: string;
    /** The normalized username and host. SQLite's own case folding covers ASCII only. */
    searchText: string;
}

export interface LoginTables {
    logins: LoginRow;
    /** The origins for which the user chose "Never for this site". */
    loginExclusions: { spaceId: string; origin: string };
    /** Secrets that may exist but that no login refers to. Triggers on `logins` keep this table current. */
    unreferencedSecrets: { secretRef: string };
}
