import { SIGN_IN_TIMEOUT_MS } from '../../constants/loginLimits';
import type { LoginSubmission } from '../../utils/logins/loginSubmission';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk } from '../core/types';
import { clearAccountHint } from './accountHints';
import { saveOfferEnded } from './loginsSlice';

/** A submitted login, password included, that waits outside Redux for the user's answer. */
export interface SaveCandidate {
    pageId: string;
    spaceId: string;
    submission: LoginSubmission;
    /** A declined candidate stays until its page navigates, so that a repeat of the submission is recognized. */
    isDeclined: boolean;
    expiryTimer: ReturnType<typeof setTimeout>;
}

const getCandidatesByPageId = definePerStoreValue(() => new Map<string, SaveCandidate>());

export function getCandidate(pageId: string): AppThunk<SaveCandidate | undefined> {
    return dispatch => dispatch(getCandidatesByPageId()).get(pageId);
}

/** False once `candidate` has been discarded or replaced. */
export function isCandidateCurrent(candidate: SaveCandidate): AppThunk<boolean> {
    return dispatch => dispatch(getCandidate(candidate.pageId)) === candidate;
}

/** Discards the candidates that satisfy `predicate`, and removes their offers. */
export function discardCandidates(predicate: (candidate: SaveCandidate) => boolean): AppThunk {
    return dispatch => {
        const candidates = dispatch(getCandidatesByPageId());
        for (const { pageId, expiryTimer } of [...candidates.values()].filter(predicate)) {
            clearTimeout(expiryTimer);
            candidates.delete(pageId);
            dispatch(saveOfferEnded(pageId));
        }
    };
}

export function replaceCandidate(
    pageId: string,
    spaceId: string,
    submission: LoginSubmission,
): AppThunk<SaveCandidate> {
    return dispatch => {
        const discardPageCandidate = (): void => dispatch(discardCandidates(other => other.pageId === pageId));
        discardPageCandidate();
        const expiryTimer = setTimeout(discardPageCandidate, SIGN_IN_TIMEOUT_MS);
        const candidate = { pageId, spaceId, submission, isDeclined: false, expiryTimer };
        dispatch(getCandidatesByPageId()).set(pageId, candidate);
        return candidate;
    };
}

/** Ends a sign-in, so that its username is not paired with the next password that the page submits. */
export function finishCandidate(candidate: SaveCandidate): AppThunk {
    return dispatch => {
        if (dispatch(isCandidateCurrent(candidate))) {
            dispatch(discardCandidates(other => other === candidate));
            dispatch(clearAccountHint(candidate.pageId));
        }
    };
}
