import { shallowEqual } from 'react-redux';
import { deleteExclusion, readExcludedOrigins, writeExclusion } from '../../storage/loginExclusions';
import { deleteLoginRows } from '../../storage/logins';
import { prepareNewLogin, preparePasswordUpdate, writePasswords } from '../../storage/loginSecrets';
import type { SaveOffer } from '../../types/logins';
import type { LoginSubmission } from '../../utils/logins/loginSubmission';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { requireSpace } from '../spaces/spaceThunks';
import { clearAccountHint } from './accountHints';
import { recordLoginUse } from './fillThunks';
import { enqueueLoginTask, enqueueLoginWrite } from './loginQueue';
import { saveOffered, saveOfferEnded } from './loginsSlice';
import {
    discardCandidates,
    finishCandidate,
    getCandidate,
    isCandidateCurrent,
    replaceCandidate,
    type SaveCandidate,
} from './saveCandidates';
import { reviewSubmission, type SubmissionReview } from './submissionReview';

function showOffer(candidate: SaveCandidate, { login }: SubmissionReview): AppThunk {
    const { pageId, spaceId, submission } = candidate;
    const { origin, username } = login ?? submission;
    return dispatch => {
        if (dispatch(isCandidateCurrent(candidate))) {
            dispatch(saveOffered({ pageId, spaceId, origin, username, updatedLoginId: login?.id ?? null }));
        }
    };
}

/** Saves a candidate if that replaces exactly `updatedLoginId`. If the Space has changed since, it asks again. */
function storeCandidate(candidate: SaveCandidate, updatedLoginId: string | null): AppThunk<Promise<void>> {
    const { spaceId, submission } = candidate;
    return enqueueLoginWrite(async (dispatch, getState, { database, services }) => {
        const space = requireSpace(getState(), spaceId);
        const review = await dispatch(reviewSubmission(spaceId, submission));
        if (review.kind === 'update' && review.login.id !== updatedLoginId) {
            dispatch(showOffer(candidate, review));
            return;
        }
        if (review.kind !== 'unchanged') {
            const write = review.login
                ? preparePasswordUpdate(review.login, submission.password)
                : prepareNewLogin(spaceId, submission);
            await writePasswords(database, services.secretStore, [write]);
        }
        await deleteLoginRows(database, spaceId, review.draftIds);
        dispatch(finishCandidate(candidate));
        dispatch(noticeShown({ message: `Password ${updatedLoginId ? 'updated' : 'saved'} in ${space.name}` }));
    });
}

/** Resolves null if a newer submission replaced the candidate while it was queued, which bounds keystore reads. */
function reviewCandidate(candidate: SaveCandidate): AppThunk<Promise<SubmissionReview | null>> {
    return enqueueLoginTask(async dispatch =>
        dispatch(isCandidateCurrent(candidate))
            ? dispatch(reviewSubmission(candidate.spaceId, candidate.submission))
            : null,
    );
}

/** Replaces the page's candidate with `submission`, and offers to save it unless there is nothing to ask. */
export function offerToSave(pageId: string, spaceId: string, submission: LoginSubmission): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        if (shallowEqual(dispatch(getCandidate(pageId))?.submission, submission)) {
            return;
        }
        const candidate = dispatch(replaceCandidate(pageId, spaceId, submission));
        const review = await dispatch(reviewCandidate(candidate));
        if (!review) {
            return;
        }
        const isGenerated = review.draftIds.length > 0;
        if (review.kind === 'unchanged') {
            dispatch(finishCandidate(candidate));
            await dispatch(recordLoginUse(review.login));
        } else if (isGenerated && review.kind === 'save' && submission.username) {
            await dispatch(storeCandidate(candidate, null));
        } else if (isGenerated || !(await readExcludedOrigins(database, spaceId)).includes(submission.origin)) {
            dispatch(showOffer(candidate, review));
        } else {
            dispatch(finishCandidate(candidate));
        }
    };
}

/** Returns the candidate behind `offer`, or undefined if the offer has been withdrawn or replaced. */
function getOfferedCandidate(offer: SaveOffer): AppThunk<SaveCandidate | undefined> {
    return (dispatch, getState) =>
        getState().logins.saveOffers.includes(offer) ? dispatch(getCandidate(offer.pageId)) : undefined;
}

/** On failure the offer stays, so that the user can try again. */
export function acceptSaveOffer(offer: SaveOffer): AppThunk<Promise<void>> {
    return async dispatch => {
        const candidate = dispatch(getOfferedCandidate(offer));
        if (candidate) {
            await dispatch(storeCandidate(candidate, offer.updatedLoginId));
        }
    };
}

export function changeOfferedUsername(offer: SaveOffer, username: string): AppThunk<Promise<void>> {
    return async dispatch => {
        const candidate = dispatch(getOfferedCandidate(offer));
        if (candidate) {
            await dispatch(offerToSave(offer.pageId, offer.spaceId, { ...candidate.submission, username }));
        }
    };
}

/** "Not now". */
export function declineSaveOffer(offer: SaveOffer): AppThunk {
    return dispatch => {
        const candidate = dispatch(getOfferedCandidate(offer));
        if (candidate) {
            candidate.isDeclined = true;
            dispatch(saveOfferEnded(offer.pageId));
            dispatch(clearAccountHint(offer.pageId));
        }
    };
}

/** "Never for this site". */
export function excludeOfferedOrigin({ spaceId, origin }: SaveOffer): AppThunk<Promise<void>> {
    return enqueueLoginWrite(async (dispatch, getState, { database }) => {
        requireSpace(getState(), spaceId);
        await writeExclusion(database, spaceId, origin);
        dispatch(
            discardCandidates(candidate => candidate.spaceId === spaceId && candidate.submission.origin === origin),
        );
    });
}

/** Undoes "Never for this site". */
export function removeExclusion(spaceId: string, origin: string): AppThunk<Promise<void>> {
    return enqueueLoginWrite((_dispatch, _getState, { database }) => deleteExclusion(database, spaceId, origin));
}
