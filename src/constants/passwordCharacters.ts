import type { PasswordConstraints } from '../types/loginMessages';

/** The classes of the `passwordrules` attribute. `special` omits the space, which sites trim. */
export const PASSWORD_CHARACTER_CLASSES = {
    lower: 'abcdefghijklmnopqrstuvwxyz',
    upper: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
    digit: '0123456789',
    special: '!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~',
};

export const PREFERRED_PASSWORD_LENGTH = 20;

export const NO_PASSWORD_CONSTRAINTS: PasswordConstraints = {
    minLength: null,
    maxLength: null,
    rules: '',
    pattern: '',
};
