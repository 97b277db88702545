import { type LabelIndex, normalizeWords, readAttributeWords, readInputLabels, readPrecedingText } from './loginDom';
import { isVisible } from './loginVisibility';
import {
    CODE_PATTERN,
    EMAIL_PATTERN,
    ONE_TIME_CODE_PATTERN,
    OTHER_SECRET_PATTERN,
    PASSWORD_PATTERN,
    PERSONAL_DETAIL_PATTERN,
    PHONE_PATTERN,
    UNRELATED_FIELD_PATTERN,
    USERNAME_PATTERN,
} from './loginVocabulary';

/** A `pin` is a masked code, which is a password only beside the account that it signs in. */
export type InputKind = 'password' | 'pin' | 'username' | 'email' | 'phone' | 'unknown' | 'unrelated';

/** The texts that describe an input, as words. */
interface InputTexts {
    element: HTMLInputElement;
    labels: string[];
    /** Its name and id, then `labels`. */
    hints: string[];
    /** Less reliable than `hints`, since it can be a heading. */
    precedingText: string;
    autocomplete: string;
}

/** What an input says about itself, before the rest of its form is considered. */
export interface DescribedInput extends InputTexts {
    kind: InputKind;
    isVisible: boolean;
}

/** In order of precedence. */
const PATTERN_BY_TEXT_KIND: [InputKind, RegExp][] = [
    ['unrelated', UNRELATED_FIELD_PATTERN],
    ['unrelated', PERSONAL_DETAIL_PATTERN],
    ['username', USERNAME_PATTERN],
    ['email', EMAIL_PATTERN],
    ['phone', PHONE_PATTERN],
];

/** The whole name or id of a password field that the page renders revealed. */
const PASSWORD_NAME_PATTERN = /^((user|login|current|new|confirm) )*(pass ?word|passwd|pwd)$/;

/** Captures the last part of a name such as `user[city]`, `user.city` or `Login$City`. */
const SCOPED_NAME_PATTERN = /[[.$:]([^[\].$:]+)\]?$/;

/** Inputs that have been masked. A "show password" button changes their type to text. */
const maskedInputs = new WeakSet<Node>();

/** Records passwords that are revealed before they first get focus. */
export function observePasswordReveals(): void {
    const observer = new MutationObserver(mutations => {
        mutations.filter(({ oldValue }) => oldValue === 'password').forEach(({ target }) => maskedInputs.add(target));
    });
    observer.observe(document, { subtree: true, attributeFilter: ['type'], attributeOldValue: true });
}

export function matchesAny(texts: string[], pattern: RegExp): boolean {
    return texts.some(text => pattern.test(text));
}

function isNumeric(element: HTMLInputElement): boolean {
    return element.inputMode === 'numeric' || element.type === 'tel';
}

function isPasswordHint(hint: string): boolean {
    return PASSWORD_PATTERN.test(hint) && !OTHER_SECRET_PATTERN.test(hint);
}

function classifyMaskedInput({ element, hints, precedingText, autocomplete }: InputTexts): InputKind {
    const texts = [...hints, precedingText];
    if (element.maxLength === 1 || matchesAny(hints, ONE_TIME_CODE_PATTERN)) {
        return 'unrelated';
    }
    // Pages put autocomplete="one-time-code" on a password to turn autofill off, so its own name comes first.
    if (texts.some(isPasswordHint) && !(isNumeric(element) && matchesAny([...texts, autocomplete], CODE_PATTERN))) {
        return 'password';
    }
    if (matchesAny([...texts, autocomplete], OTHER_SECRET_PATTERN)) {
        return 'unrelated';
    }
    const isCode = isNumeric(element) || matchesAny(texts, CODE_PATTERN);
    return isCode && !autocomplete.includes('current password') ? 'pin' : 'password';
}

function findTextKind(texts: string[]): InputKind | undefined {
    return PATTERN_BY_TEXT_KIND.find(([, pattern]) => matchesAny(texts, pattern))?.[0];
}

/** The scope of a name, which the id repeats, is shared by the form's inputs: `user[name]` need not be a username. */
function findDeclaredKind({ element, hints, labels, autocomplete }: InputTexts): InputKind | undefined {
    const kind = findTextKind([...hints, autocomplete, element.type]);
    const unscopedName = normalizeWords(SCOPED_NAME_PATTERN.exec(element.name)?.[1]);
    const unscopedHints = hints.map(hint => (hint.endsWith(` ${unscopedName}`) ? unscopedName : hint));
    const unscopedKind = findTextKind([...unscopedHints, ...labels, autocomplete, element.type]);
    // A scope can still give any other kind, as in `search[text]` or `email[first]`.
    return unscopedKind ?? (kind === 'username' ? undefined : kind);
}

function classifyTextInput(input: InputTexts): InputKind {
    const { element, labels, hints, precedingText, autocomplete } = input;
    // The rest of such a label is help text, as in "Username (not your real name)".
    if (autocomplete.includes('username') || labels.some(label => label.startsWith('username'))) {
        return 'username';
    }
    const declaredKind = findDeclaredKind(input);
    // Pages put autocomplete="new-password" on any field to turn autofill off, so it does not make one a password.
    const isDeclaredPassword =
        matchesAny(readAttributeWords(element, ['name', 'id']), PASSWORD_NAME_PATTERN) ||
        (autocomplete.includes('password') && hints.some(isPasswordHint));
    if (!declaredKind && isDeclaredPassword && !matchesAny(hints, OTHER_SECRET_PATTERN)) {
        return 'password';
    }
    return declaredKind ?? findTextKind([precedingText, normalizeWords(element.title)]) ?? 'unknown';
}

export function describeInput(element: HTMLInputElement, labelIndex: LabelIndex): DescribedInput {
    if (element.type === 'password' || getComputedStyle(element).getPropertyValue('-webkit-text-security') === 'disc') {
        maskedInputs.add(element);
    }
    const labels = readInputLabels(element, labelIndex);
    const hints = [...readAttributeWords(element, ['name', 'id', 'formcontrolname']), ...labels];
    const [autocomplete = ''] = readAttributeWords(element, ['autocomplete']);
    const input = { element, labels, hints, precedingText: readPrecedingText(element), autocomplete };
    const kind = maskedInputs.has(element) ? classifyMaskedInput(input) : classifyTextInput(input);
    return { ...input, kind, isVisible: isVisible(element) };
}
