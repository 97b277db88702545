import type { LoginFieldRole } from './loginMessages';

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

/** A focused login field that awaits a reply. The engine reported `origin`. */
export interface FillRequest {
    pageId: string;
    spaceId: string;
    messageId: string;
    origin: string;
    role: LoginFieldRole;
    maxLength: number | null;
}

/** What the user is shown of a submitted login. Its password is kept apart, outside Redux. */
export interface SaveOffer {
    pageId: string;
    spaceId: string;
    origin: string;
    username: string;
    /** The login whose password would be replaced, or null for a new login. */
    updatedLoginId: string | null;
}

/** `conflict`: the Space, or an earlier row of the file, has this account with another password. */
export type ImportStatus = 'new' | 'conflict' | 'duplicate';

export interface ImportEntry extends LoginCredentials {
    status: ImportStatus;
}
