import type { LoginCredentials, SavedLogin } from '../../types/logins';

export interface LoginSubmission extends LoginCredentials {
    /** The current password of a password-change form, or empty. */
    oldPassword: string;
}

/** A saved login that a submission may belong to, and how its password compares with the submitted ones. */
export interface ComparedLogin {
    login: SavedLogin;
    hasSubmittedPassword: boolean;
    hasOldPassword: boolean;
}

export type SubmissionDecision = { kind: 'save'; login: null } | { kind: 'update' | 'unchanged'; login: SavedLogin };

/**
 * Decides which saved login a submission belongs to. `candidates` are the site's logins with the submitted username,
 * or all of them if the form had none, best match first.
 */
export function decideSubmission(submission: LoginSubmission, candidates: ComparedLogin[]): SubmissionDecision {
    const sameOrigin = candidates.filter(({ login }) => login.origin === submission.origin);
    const byPassword =
        candidates.find(candidate => candidate.hasOldPassword) ??
        candidates.find(candidate => candidate.hasSubmittedPassword);
    const unnamedAccount = sameOrigin.length === 1 ? sameOrigin[0] : sameOrigin.find(({ login }) => !login.username);
    const match = submission.username ? (sameOrigin.at(0) ?? byPassword) : (byPassword ?? unnamedAccount);

    if (!match) {
        return { kind: 'save', login: null };
    }
    return { kind: match.hasSubmittedPassword ? 'unchanged' : 'update', login: match.login };
}
