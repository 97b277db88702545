import type { LoginFormsShownMessage, LoginFormSummary } from '../../types/loginMessages';
import type { AccountChoice } from '../../types/loginOffers';
import type { LoginAccount, SavedLogin } from '../../types/logins';
import { isSameUsername } from './loginMatching';

export interface LoginSubmission extends LoginAccount {
    /** True if the form or the user named the account. Otherwise `username` is a hint from an earlier step, or empty. */
    isUsernameCertain: boolean;
    /** The email address of a sign-up that also has a username, or empty. */
    email: string;
    password: string;
    isNewPassword: boolean;
    /** True if `password` contains a saved one that the app filled. */
    isPasswordFilled: boolean;
    /** The current password of a password-change form, or empty. */
    oldPassword: string;
}

/** A saved login that a submission may belong to. `password` is null if it is unreadable. */
export interface ComparedLogin {
    login: SavedLogin;
    password: string | null;
}

export type SubmissionDecision =
    | { kind: 'save'; username: string }
    | { kind: 'choose'; accountChoices: AccountChoice[] }
    | { kind: 'update'; login: SavedLogin }
    | { kind: 'unchanged'; login: SavedLogin };

function decideForLogin(submission: LoginSubmission, { login, password }: ComparedLogin): SubmissionDecision {
    return { kind: password === submission.password ? 'unchanged' : 'update', login };
}

function filterByUsername(candidates: ComparedLogin[], username: string): ComparedLogin[] {
    return candidates.filter(({ login }) => isSameUsername(login.username, username));
}

/** Lists the candidates that hold the password with which the user proved who they are. */
function filterByPassword(candidates: ComparedLogin[], submission: LoginSubmission): ComparedLogin[] {
    return candidates.filter(({ password }) => password === (submission.oldPassword || submission.password));
}

function decideNamedAccount(submission: LoginSubmission, candidates: ComparedLogin[]): SubmissionDecision {
    const { origin, username, email } = submission;
    const usernames = email && !isSameUsername(email, username) ? [username, email] : [username];
    const named = usernames.flatMap(name => filterByUsername(candidates, name));
    const match = named.find(({ login }) => login.origin === origin) ?? filterByPassword(named, submission).at(0);
    if (match) {
        return decideForLogin(submission, match);
    }
    const accountChoices = usernames.map(name => ({ username: name, updatedLoginId: null }));
    return usernames.length > 1 ? { kind: 'choose', accountChoices } : { kind: 'save', username };
}

function askForAccount(candidates: ComparedLogin[]): SubmissionDecision {
    const accountChoices = candidates.map(({ login }) => ({ username: login.username, updatedLoginId: login.id }));
    return { kind: 'choose', accountChoices };
}

/** A matching password outranks the hint, and an old password that differs rules an account out. */
function decideUnnamedAccount(submission: LoginSubmission, candidates: ComparedLogin[]): SubmissionDecision {
    const { origin, username: hint, oldPassword, isNewPassword } = submission;
    const matches = filterByPassword(candidates, submission);
    if (hint && !isNewPassword) {
        // Step two belongs to the account of step one, but another account's password suggests an abandoned step one.
        const decision = decideNamedAccount(submission, candidates);
        const isDoubtful = decision.kind === 'update' && matches.length > filterByUsername(matches, hint).length;
        return isDoubtful ? askForAccount([...matches, ...filterByUsername(candidates, hint).slice(0, 1)]) : decision;
    }

    if (matches.length > 0 && (oldPassword || !hint)) {
        const isOneAccount = filterByUsername(matches, matches[0].login.username).length === matches.length;
        return isOneAccount || !oldPassword ? decideForLogin(submission, matches[0]) : askForAccount(matches);
    }

    if (hint && filterByUsername(candidates, hint).length === 0) {
        return { kind: 'save', username: hint };
    }
    const possible = candidates.filter(
        ({ login, password }) => login.origin === origin && (!oldPassword || password === null),
    );
    if (possible.length === 0) {
        return { kind: 'save', username: oldPassword ? '' : hint };
    }
    // A reset is taken to be for the site's only account. A sign-in with another password may be someone else's.
    const isOnlyAccount = possible.length === 1 && (isNewPassword || !possible[0].login.username);
    return isOnlyAccount ? decideForLogin(submission, possible[0]) : askForAccount(possible);
}

/** Decides which account a submission belongs to. `candidates` are the site's logins, best match first. */
export function decideSubmission(submission: LoginSubmission, candidates: ComparedLogin[]): SubmissionDecision {
    return (submission.isUsernameCertain ? decideNamedAccount : decideUnnamedAccount)(submission, candidates);
}

/** A site rejects a form by showing it again, or by saying that the password is wrong. */
export function isFormRejected(
    submitted: LoginFormSummary,
    { forms, error, isNewDocument }: LoginFormsShownMessage,
): boolean {
    // A sign-in form with no username and another password field is the next step.
    const isShownAgain = forms.some(
        ({ kind, hasUsernameField, passwordFieldName }) =>
            kind === submitted.kind && (hasUsernameField || passwordFieldName === submitted.passwordFieldName),
    );
    // A "Create account" tab reads like a submit button, but only swaps the form.
    const isSwapped = !isNewDocument && submitted.kind === 'signIn' && forms.some(({ kind }) => kind === 'signUp');
    // A password change usually stays after a success too.
    const isRepeated = isShownAgain && (submitted.kind !== 'passwordChange' || error !== null);
    return error === 'wrongPassword' || isRepeated || isSwapped;
}
