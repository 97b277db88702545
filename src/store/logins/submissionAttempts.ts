// Holds each submission until the site has answered it, as Chromium's password_manager.cc does.
import { SIGN_IN_TIMEOUT_MS } from '../../constants/loginLimits';
import type { EngineEventOf } from '../../types/engineEvents';
import type { LoginFormsShownMessage, LoginFormSummary } from '../../types/loginMessages';
import { logError } from '../../utils/log';
import { isFormRejected, type LoginSubmission } from '../../utils/logins/loginSubmission';
import { extractSite } from '../../utils/url/urlHost';
import type { ScriptMessageSender } from '../core/pageEventRouter';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk } from '../core/types';
import { selectPage } from '../pages/pageSelectors';
import { clearRecentSignIn, clearRejectedSubmission, setRecentSignIn, setRejectedSubmission } from './accountHints';
import { discardCandidates } from './saveCandidates';
import { offerToSave } from './saveThunks';

/** How long a frame or an HTTP authentication, whose success sends no event, has to fail. */
export const SILENT_SUCCESS_DELAY_MS = 2_000;

/** How long a form that comes back, as after a spinner, still withdraws the offer. */
const WITHDRAWAL_TIMEOUT_MS = 10_000;

const MIN_HTTP_ERROR_STATUS = 400;

interface AttemptSource {
    pageId: string;
    spaceId: string;
    isMainFrame: boolean;
    submission: LoginSubmission;
    /** Null for HTTP authentication. */
    form: LoginFormSummary | null;
}

interface Attempt extends AttemptSource {
    isAccepted: boolean;
    /** True once the main frame has loaded another document. */
    hasNavigated: boolean;
    timer?: ReturnType<typeof setTimeout>;
}

const getAttemptsByPageId = definePerStoreValue(() => new Map<string, Attempt>());

function replaceTimer(attempt: Attempt, delayMs: number, onTimeout: () => void): void {
    clearTimeout(attempt.timer);
    attempt.timer = setTimeout(onTimeout, delayMs);
}

export function getAttempt(pageId: string): AppThunk<Attempt | undefined> {
    return dispatch => dispatch(getAttemptsByPageId()).get(pageId);
}

/** Returns the page's attempt if `sender` is its frame, or a main frame that has replaced it. */
export function getSenderAttempt({ page, origin, isMainFrame }: ScriptMessageSender): AppThunk<Attempt | undefined> {
    return dispatch => {
        const attempt = dispatch(getAttempt(page.id));
        if (!attempt || attempt.isMainFrame || attempt.hasNavigated) {
            return isMainFrame ? attempt : undefined;
        }
        return !isMainFrame && extractSite(origin) === extractSite(attempt.submission.origin) ? attempt : undefined;
    };
}

/** Stops following the page's attempt. An offer that it has caused stays. */
export function endAttempt(pageId: string): AppThunk {
    return dispatch => {
        clearTimeout(dispatch(getAttempt(pageId))?.timer);
        dispatch(getAttemptsByPageId()).delete(pageId);
    };
}

export function endAllAttempts(): AppThunk {
    return dispatch => dispatch(getAttemptsByPageId()).forEach(({ pageId }) => dispatch(endAttempt(pageId)));
}

export function startAttempt(source: AttemptSource): AppThunk<Attempt> {
    return dispatch => {
        const attempt = { ...source, isAccepted: false, hasNavigated: false };
        dispatch(endAttempt(source.pageId));
        dispatch(getAttemptsByPageId()).set(source.pageId, attempt);
        replaceTimer(attempt, SIGN_IN_TIMEOUT_MS, () => dispatch(endAttempt(source.pageId)));
        return attempt;
    };
}

export function acceptAttempt(pageId: string): AppThunk {
    return dispatch => {
        const attempt = dispatch(getAttempt(pageId));
        if (!attempt || attempt.isAccepted) {
            return;
        }
        const { spaceId, submission, form } = attempt;
        const signIn = { username: submission.username, passwordFieldName: form?.passwordFieldName ?? '' };
        attempt.isAccepted = true;
        replaceTimer(attempt, WITHDRAWAL_TIMEOUT_MS, () => dispatch(endAttempt(pageId)));
        dispatch(clearRejectedSubmission(pageId));
        dispatch(setRecentSignIn(pageId, submission.origin, signIn));
        dispatch(offerToSave(pageId, spaceId, submission)).catch(error =>
            logError(`Failed to review the submission of pageId=${pageId}`, error),
        );
    };
}

function withdrawOffer(attempt: Attempt): AppThunk {
    return dispatch => {
        if (attempt.isAccepted) {
            attempt.isAccepted = false;
            dispatch(clearRecentSignIn(attempt.pageId));
            dispatch(discardCandidates(({ submission }) => submission === attempt.submission));
        }
    };
}

export function rejectAttempt(attempt: Attempt): AppThunk {
    return dispatch => {
        dispatch(withdrawOffer(attempt));
        dispatch(setRejectedSubmission(attempt.pageId, attempt.submission));
        dispatch(endAttempt(attempt.pageId));
    };
}

/** Accepts `attempt` unless it fails within a delay, or before its page has loaded. */
export function acceptAttemptLater(attempt: Attempt): AppThunk {
    return (dispatch, getState) =>
        replaceTimer(attempt, SILENT_SUCCESS_DELAY_MS, () => {
            const isLoading = selectPage(getState(), attempt.pageId)?.isLoading;
            dispatch(isLoading ? acceptAttemptLater(attempt) : acceptAttempt(attempt.pageId));
        });
}

export function receiveShownForms(message: LoginFormsShownMessage, sender: ScriptMessageSender): AppThunk {
    return dispatch => {
        const attempt = dispatch(getSenderAttempt(sender));
        if (!attempt?.form) {
            return;
        }
        if (!isFormRejected(attempt.form, message)) {
            dispatch(acceptAttempt(attempt.pageId));
        } else {
            // In its own document a form may still be waiting for the server.
            dispatch(message.isNewDocument ? rejectAttempt(attempt) : withdrawOffer(attempt));
        }
    };
}

export function receiveCommit({
    pageId,
    navigationType,
    httpStatus,
    initiator,
}: EngineEventOf<'navigationCommitted'>): AppThunk {
    return dispatch => {
        const attempt = dispatch(getAttempt(pageId));
        if (!attempt || navigationType === 'sameDocument') {
            return;
        }
        // Neither a typed address nor the page after the site's answer says anything about a form.
        if ((attempt.form && initiator === 'app') || (attempt.isAccepted && attempt.hasNavigated)) {
            dispatch(endAttempt(pageId));
        } else if (httpStatus !== null && httpStatus >= MIN_HTTP_ERROR_STATUS) {
            dispatch(rejectAttempt(attempt));
        } else {
            attempt.hasNavigated = true;
            if (!attempt.form) {
                dispatch(acceptAttempt(pageId));
            }
        }
    };
}
