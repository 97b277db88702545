import type { LoginTarget } from '../../types/loginOffers';
import type { SavedLogin } from '../../types/logins';
import type { HttpAuthRequest } from '../../types/pageRequests';
import type { Prompt } from '../../types/prompts';
import { getHttpOrigin } from '../../utils/url/url';
import type { AppThunk, RootState } from '../core/types';
import { selectPage } from '../pages/pageSelectors';
import { selectPrompt } from '../prompts/promptSelectors';
import { answerPrompt } from '../prompts/promptThunks';
import { listOfferedLogins, readOfferedLogin, recordLoginUse } from './fillThunks';
import { acceptAttemptLater, getAttempt, rejectAttempt, startAttempt } from './submissionAttempts';

type AuthPrompt = Prompt<HttpAuthRequest>;

/** Null for a private page, which neither fills nor saves, and once the prompt has ended. */
function selectHttpAuthTarget(state: RootState, { pageId, requestId, request }: AuthPrompt): LoginTarget | null {
    const page = selectPage(state, pageId);
    const origin = getHttpOrigin(request.origin);
    return page && !page.isPrivate && origin && selectPrompt(state, requestId)
        ? { pageId, spaceId: page.spaceId, origin }
        : null;
}

export function listHttpAuthLogins(prompt: AuthPrompt): AppThunk<Promise<SavedLogin[]>> {
    return async (dispatch, getState) => {
        const target = selectHttpAuthTarget(getState(), prompt);
        return target ? dispatch(listOfferedLogins(target)) : [];
    };
}

/** Answers with typed credentials, and offers to save them once the server accepts them. */
export function submitHttpAuth(prompt: AuthPrompt, username: string, password: string): AppThunk {
    return (dispatch, getState) => {
        const target = selectHttpAuthTarget(getState(), prompt);
        if (target && password) {
            const { pageId, spaceId, origin } = target;
            const submission = {
                origin,
                username,
                isUsernameCertain: true,
                email: '',
                password,
                isNewPassword: false,
                isPasswordFilled: false,
                oldPassword: '',
            };
            const attempt = dispatch(startAttempt({ pageId, spaceId, isMainFrame: true, submission, form: null }));
            dispatch(acceptAttemptLater(attempt));
        }
        dispatch(answerPrompt(prompt, { isAccepted: true, username, password }));
    };
}

/** Answers with a saved login. */
export function fillHttpAuth(prompt: AuthPrompt, loginId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const target = selectHttpAuthTarget(getState(), prompt);
        if (target) {
            const { login, password } = await dispatch(readOfferedLogin(target, loginId));
            dispatch(answerPrompt(prompt, { isAccepted: true, username: login.username, password }));
            await dispatch(recordLoginUse(login));
        }
    };
}

/** A server that asks again has refused the last answer. */
export function receiveHttpAuthRequest(pageId: string, { origin, isRetry }: HttpAuthRequest): AppThunk {
    return dispatch => {
        const attempt = dispatch(getAttempt(pageId));
        if (isRetry && attempt && !attempt.form && attempt.submission.origin === getHttpOrigin(origin)) {
            dispatch(rejectAttempt(attempt));
        }
    };
}
