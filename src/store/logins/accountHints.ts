import { SIGN_IN_TIMEOUT_MS } from '../../constants/loginLimits';
import { type AccountHint } from '../../utils/logins/loginMatching';
import type { LoginSubmission } from '../../utils/logins/loginSubmission';
import { extractSite } from '../../utils/url/urlHost';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk } from '../core/types';

/** A submission that the site accepted. A one-time code or a second secret may follow it. */
export interface RecentSignIn extends AccountHint {
    passwordFieldName: string;
}

/** Applies to one site, for a limited time. */
type Scoped<Value> = Value & { site: string; expiresAt: number };

const getHintsByPageId = definePerStoreValue(() => new Map<string, Scoped<AccountHint>>());
const getSignInsByPageId = definePerStoreValue(() => new Map<string, Scoped<RecentSignIn>>());
const getRejectionsByPageId = definePerStoreValue(() => new Map<string, Scoped<LoginSubmission>>());

function addScope<Value>(value: Value, origin: string): Scoped<Value> {
    return { ...value, site: extractSite(origin), expiresAt: Date.now() + SIGN_IN_TIMEOUT_MS };
}

function readInScope<Value>(value: Scoped<Value> | undefined, origin: string): Value | null {
    return value?.site === extractSite(origin) && Date.now() < value.expiresAt ? value : null;
}

/** Returns the account that the user last named in this page on the site of `origin`, as in step one of a sign-in. */
export function getAccountHint(pageId: string, origin: string): AppThunk<AccountHint | null> {
    return dispatch => readInScope(dispatch(getHintsByPageId()).get(pageId), origin);
}

export function setAccountHint(pageId: string, origin: string, { username, loginId }: AccountHint): AppThunk {
    return dispatch => {
        // A page reports a username that was just filled, which must not erase the choice of login.
        const previousHint = dispatch(getAccountHint(pageId, origin));
        const previousLoginId = previousHint?.username === username ? previousHint.loginId : undefined;
        dispatch(getHintsByPageId()).set(pageId, addScope({ username, loginId: loginId ?? previousLoginId }, origin));
    };
}

export function clearAccountHint(pageId: string): AppThunk {
    return dispatch => {
        dispatch(getHintsByPageId()).delete(pageId);
    };
}

export function getRecentSignIn(pageId: string, origin: string): AppThunk<RecentSignIn | null> {
    return dispatch => readInScope(dispatch(getSignInsByPageId()).get(pageId), origin);
}

export function setRecentSignIn(pageId: string, origin: string, signIn: RecentSignIn): AppThunk {
    return dispatch => {
        dispatch(getSignInsByPageId()).set(pageId, addScope(signIn, origin));
    };
}

export function clearRecentSignIn(pageId: string): AppThunk {
    return dispatch => {
        dispatch(getSignInsByPageId()).delete(pageId);
    };
}

export function getRejectedSubmission(pageId: string, origin: string): AppThunk<LoginSubmission | null> {
    return dispatch => readInScope(dispatch(getRejectionsByPageId()).get(pageId), origin);
}

export function setRejectedSubmission(pageId: string, submission: LoginSubmission): AppThunk {
    return dispatch => {
        dispatch(getRejectionsByPageId()).set(pageId, addScope(submission, submission.origin));
    };
}

export function clearRejectedSubmission(pageId: string): AppThunk {
    return dispatch => {
        dispatch(getRejectionsByPageId()).delete(pageId);
    };
}
