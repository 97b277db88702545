import { PASSWORD_CHARACTER_CLASSES, PREFERRED_PASSWORD_LENGTH } from '../../constants/passwordCharacters';
import type { PasswordConstraints, PatternLimits } from '../../types/loginMessages';

const { lower, upper, digit, special } = PASSWORD_CHARACTER_CLASSES;

/** The character classes that a `pattern` is tried with, strongest first. */
const CLASS_COMBINATIONS = [[lower, upper, digit], [lower, digit], [upper, digit], [lower, upper], [digit]];

const MAX_SAMPLE_LENGTH = 64;

/** Returns `length` characters, taken from each of `classes` in turn. */
function buildSample(classes: string[], length: number): string {
    return Array.from({ length }, (_item, index) => {
        const characters = classes[index % classes.length];
        return characters[index % characters.length];
    }).join('');
}

/** Lists the preferred length, then each shorter one, then each longer one. */
function listSampleLengths(): number[] {
    const lengths = Array.from({ length: MAX_SAMPLE_LENGTH }, (_item, index) => index + 1);
    return [...lengths.slice(0, PREFERRED_PASSWORD_LENGTH).reverse(), ...lengths.slice(PREFERRED_PASSWORD_LENGTH)];
}

/** Finds a length and characters that `pattern` accepts. It runs here, where a slow expression cannot block the app. */
export function probePattern({ pattern, minLength, maxLength }: PasswordConstraints): PatternLimits | null {
    const probeInput = Object.assign(document.createElement('input'), { pattern });
    const isAccepted = (classes: string[], length: number): boolean => {
        probeInput.value = buildSample(classes, length);
        return probeInput.validity.valid;
    };
    const lengths = listSampleLengths().filter(length => length >= (minLength ?? 0) && length <= (maxLength ?? length));
    for (const length of lengths) {
        for (const classes of CLASS_COMBINATIONS) {
            const symbols = [...special].filter(symbol => isAccepted([...classes, symbol], length));
            if (symbols.length > 0 || isAccepted(classes, length)) {
                return { length, characters: [...classes, ...symbols].join('') };
            }
        }
    }
    return null;
}
