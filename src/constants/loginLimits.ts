export const MAX_LOGIN_FILE_MEGABYTES = 10;

export const MAX_LOGIN_FILE_ROW_COUNT = 5_000;

export const MAX_LOGIN_CSV_COLUMN_COUNT = 500;

export const MAX_USERNAME_LENGTH = 1_000;

export const MAX_PASSWORD_LENGTH = 10_000;

export const MAX_NOTE_LENGTH = 50_000;

export const MAX_TOTP_URI_LENGTH = 4_000;

/** How long a username from step one, or a submitted password that awaits an answer, stays in memory. */
export const SIGN_IN_TIMEOUT_MS = 10 * 60_000;
