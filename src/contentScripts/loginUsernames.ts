import { type DescribedInput, type InputKind, matchesAny } from './loginInputKinds';
import { isConfirmation, isNewPassword } from './loginPasswordRoles';
import { findPeer, findPurpose, type FormSection, listPeers, readPageHints, readSectionHints } from './loginSections';
import { ACCOUNT_STEP_PATTERN, CODE_PATTERN, ONE_TIME_CODE_PATTERN, SIGN_IN_PATTERN } from './loginVocabulary';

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
    return (
        findByKind(preceding, IDENTIFIER_KINDS) ??
        section.inputs.find(input => input.autocomplete.includes('username') && input.kind === 'username') ??
        findByKind(preceding, ['unknown']) ??
        findByKind(section.inputs.filter(isEligible), IDENTIFIER_KINDS) ??
        (isSignInPair ? preceding.find(input => input.kind === 'unrelated' && !isCode(input)) : undefined)
    );
}

/** Decides for a section that has no password, such as step one of a two-step sign-in. */
function isStandaloneUsername(input: DescribedInput, section: FormSection): boolean {
    const sectionHints = [...readSectionHints(section), ...input.hints];
    const hints = [...sectionHints, ...readPageHints(input.element.ownerDocument)];
    const isSignIn = findPurpose(sectionHints) === 'signIn';
    const peers = listPeers(input, section).filter(peer => !isSignIn || peer.kind !== 'unrelated');
    const isAccountStep = peers.length <= MAX_STEP_INPUT_COUNT && !isCode(input);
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

export function findUsernames(section: FormSection): DescribedInput[] {
    const { inputs, firstStepInputs } = section;
    const passwords = inputs.filter(input => input.kind === 'password');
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
