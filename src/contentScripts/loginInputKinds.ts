import { isVisible, readAttributeWords, readInputHints, readPrecedingText } from './loginDom';
import {
    EMAIL_PATTERN,
    OTHER_SECRET_PATTERN,
    PASSWORD_PATTERN,
    PHONE_PATTERN,
    UNRELATED_FIELD_PATTERN,
    USERNAME_PATTERN,
} from './loginVocabulary';

export type InputKind = 'password' | 'username' | 'email' | 'phone' | 'unknown' | 'unrelated';

/** What an input says about itself, before the rest of its form is considered. */
export interface DescribedInput {
    element: HTMLInputElement;
    kind: InputKind;
    hints: string[];
    /** The `autocomplete` attribute, as words. */
    autocomplete: string;
    isVisible: boolean;
}

/** In order of precedence. */
const PATTERN_BY_TEXT_KIND: [InputKind, RegExp][] = [
    ['unrelated', UNRELATED_FIELD_PATTERN],
    ['username', USERNAME_PATTERN],
    ['email', EMAIL_PATTERN],
    ['phone', PHONE_PATTERN],
];

/** Inputs that have had `type=password`. A "show password" button changes their type to text. */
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

function isPasswordHint(hint: string): boolean {
    return PASSWORD_PATTERN.test(hint) && !OTHER_SECRET_PATTERN.test(hint);
}

function classifyMaskedInput(element: HTMLInputElement, hints: string[], autocomplete: string): InputKind {
    const isOtherSecret =
        element.maxLength === 1 ||
        OTHER_SECRET_PATTERN.test(autocomplete) ||
        (matchesAny(hints, OTHER_SECRET_PATTERN) && !hints.some(isPasswordHint));
    return isOtherSecret ? 'unrelated' : 'password';
}

function findTextKind(texts: string[]): InputKind | undefined {
    return PATTERN_BY_TEXT_KIND.find(([, pattern]) => matchesAny(texts, pattern))?.[0];
}

function classifyTextInput(element: HTMLInputElement, hints: string[], autocomplete: string): InputKind {
    if (autocomplete.includes('username')) {
        return 'username';
    }
    const declaredKind = findTextKind([...hints, autocomplete, element.type]);
    // Pages put autocomplete="new-password" on any field to turn autofill off, so it does not make one a password.
    if (!declaredKind && hints.some(isPasswordHint) && !matchesAny(hints, OTHER_SECRET_PATTERN)) {
        return 'password';
    }
    return declaredKind ?? findTextKind([readPrecedingText(element)]) ?? 'unknown';
}

export function describeInput(element: HTMLInputElement): DescribedInput {
    if (element.type === 'password') {
        maskedInputs.add(element);
    }
    const hints = readInputHints(element);
    const [autocomplete = ''] = readAttributeWords(element, ['autocomplete']);
    const classifyInput = maskedInputs.has(element) ? classifyMaskedInput : classifyTextInput;
    const kind = classifyInput(element, hints, autocomplete);
    return { element, kind, hints, autocomplete, isVisible: isVisible(element) };
}
