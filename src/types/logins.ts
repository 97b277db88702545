export interface LoginAccount {
    origin: string;
    username: string;
}

/** Never stored in SQLite, Redux or navigation params, and never logged. */
export interface LoginCredentials extends LoginAccount {
    password: string;
    note?: string;
    /** A result of `parseTotpSecret`. */
    totpUri?: string;
}

/** A login with no note or TOTP secret has an empty string for it. */
export type LoginSecrets = Required<Omit<LoginCredentials, keyof LoginAccount>>;

/** Null stands for a secret that cannot be read. */
export type StoredSecrets = Record<keyof LoginSecrets, string | null>;

/** An absent field keeps the stored secret. An empty `note` or `totpUri` removes it. */
export interface SecretChanges extends Partial<LoginSecrets> {
    previousPassword?: string;
}

export interface OneTimeCode {
    code: string;
    expiresAt: number;
    periodMs: number;
}

/** An `otpauth:` link that the user tapped in a page on `origin`. Its URL holds the secret, so it is kept apart. */
export interface TotpLink extends LoginAccount {
    pageId: string;
    spaceId: string;
}

export interface SavedLogin extends LoginAccount {
    id: string;
    spaceId: string;
    /** The password's key in the `SecretStore`. */
    secretRef: string;
    /** The key of the password that the last update replaced. */
    previousSecretRef: string | null;
    /** The keys of the note and of the TOTP URI. Null if the login has none. */
    noteSecretRef: string | null;
    totpSecretRef: string | null;
    /** True for a generated password that has been filled but not yet saved to an account. */
    isDraft: boolean;
    passwordChangedAt: number;
    lastUsedAt: number | null;
}
