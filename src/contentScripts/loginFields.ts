import type { LoginFieldRole } from '../types/loginMessages';
import { findOwnerForm, listControls } from './loginDom';
import { type DescribedInput, type InputKind, matchesAny } from './loginInputKinds';
import {
    findPurpose,
    type FormSection,
    groupControlsByForm,
    readPageHints,
    readSectionHints,
    splitIntoSections,
} from './loginSections';
import {
    ACCOUNT_STEP_PATTERN,
    CODE_PATTERN,
    CONFIRMATION_PATTERN,
    CURRENT_PASSWORD_PATTERN,
    NEW_PASSWORD_PATTERN,
    SIGN_IN_PATTERN,
} from './loginVocabulary';

export interface LoginField {
    element: HTMLInputElement;
    role: LoginFieldRole;
}

/** The kinds of input that identify an account, most specific first. */
const IDENTIFIER_KINDS: InputKind[] = ['username', 'email', 'phone'];

/** A sign-in form has a username, a password and at most a captcha and one more input. */
const MAX_SIGN_IN_INPUT_COUNT = 4;

/** Step one of a sign-in has a username and at most a captcha. */
const MAX_STEP_INPUT_COUNT = 2;

function isPassword(input: DescribedInput): boolean {
    return input.kind === 'password';
}

/** Lists the inputs that are shown or hidden along with `input`, which leaves out decoys and other steps. */
function listPeers(input: DescribedInput, section: FormSection): DescribedInput[] {
    return section.inputs.filter(peer => peer.isVisible === input.isVisible);
}

function findPeer(input: DescribedInput, section: FormSection, offset: number): DescribedInput | undefined {
    const peers = listPeers(input, section);
    return peers[peers.indexOf(input) + offset];
}

function isConfirmation(input: DescribedInput): boolean {
    return matchesAny(input.hints, CONFIRMATION_PATTERN);
}

function isNewPassword(password: DescribedInput, section: FormSection): boolean {
    // 1. The field's own name or label.
    const isNamedNew = matchesAny(password.hints, NEW_PASSWORD_PATTERN);
    if (isNamedNew !== matchesAny(password.hints, CURRENT_PASSWORD_PATTERN)) {
        return isNamedNew;
    }

    // 2. Adjacent passwords are (current, new, confirmation), (current, new) or (new, confirmation).
    const purpose = findPurpose([...readSectionHints(section), ...password.hints]);
    const isDeclaredCurrent = purpose === 'signIn' || password.autocomplete.includes('current password');
    const [previous, next, afterNext] = [-1, 1, 2].map(offset => findPeer(password, section, offset));
    if (previous?.kind === 'password') {
        return isConfirmation(password) || !isDeclaredCurrent;
    }
    if (next?.kind === 'password') {
        const precedesNewPassword = afterNext?.kind === 'password' || matchesAny(next.hints, NEW_PASSWORD_PATTERN);
        return isConfirmation(next) || !(isDeclaredCurrent || precedesNewPassword);
    }

    // 3. A single password. Sign-in forms use autocomplete="new-password" to turn autofill off, so purpose comes first.
    const isDeclaredNew = purpose === 'signUp' || password.autocomplete.includes('new password');
    const hasSignUpInputs =
        listPeers(password, section).length > MAX_SIGN_IN_INPUT_COUNT ||
        (previous !== undefined && isConfirmation(previous));
    return !isDeclaredCurrent && (isDeclaredNew || hasSignUpInputs);
}

/** Returns the first of `inputs` that has the earliest kind in `kinds`. */
function findByKind(inputs: DescribedInput[], kinds: InputKind[]): DescribedInput | undefined {
    return kinds.flatMap(kind => inputs.filter(input => input.kind === kind))[0];
}

/** Returns the nearest input of the most specific kind, preferring the inputs before `password`. */
function findUsernameFor(password: DescribedInput, section: FormSection): DescribedInput | undefined {
    const inputs = password.isVisible ? listPeers(password, section) : section.inputs;
    const preceding = inputs.slice(0, inputs.indexOf(password)).reverse();
    const isSignInPair = section.form !== null && inputs.length === 2 && !isNewPassword(password, section);
    return (
        findByKind(preceding, [...IDENTIFIER_KINDS, 'unknown']) ??
        findByKind(section.inputs, IDENTIFIER_KINDS) ??
        (isSignInPair ? findByKind(preceding, ['unrelated']) : undefined)
    );
}

/** Decides for a section that has no password, such as step one of a two-step sign-in. */
function isStandaloneUsername(input: DescribedInput, section: FormSection): boolean {
    const sectionHints = [...readSectionHints(section), ...input.hints];
    const hints = [...sectionHints, ...readPageHints(input.element.ownerDocument)];
    const isSignIn = findPurpose(sectionHints) === 'signIn';
    const peers = listPeers(input, section).filter(peer => !isSignIn || peer.kind !== 'unrelated');
    const isAccountStep = peers.length <= MAX_STEP_INPUT_COUNT && !matchesAny(input.hints, CODE_PATTERN);
    switch (input.kind) {
        case 'username':
            return isAccountStep || input.autocomplete.includes('username') || findPurpose(hints) !== null;
        case 'unknown':
            return isAccountStep && findPurpose(hints) === 'signIn';
        default:
            return (
                isAccountStep && (matchesAny(hints, SIGN_IN_PATTERN) || matchesAny(sectionHints, ACCOUNT_STEP_PATTERN))
            );
    }
}

function findStandaloneUsername(section: FormSection): DescribedInput | undefined {
    const visibleInputs = section.inputs.filter(input => input.isVisible);
    const input = findByKind(visibleInputs.length > 0 ? visibleInputs : section.inputs, [
        ...IDENTIFIER_KINDS,
        'unknown',
    ]);
    return input && isStandaloneUsername(input, section) ? input : undefined;
}

/** Of two adjacent inputs that are named like a username, the first is a display name or an organization's id. */
function precedesUsername(input: DescribedInput, section: FormSection): boolean {
    const next = findPeer(input, section, 1);
    return next?.kind === 'username' && !isConfirmation(next);
}

function findUsernames(section: FormSection): DescribedInput[] {
    const { inputs, firstStepInputs } = section;
    const passwords = inputs.filter(isPassword);
    if (passwords.length === 0) {
        return [section, { ...section, inputs: firstStepInputs }].flatMap(step => findStandaloneUsername(step) ?? []);
    }
    const pairedUsernames = passwords.flatMap(password => findUsernameFor(password, section) ?? []);
    return [
        ...inputs.filter(input => input.kind === 'username' && !precedesUsername(input, section)),
        ...pairedUsernames,
        // "Confirm email" repeats the input before it.
        ...pairedUsernames
            .filter(isConfirmation)
            .flatMap(confirmation => findByKind(inputs, [confirmation.kind]) ?? []),
    ];
}

function classifySection(section: FormSection): LoginField[] {
    const usernames = findUsernames(section);
    return section.inputs.flatMap((input): LoginField[] => {
        const { element } = input;
        if (isPassword(input)) {
            return [{ element, role: isNewPassword(input, section) ? 'newPassword' : 'currentPassword' }];
        }
        return usernames.includes(input) ? [{ element, role: 'username' }] : [];
    });
}

/** Finds every username and password field, including hidden ones and those in open shadow roots. */
export function findLoginFields(document: Document): LoginField[] {
    return [...groupControlsByForm(listControls(document))]
        .flatMap(([form, controls]) => splitIntoSections(form, controls))
        .flatMap(classifySection);
}

/** Finds the login fields that are submitted together with `input`, which need not be one itself. */
export function findRelatedLoginFields(input: HTMLInputElement): LoginField[] {
    const form = findOwnerForm(input);
    const controls = groupControlsByForm(listControls(input.ownerDocument)).get(form) ?? [];
    return splitIntoSections(form, controls)
        .filter(section => section.inputs.some(({ element }) => element === input))
        .flatMap(classifySection);
}
