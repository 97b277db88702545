import { MAX_NOTE_LENGTH, MAX_PASSWORD_LENGTH, MAX_USERNAME_LENGTH } from '../../constants/loginLimits';
import type { LoginCredentials } from '../../types/logins';
import { formatCount } from '../formatCount';
import { parseLoginOrigin } from './loginOrigin';
import { parseTotpSecret } from './totp';

export interface LoginFormValues {
    address: string;
    username: string;
    password: string;
    /** A setup key or an `otpauth:` link. Empty keeps the stored secret. */
    totp?: string;
    /** Undefined until the user edits it, which keeps the stored note. */
    note?: string;
}

export interface LoginFormResult {
    /** Null if there is an error. */
    credentials: LoginCredentials | null;
    errors: Record<keyof LoginFormValues, string | null>;
}

function validateLength(text: string, maxLength: number): string | null {
    return text.length > maxLength ? `Use up to ${formatCount(maxLength, 'character')}.` : null;
}

/** Returns the user-facing error, or null. A username may be empty. */
function validateUsername(username: string): string | null {
    return validateLength(username, MAX_USERNAME_LENGTH);
}

/** Validates the login editor's fields. The password is kept exactly as typed. */
export function validateLoginForm(
    { address, username, password, totp = '', note }: LoginFormValues,
    isPasswordRequired: boolean,
): LoginFormResult {
    const origin = parseLoginOrigin(address);
    const totpUri = totp.trim() ? parseTotpSecret(totp) : undefined;
    const isPasswordMissing = isPasswordRequired && !password;
    const errors = {
        address: origin ? null : 'Enter a web address, such as example.com.',
        username: validateUsername(username),
        password: isPasswordMissing ? 'Enter a password.' : validateLength(password, MAX_PASSWORD_LENGTH),
        totp: totpUri === null ? "Paste the site's whole setup key, or its link for time-based codes." : null,
        note: validateLength(note ?? '', MAX_NOTE_LENGTH),
    };
    if (origin === null || totpUri === null || Object.values(errors).some(Boolean)) {
        return { credentials: null, errors };
    }
    return { credentials: { origin, username: username.trim(), password, totpUri, note: note?.trim() }, errors };
}
