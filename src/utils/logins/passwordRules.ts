import { PASSWORD_CHARACTER_CLASSES } from '../../constants/passwordCharacters';

/** The `passwordrules` attribute, as apple/password-manager-resources documents it. */
export interface PasswordRules {
    minLength: number;
    maxLength: number;
    /** The longest run of one character. */
    maxConsecutive: number;
    /** A password has a character from each of these. */
    requiredSets: string[];
    allowedCharacters: string;
}

const ALL_CHARACTERS = Object.values(PASSWORD_CHARACTER_CLASSES).join('');

const CHARACTERS_BY_CLASS_NAME = new Map(
    Object.entries({ ...PASSWORD_CHARACTER_CLASSES, 'ascii-printable': ALL_CHARACTERS, unicode: ALL_CHARACTERS }),
);

// A custom class such as `[-;,]]` can hold the separators, and a bracket as its last character.
const RULE_PATTERN = /([a-z-]+)\s*:((?:\[[^\]]*\]\]?|[^;[])*)/gi;
const CLASS_PATTERN = /\[([^\]]*\]?)\]|[a-z-]+/gi;

function parseCharacterSet(value: string): string {
    const characters = Array.from(
        value.matchAll(CLASS_PATTERN),
        ([name, literals]) => literals ?? CHARACTERS_BY_CLASS_NAME.get(name.toLowerCase()) ?? '',
    ).join('');
    return [...ALL_CHARACTERS].filter(character => characters.includes(character)).join('');
}

/** Unknown rules and classes are ignored. */
export function parsePasswordRules(text: string): PasswordRules {
    const rules = [...text.matchAll(RULE_PATTERN)];
    const listValues = (ruleName: string): string[] =>
        rules.filter(([, name]) => name.toLowerCase() === ruleName).map(([, , value]) => value);
    const listNumbers = (ruleName: string): number[] =>
        listValues(ruleName)
            .map(Number)
            .filter(number => Number.isInteger(number) && number > 0);
    const listSets = (ruleName: string): string[] => listValues(ruleName).map(parseCharacterSet).filter(Boolean);

    const requiredSets = listSets('required');
    return {
        minLength: Math.max(0, ...listNumbers('minlength')),
        maxLength: Math.min(...listNumbers('maxlength')),
        maxConsecutive: Math.min(...listNumbers('max-consecutive')),
        requiredSets,
        allowedCharacters: [...requiredSets, ...listSets('allowed')].join('') || ALL_CHARACTERS,
    };
}
