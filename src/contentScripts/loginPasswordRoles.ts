import { readSurroundingText } from './loginDom';
import { type DescribedInput, matchesAny } from './loginInputKinds';
import {
    findPeer,
    findPurpose,
    type FormSection,
    listPeers,
    readButtonLabels,
    readFormHints,
    readPageHints,
    readSectionHints,
} from './loginSections';
import {
    CONFIRMATION_PATTERN,
    CURRENT_PASSWORD_PATTERN,
    NEW_PASSWORD_PATTERN,
    PASSWORD_REQUIREMENT_PATTERN,
    PERSONAL_DETAIL_PATTERN,
    SIGN_IN_TEXT_PATTERN,
    SIGN_UP_TEXT_PATTERN,
} from './loginVocabulary';

/** A sign-in form has a username, a password and at most a captcha and one more input. */
const MAX_SIGN_IN_INPUT_COUNT = 4;

/** A page's title is not enough, since a sign-up page can have a sign-in form in its header. */
const MIN_NEW_PASSWORD_SCORE = 2;

function isNamed({ hints, labels, precedingText }: DescribedInput, pattern: RegExp): boolean {
    return matchesAny(labels.length > 0 ? hints : [...hints, precedingText], pattern);
}

export function isConfirmation(input: DescribedInput): boolean {
    return isNamed(input, CONFIRMATION_PATTERN);
}

/** True for a password that the next one repeats, and for that repetition. Other inputs can lie between them. */
function isTypedTwice(password: DescribedInput, section: FormSection): boolean {
    const passwords = listPeers(password, section).filter(peer => peer.kind === 'password');
    const index = passwords.indexOf(password);
    const next = passwords.at(index + 1);
    return (index > 0 && isConfirmation(password)) || (next !== undefined && isConfirmation(next));
}

function scorePurpose(hints: string[]): number {
    const purpose = findPurpose(hints);
    return purpose ? { signUp: 1, signIn: -1 }[purpose] : 0;
}

/**
 * Sums the evidence that a form's password is a new one. No signal decides alone: sign-in forms use
 * autocomplete="new-password" to turn autofill off, and sign-up forms link to the sign-in.
 */
function scoreNewPassword(password: DescribedInput, section: FormSection): number {
    const { element, hints, autocomplete } = password;
    const peers = listPeers(password, section);
    const text = readSurroundingText(element);
    const hasSignUpInputs =
        peers.length > MAX_SIGN_IN_INPUT_COUNT ||
        ['username', 'email'].every(kind => peers.some(peer => peer.kind === kind)) ||
        peers.filter(peer => peer.kind === 'email').length > 1 ||
        peers.some(peer => matchesAny(peer.hints, PERSONAL_DETAIL_PATTERN));
    return (
        4 * scorePurpose(readButtonLabels(section).slice(0, 1)) +
        2 * scorePurpose([...readFormHints(section), ...hints]) +
        scorePurpose(readPageHints(document)) +
        4 * Number(autocomplete.includes('new password') || element.hasAttribute('passwordrules')) +
        4 * Number(hasSignUpInputs) +
        2 * Number(matchesAny([...hints, text], PASSWORD_REQUIREMENT_PATTERN)) +
        Number(SIGN_UP_TEXT_PATTERN.test(text)) -
        4 * Number(autocomplete.includes('current password')) -
        3 * Number(SIGN_IN_TEXT_PATTERN.test(text))
    );
}

export function isNewPassword(password: DescribedInput, section: FormSection): boolean {
    // 1. The field's own name or label.
    const isNamedNew = isNamed(password, NEW_PASSWORD_PATTERN);
    if (isNamedNew !== isNamed(password, CURRENT_PASSWORD_PATTERN)) {
        return isNamedNew;
    }

    // 2. Only a new password is typed twice.
    if (isTypedTwice(password, section)) {
        return true;
    }

    // 3. Adjacent passwords are (current, new, confirmation), (current, new) or (new, confirmation).
    const purpose = findPurpose([...readSectionHints(section), ...password.hints]);
    const isScoredNew = scoreNewPassword(password, section) >= MIN_NEW_PASSWORD_SCORE;
    const isDeclaredCurrent =
        (purpose === 'signIn' && !isScoredNew) || password.autocomplete.includes('current password');
    const [previous, next, afterNext] = [-1, 1, 2].map(offset => findPeer(password, section, offset));
    if (previous?.kind === 'password') {
        return !isDeclaredCurrent;
    }
    if (next?.kind === 'password') {
        const precedesNewPassword = afterNext?.kind === 'password' || isNamed(next, NEW_PASSWORD_PATTERN);
        return !(isDeclaredCurrent || precedesNewPassword);
    }

    // 4. The rest of the form.
    return isScoredNew;
}
