import {
    NO_PASSWORD_CONSTRAINTS,
    PASSWORD_CHARACTER_CLASSES,
    PREFERRED_PASSWORD_LENGTH,
} from '../../constants/passwordCharacters';
import type { PasswordConstraints, PatternLimits } from '../../types/loginMessages';
import { RefusalError } from '../refusalError';
import { parsePasswordRules } from './passwordRules';

/** React Native has this global through react-native-get-random-values. */
declare const crypto: { getRandomValues(array: Uint32Array): Uint32Array };

/** Without look-alike characters or rare symbols, since a password is sometimes typed on another device. */
const PREFERRED_CHARACTERS = 'abcdefghijkmnopqrstuvwxyzABCDEFGHJKLMNPQRSTUVWXYZ23456789-_!';

const MAX_LENGTH = 256;
const MAX_ATTEMPT_COUNT = 1_000;

function pickIndex(length: number): number {
    return crypto.getRandomValues(new Uint32Array(1))[0] % length;
}

function intersectCharacters(first: string, second: string): string {
    return [...first].filter(character => second.includes(character)).join('');
}

function narrowToPreferred(characters: string): string {
    return intersectCharacters(characters, PREFERRED_CHARACTERS) || characters;
}

/** Returns one random character from each of `characterSets`, in random order but with a letter first. */
function drawPassword(characterSets: string[]): string {
    const characters: string[] = [];
    for (const characterSet of characterSets) {
        characters.splice(pickIndex(characters.length + 1), 0, characterSet[pickIndex(characterSet.length)]);
    }
    return characters.join('').replace(/^([^a-z]+)(.*)/i, '$2$1');
}

function measureLongestRun(password: string): number {
    return Math.max(...Array.from(password.matchAll(/(.)\1*/g), ([run]) => run.length));
}

/** Returns a random password that satisfies `constraints`, with two characters of each class that they allow. */
export function generatePassword(
    constraints: PasswordConstraints = NO_PASSWORD_CONSTRAINTS,
    patternLimits: PatternLimits | null = null,
): string {
    const rules = parsePasswordRules(constraints.rules);
    const minLength = Math.max(constraints.minLength ?? 0, rules.minLength, rules.requiredSets.length);
    const maxLength = Math.min(constraints.maxLength ?? Infinity, rules.maxLength, MAX_LENGTH);
    const length = Math.min(Math.max(patternLimits?.length ?? PREFERRED_PASSWORD_LENGTH, minLength), maxLength);

    const allowed = intersectCharacters(rules.allowedCharacters, patternLimits?.characters ?? rules.allowedCharacters);
    const narrowSet = (characters: string): string => narrowToPreferred(intersectCharacters(characters, allowed));
    const requiredSets = rules.requiredSets.map(narrowSet);
    const classSets = Object.values(PASSWORD_CHARACTER_CLASSES).map(narrowSet).filter(Boolean);
    const fillerSets = Array<string>(length).fill(classSets.join(''));
    const characterSets = [...requiredSets, ...classSets, ...classSets, ...fillerSets].slice(0, length);

    const isSatisfiable = minLength <= maxLength && characterSets.every(Boolean);
    for (let attemptIndex = 0; isSatisfiable && attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
        const password = drawPassword(characterSets);
        if (measureLongestRun(password) <= rules.maxConsecutive) {
            return password;
        }
    }
    throw new RefusalError("Atoll can't make a password that fits this site's rules. Type one instead.");
}
