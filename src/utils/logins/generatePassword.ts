/** React Native has this global through react-native-get-random-values. */
declare const crypto: { getRandomValues(array: Uint32Array): Uint32Array };

/** Without look-alike characters, since a password is sometimes typed on another device. */
const ALPHABET = 'abcdefghijkmnopqrstuvwxyzABCDEFGHJKLMNPQRSTUVWXYZ23456789-_!';

const REQUIRED_CLASS_PATTERNS = [/^[a-z]/i, /[a-z]/, /[A-Z]/, /\d/, /[-_!]/];

const DEFAULT_LENGTH = 20;

/** A shorter field, such as one for a PIN, is offered no generated password. */
export const MIN_GENERATED_PASSWORD_LENGTH = 8;

/** Returns a random password that starts with a letter and has both cases, a digit and a symbol. */
export function generatePassword(maxLength: number | null = null): string {
    const length = Math.max(MIN_GENERATED_PASSWORD_LENGTH, Math.min(DEFAULT_LENGTH, maxLength ?? DEFAULT_LENGTH));
    const randomValues = crypto.getRandomValues(new Uint32Array(length));
    const password = Array.from(randomValues, value => ALPHABET[value % ALPHABET.length]).join('');
    return REQUIRED_CLASS_PATTERNS.every(pattern => pattern.test(password)) ? password : generatePassword(maxLength);
}
