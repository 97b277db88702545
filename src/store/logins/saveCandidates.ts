import { v4 as createUuid } from 'uuid';
import { SIGN_IN_TIMEOUT_MS } from '../../constants/loginLimits';
import { isSameUsername } from '../../utils/logins/loginMatching';
import type { LoginSubmission } from '../../utils/logins/loginSubmission';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk } from '../core/types';
import { clearAccountHint } from './accountHints';
import { saveOfferEnded } from './loginsSlice';

/** A submitted login, password included, that waits outside Redux for the user's answer. */
export interface SaveCandidate {
    id: string;
    pageId: string;
    spaceId: string;
    submission: LoginSubmission;
    /** A declined candidate stays until its page navigates, so that a repeat of the submission is recognized. */
    isDeclined: boolean;
    expiryTimer: ReturnType<typeof setTimeout>;
}

/** Bounds the offers that one page can queue. */
const MAX_PAGE_CANDIDATE_COUNT = 3;

const getCandidatesById = definePerStoreValue(() => new Map<string, SaveCandidate>());

/** Returns undefined once the candidate has been discarded or replaced. */
export function getCandidate(candidateId: string): AppThunk<SaveCandidate | undefined> {
    return dispatch => dispatch(getCandidatesById()).get(candidateId);
}

/** Oldest first. */
export function listPageCandidates(pageId: string): AppThunk<SaveCandidate[]> {
    return dispatch => [...dispatch(getCandidatesById()).values()].filter(candidate => candidate.pageId === pageId);
}

/** Discards the candidates that satisfy `predicate`, and removes their offers. */
export function discardCandidates(predicate: (candidate: SaveCandidate) => boolean): AppThunk {
    return dispatch => {
        const candidates = dispatch(getCandidatesById());
        for (const { id, expiryTimer } of [...candidates.values()].filter(predicate)) {
            clearTimeout(expiryTimer);
            candidates.delete(id);
            dispatch(saveOfferEnded(id));
        }
    };
}

/** Adds a candidate. It replaces the page's candidate for the same account, and leaves the others waiting. */
export function addCandidate(pageId: string, spaceId: string, submission: LoginSubmission): AppThunk<SaveCandidate> {
    const isOtherAccount = ({ submission: other }: SaveCandidate): boolean =>
        other.origin !== submission.origin || !isSameUsername(other.username, submission.username);
    return dispatch => {
        const kept = dispatch(listPageCandidates(pageId))
            .filter(isOtherAccount)
            .slice(1 - MAX_PAGE_CANDIDATE_COUNT);
        dispatch(discardCandidates(other => other.pageId === pageId && !kept.includes(other)));

        const id = createUuid();
        const expiryTimer = setTimeout(() => dispatch(discardCandidates(other => other.id === id)), SIGN_IN_TIMEOUT_MS);
        const candidate = { id, pageId, spaceId, submission, isDeclined: false, expiryTimer };
        dispatch(getCandidatesById()).set(id, candidate);
        return candidate;
    };
}

/** Ends a sign-in, so that its username is not paired with the next password that the page submits. */
export function finishCandidate(candidate: SaveCandidate): AppThunk {
    return dispatch => {
        if (dispatch(getCandidate(candidate.id))) {
            dispatch(discardCandidates(other => other === candidate));
            dispatch(clearAccountHint(candidate.pageId));
        }
    };
}
