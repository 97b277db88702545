// Most of these hold passwords, so they belong in component state only.
import type { LoginCredentials } from './logins';

/** What tells the user which item of a file is meant. */
export interface RowLabel {
    /** One-based, as a spreadsheet numbers the rows of a CSV file. In a JSON file, the item's position. */
    rowNumber: number;
    /** The item's name in the exporting app, or empty. */
    title: string;
}

/** One item of an export in any format, before validation. A value that the item lacks is an empty string. */
export interface LoginRecord extends RowLabel {
    addresses: string[];
    username: string;
    password: string;
    note: string;
    /** A setup key or an `otpauth:` link. */
    totp: string;
    /** True if the item has a value that none of the fields above takes. */
    hasCustomFields: boolean;
    /** True if the values may be in the wrong fields. */
    isMalformed?: boolean;
    /** Set if the file itself rules the item out. Its values are then left empty. */
    skipReason?: SkipReason;
    /** What else the item has that a login cannot hold. */
    omissions?: PartialReason[];
}

export interface FileLogin extends Required<LoginCredentials>, RowLabel {}

export type SkipReason =
    'malformed' | 'unreadable' | 'trashed' | 'notLogin' | 'noWebAddress' | 'noPassword' | 'tooLong' | 'invalidEncoding';

/** Why a row whose login is imported still leaves something behind. */
export type PartialReason =
    'customFields' | 'unsupportedCode' | 'invalidNote' | 'passkey' | 'oldPasswords' | 'attachments';

export interface OmittedRow extends RowLabel {
    reasons: (SkipReason | PartialReason | 'unselected')[];
    /** True if deleting the file could lose a secret. */
    hasSecret: boolean;
}

export interface RowOmissions {
    /** The rows that give no login. */
    skippedRows: OmittedRow[];
    partialRows: OmittedRow[];
}

/**
 * - `conflict`: the Space has the account with another password or one-time code.
 * - `repair`: the entry supplies a secret that the saved login can no longer read.
 * - `extension`: the entry adds a note or a one-time code to the saved login.
 * - `duplicate`: the Space or an earlier entry has all of it.
 */
export type ImportStatus = 'conflict' | 'repair' | 'extension' | 'new' | 'duplicate';

export interface ImportEntry extends FileLogin {
    status: ImportStatus;
    /** True if another entry has different secrets for the same account. Only one of them can be imported. */
    hasAlternative: boolean;
}

export interface ImportPreview extends RowOmissions {
    entries: ImportEntry[];
}

export interface ImportSummary {
    addedCount: number;
    updatedCount: number;
    /** The entries that were not stored because a write failed or the user cancelled. */
    failedCount: number;
}
