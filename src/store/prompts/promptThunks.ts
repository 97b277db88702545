import type { PermissionRequest, RequestAnswer } from '../../types/pageRequests';
import type { Prompt } from '../../types/prompts';
import { sanitizeFileName } from '../../utils/fileName';
import type { AppThunk } from '../core/types';
import { closeDownloadPage } from '../downloads/closeDownloadPage';
import { trackRequestedDownload } from '../downloads/transferThunks';
import { selectPage } from '../pages/pageSelectors';
import { updateSiteChoices } from '../permissions/permissionThunks';
import { selectPrompt, selectUndecidedKinds } from './promptSelectors';
import { answerRecorded, captureResumed, grantRecorded, promptRemoved, refusalRecorded } from './promptsSlice';

/** Answers a request that is still queued, so that each gets one answer. `answer` is never part of an action. */
export function sendAnswer({ pageId, requestId }: Prompt, answer: RequestAnswer): AppThunk {
    return (dispatch, getState, { services }) => {
        if (selectPrompt(getState(), requestId)) {
            services.webEngine.answerRequest(pageId, requestId, answer);
            dispatch(promptRemoved(requestId));
        }
    };
}

/** Sends the user's answer to a dialog, an HTTP authentication request or a download request. */
export function answerPrompt(prompt: Prompt, answer: RequestAnswer): AppThunk {
    return (dispatch, getState) => {
        const { pageId, requestId, request } = prompt;
        const page = selectPage(getState(), pageId);
        if (!page || !selectPrompt(getState(), requestId)) {
            return;
        }
        dispatch(answerRecorded(prompt));
        if (request.kind === 'download' && answer.isAccepted) {
            dispatch(trackRequestedDownload(page, requestId, sanitizeFileName(request.fileName)));
        }
        dispatch(sendAnswer(prompt, answer));
        const hasOtherPrompts = getState().prompts.queue.some(queuedPrompt => queuedPrompt.pageId === pageId);
        if (request.kind === 'download' && !hasOtherPrompts) {
            dispatch(closeDownloadPage(pageId));
        }
    };
}

/** Denies this prompt and the site's later ones of its kind, until the user reloads the page or closes it. */
export function suppressPrompts(prompt: Prompt): AppThunk {
    return dispatch => {
        dispatch(refusalRecorded({ prompt, kinds: [prompt.request.kind] }));
    };
}

/**
 * Records the user's answer for the kinds that the prompt asked about. The effects then answer every queued request
 * that it settles. An answer that cannot be stored still applies to this page.
 */
export function answerPermissionPrompt(
    prompt: Prompt<PermissionRequest>,
    value: 'allow' | 'deny',
    shouldRemember: boolean,
): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const page = selectPage(getState(), prompt.pageId);
        const kinds = selectUndecidedKinds(getState(), prompt);
        const changes = Object.fromEntries(kinds.map(kind => [kind, value]));
        const isStored =
            page && shouldRemember && (await dispatch(updateSiteChoices(page, prompt.request.origin, changes)));
        if (!selectPrompt(getState(), prompt.requestId)) {
            return;
        }
        if (!isStored) {
            dispatch(
                value === 'allow'
                    ? grantRecorded({ prompt, kinds, isOneTime: true })
                    : refusalRecorded({ prompt, kinds }),
            );
        }
        if (value === 'allow') {
            dispatch(captureResumed({ prompt, kinds }));
        }
    };
}
