import { MAX_PASSWORD_LENGTH, MAX_USERNAME_LENGTH } from '../../constants/loginLimits';
import type { LoginCredentials } from '../../types/logins';
import { formatCount } from '../formatCount';
import { parseLoginOrigin } from './loginOrigin';

export interface LoginFormValues {
    address: string;
    username: string;
    password: string;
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
export function validateUsername(username: string): string | null {
    return validateLength(username, MAX_USERNAME_LENGTH);
}

/** Validates the login editor's fields. The password is kept exactly as typed. */
export function validateLoginForm(
    { address, username, password }: LoginFormValues,
    isPasswordRequired: boolean,
): LoginFormResult {
    const origin = parseLoginOrigin(address);
    const isPasswordMissing = isPasswordRequired && !password;
    const errors = {
        address: origin ? null : 'Enter a web address, such as example.com.',
        username: validateUsername(username),
        password: isPasswordMissing ? 'Enter a password.' : validateLength(password, MAX_PASSWORD_LENGTH),
    };
    const isValid = origin !== null && !errors.username && !errors.password;
    return { credentials: isValid ? { origin, username: username.trim(), password } : null, errors };
}
