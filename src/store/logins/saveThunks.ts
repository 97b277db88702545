import { shallowEqual } from 'react-redux';
import { deleteExclusion, readExcludedOrigins, writeExclusion } from '../../storage/loginExclusions';
import { deleteLoginRows } from '../../storage/logins';
import { prepareNewLogin, preparePasswordUpdate, writePasswords } from '../../storage/loginSecrets';
import type { AccountChoice, SaveOffer } from '../../types/loginOffers';
import type { LoginSubmission } from '../../utils/logins/loginSubmission';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { requireSpace } from '../spaces/spaceThunks';
import { clearAccountHint } from './accountHints';
import { recordLoginUse } from './fillThunks';
import { enqueueLoginTask, enqueueLoginWrite } from './loginQueue';
import { saveOffered, saveOfferEnded } from './loginsSlice';
import { releasePageDraft } from './pageDrafts';
import {
    addCandidate,
    discardCandidates,
    finishCandidate,
    getCandidate,
    listPageCandidates,
    type SaveCandidate,
} from './saveCandidates';
import { reviewSubmission, type SubmissionReview } from './submissionReview';

function showOffer({ id, pageId, spaceId, submission }: SaveCandidate, review: SubmissionReview): AppThunk {
    const login = review.kind === 'update' ? review.login : null;
    const offer: SaveOffer = {
        candidateId: id,
        pageId,
        spaceId,
        origin: login?.origin ?? submission.origin,
        username: review.kind === 'save' ? review.username : (login?.username ?? ''),
        updatedLoginId: login?.id ?? null,
        accountChoices: review.kind === 'choose' ? review.accountChoices : [],
    };
    return dispatch => {
        if (dispatch(getCandidate(id))) {
            dispatch(saveOffered(offer));
        }
    };
}

/** Saves a candidate if that replaces no login but `updatedLoginId`. Otherwise it asks again. */
function storeCandidate(candidate: SaveCandidate, updatedLoginId: string | null): AppThunk<Promise<void>> {
    const { spaceId, submission } = candidate;
    return enqueueLoginWrite(async (dispatch, getState, { database, services }) => {
        const space = requireSpace(getState(), spaceId);
        const review = await dispatch(reviewSubmission(candidate));
        if (review.kind === 'choose' || (review.kind === 'update' && review.login.id !== updatedLoginId)) {
            dispatch(showOffer(candidate, review));
            return;
        }
        if (review.kind !== 'unchanged') {
            const write =
                review.kind === 'update'
                    ? preparePasswordUpdate(review.login, submission.password)
                    : prepareNewLogin(spaceId, submission);
            await writePasswords(database, services.secretStore, [write]);
        }
        await deleteLoginRows(database, spaceId, review.draftIds);
        dispatch(finishCandidate(candidate));
        dispatch(
            noticeShown({ message: `Password ${review.kind === 'update' ? 'updated' : 'saved'} in ${space.name}` }),
        );
    });
}

/** Resolves null if a newer submission replaced the candidate while it was queued, which bounds keystore reads. */
function reviewCandidate(candidate: SaveCandidate): AppThunk<Promise<SubmissionReview | null>> {
    return enqueueLoginTask(async dispatch =>
        dispatch(getCandidate(candidate.id)) ? dispatch(reviewSubmission(candidate)) : null,
    );
}

/** Offers to save a submission that its site has accepted, unless there is nothing to ask. */
export function offerToSave(pageId: string, spaceId: string, submission: LoginSubmission): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        if (dispatch(listPageCandidates(pageId)).some(other => shallowEqual(other.submission, submission))) {
            return;
        }
        const candidate = dispatch(addCandidate(pageId, spaceId, submission));
        const review = await dispatch(reviewCandidate(candidate));
        if (!review) {
            return;
        }
        if (review.isGenerated) {
            dispatch(releasePageDraft(pageId));
        }
        const canUpdate =
            review.kind === 'update' ||
            (review.kind === 'choose' && review.accountChoices.some(choice => choice.updatedLoginId));
        if (review.kind === 'unchanged') {
            dispatch(finishCandidate(candidate));
            await dispatch(recordLoginUse(review.login));
        } else if (review.isGenerated && review.kind === 'save' && review.username) {
            await dispatch(storeCandidate(candidate, null));
        } else if (
            review.isGenerated ||
            canUpdate ||
            !(await readExcludedOrigins(database, spaceId)).includes(submission.origin)
        ) {
            dispatch(showOffer(candidate, review));
        } else {
            dispatch(finishCandidate(candidate));
        }
    };
}

/** Returns the candidate behind `offer`, or undefined if the offer has been withdrawn or replaced. */
function getOfferedCandidate(offer: SaveOffer): AppThunk<SaveCandidate | undefined> {
    return (dispatch, getState) =>
        getState().logins.saveOffers.includes(offer) ? dispatch(getCandidate(offer.candidateId)) : undefined;
}

/** Returns the password that `offer` would save. Null for a filled one, which only device authentication reveals. */
export function getOfferedPassword(offer: SaveOffer): AppThunk<string | null> {
    return dispatch => {
        const submission = dispatch(getOfferedCandidate(offer))?.submission;
        return submission && !submission.isPasswordFilled ? submission.password : null;
    };
}

/** Saves `offer`, with the account or password that the user chose instead. On failure the offer stays. */
export function acceptSaveOffer(
    offer: SaveOffer,
    edits: Partial<AccountChoice & { password: string }> = {},
): AppThunk<Promise<void>> {
    const { username = offer.username, updatedLoginId = offer.updatedLoginId } = edits;
    return async dispatch => {
        const candidate = dispatch(getOfferedCandidate(offer));
        if (candidate) {
            const password = edits.password ?? candidate.submission.password;
            candidate.submission = { ...candidate.submission, username, isUsernameCertain: true, email: '', password };
            await dispatch(storeCandidate(candidate, updatedLoginId));
        }
    };
}

/** "Not now". */
export function declineSaveOffer(offer: SaveOffer): AppThunk {
    return dispatch => {
        const candidate = dispatch(getOfferedCandidate(offer));
        if (candidate) {
            candidate.isDeclined = true;
            dispatch(saveOfferEnded(candidate.id));
            dispatch(clearAccountHint(offer.pageId));
        }
    };
}

/** "Never for this site". It stops offers of new logins, not updates. */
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
