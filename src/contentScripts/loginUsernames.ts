import { PASSWORD_INPUT_SELECTOR } from './loginDom';
import { type DescribedInput, type InputKind, matchesAny } from './loginInputKinds';
import { isConfirmation, isNewPassword } from './loginPasswordRoles';
import { findPeer, findPurpose, type FormSection, listPeers, readPageHints, readSectionHints } from './loginSections';
import { listVisibleElements } from './loginVisibility';
import {
    ACCOUNT_STEP_PATTERN,
    CODE_PATTERN,
    ONE_TIME_CODE_PATTERN,
    PASSWORD_PATTERN,
    SIGN_IN_PATTERN,
    UNRELATED_FORM_PATTERN,
} from './loginVocabulary';

/** The kinds of input that identify an account, most specific first. */
const IDENTIFIER_KINDS: InputKind[] = ['username', 'email', 'phone'];

/** Step one of a sign-in has a username and at most a captcha. */
const MAX_STEP_INPUT_COUNT = 2;

function isCode({ hints, autocomplete }: DescribedInput): boolean {
    return [CODE_PATTERN, ONE_TIME_CODE_PATTERN].some(pattern => matchesAny([...hints, autocomplete], pattern));
}

/** Returns the first of `inputs` that has the earliest kind in `kinds`. */
function findByKind(inputs: DescribedInput[], kinds: InputKind[]): DescribedInput | undefined {
    return kinds.flatMap(kind => inputs.filter(input => input.kind === kind))[0];
}

/** Returns the nearest input of the most specific kind, preferring the inputs before `password`. */
function findUsernameFor(password: DescribedInput, section: FormSection): DescribedInput | undefined {
    const peers = password.isVisible ? listPeers(password, section) : section.inputs;
    const isSignIn = !isNewPassword(password, section);
    // A "customer code" can name the account of a sign-in. Beside a new password, a code proves a reset.
    const allowsCode = isSignIn && findPurpose(readSectionHints(section)) === 'signIn';
    const isEligible = (input: DescribedInput): boolean =>
        input.kind === 'username' || !isCode(input) || (allowsCode && !matchesAny(input.hints, ONE_TIME_CODE_PATTERN));
    const preceding = peers.slice(0, peers.indexOf(password)).filter(isEligible).reverse();
    const isSignInPair = section.form !== null && peers.length === 2 && isSignIn;
    // A sign-up has many inputs of unknown kind. Only the one next to the password is taken for the username.
    const unnamedCandidates = isSignIn ? preceding : preceding.filter(({ kind }) => kind !== 'password').slice(0, 1);
    return (
        findByKind(preceding, IDENTIFIER_KINDS) ??
        section.inputs.find(input => input.autocomplete.includes('username') && input.kind === 'username') ??
        findByKind(unnamedCandidates, ['unknown']) ??
        findByKind(section.inputs.filter(isEligible), IDENTIFIER_KINDS) ??
        (isSignInPair ? preceding.find(input => input.kind === 'unrelated' && !isCode(input)) : undefined)
    );
}

/** True for a search box, a subscription or a form that sends a message. */
function isUnrelatedForm(section: FormSection): boolean {
    const hasTextArea = section.form !== null && listVisibleElements(section.form, 'textarea').length > 0;
    return hasTextArea || matchesAny(readSectionHints(section), UNRELATED_FORM_PATTERN);
}

/** Decides for a section that has no password, such as step one of a two-step sign-in. */
function isStandaloneUsername(input: DescribedInput, section: FormSection): boolean {
    const sectionHints = [...readSectionHints(section), ...input.hints];
    const isRecovery = matchesAny(sectionHints, PASSWORD_PATTERN);
    const isUnrelated = !isRecovery && isUnrelatedForm(section);
    // The title of a page that shows a password describes that password's form.
    const isMainForm = !isUnrelated && listVisibleElements(document, PASSWORD_INPUT_SELECTOR).length === 0;
    const hints = isMainForm ? [...sectionHints, ...readPageHints(document)] : sectionHints;
    const isSignIn = findPurpose(sectionHints) === 'signIn';
    const peers = listPeers(input, section).filter(peer => !isSignIn || peer.kind !== 'unrelated');
    // A recovery, or a sign-up that mails the password, asks for an email address besides the username.
    const countedPeers = input.kind === 'username' ? peers.filter(peer => peer.kind !== 'email') : peers;
    const isAccountStep = countedPeers.length <= MAX_STEP_INPUT_COUNT && !isCode(input);
    switch (input.kind) {
        case 'username':
            return (
                input.autocomplete.includes('username') ||
                findPurpose(hints) !== null ||
                (!isUnrelated && isAccountStep)
            );
        case 'unknown':
            return isMainForm && isAccountStep && findPurpose(hints) === 'signIn';
        default:
            return (
                isAccountStep &&
                (matchesAny(hints, SIGN_IN_PATTERN) || isRecovery || matchesAny(sectionHints, ACCOUNT_STEP_PATTERN))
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

export function findUsernames(section: FormSection): DescribedInput[] {
    const { inputs, firstStepInputs } = section;
    const passwords = inputs.filter(input => input.kind === 'password');
    if (passwords.length === 0) {
        return [section, { ...section, inputs: firstStepInputs }].flatMap(step => findStandaloneUsername(step) ?? []);
    }
    const pairedUsernames = passwords.flatMap(password => findUsernameFor(password, section) ?? []);
    return [
        // A later one names another account, such as a sponsor's or a messenger's.
        ...inputs.filter(input => input.kind === 'username' && !precedesUsername(input, section)).slice(0, 1),
        ...pairedUsernames,
        // "Confirm email" repeats the input before it.
        ...pairedUsernames
            .filter(isConfirmation)
            .flatMap(confirmation => findByKind(inputs, [confirmation.kind]) ?? []),
    ];
}
