import type { Prompt } from '../../types/prompts';
import { getDocumentOrigin } from '../../utils/permissions';
import { extractSite } from '../../utils/url/urlHost';
import type { EffectContext } from '../core/effectContext';
import type { RootState } from '../core/types';
import { selectPromptDecision, selectVisiblePrompt } from './promptSelectors';
import { grantsEnded, promptQueued, promptRemoved, withdrawalRecorded } from './promptsSlice';
import { sendAnswer } from './promptThunks';

function selectDeniedPrompt(state: RootState): Prompt | undefined {
    return state.prompts.queue.find(prompt => selectPromptDecision(state, prompt) === 'deny');
}

/** Queues the requests of pages, and denies each one whose decision becomes `deny` or whose document ends. */
export function queuePrompts({ dispatch, getState, onDocumentEnded, onPageEvent, onStateChange }: EffectContext): void {
    function denyPrompt(prompt: Prompt): void {
        dispatch(sendAnswer(prompt, { isAccepted: false }));
    }

    function endDocument(pageId: string): void {
        const visiblePrompt = selectVisiblePrompt(getState());
        const { queue } = getState().prompts;
        // A download request outlasts its document, which often moves on to a confirmation page.
        const endedPrompts = queue.filter(prompt => prompt.pageId === pageId && prompt.request.kind !== 'download');
        endedPrompts.forEach(denyPrompt);
        if (visiblePrompt && endedPrompts.includes(visiblePrompt)) {
            dispatch(withdrawalRecorded(visiblePrompt));
        }
        dispatch(grantsEnded(pageId));
    }

    onPageEvent('requestOpened', ({ pageId, requestId, request }, page) => {
        const topOrigin = getDocumentOrigin(page.url);
        // A server asks for credentials before its document commits, while the page is still on the previous site.
        const site = extractSite(request.kind === 'httpAuth' ? request.origin : topOrigin);
        dispatch(promptQueued({ pageId, requestId, request, topOrigin, site, isAwaitingSystem: false }));
    });
    onPageEvent('requestCancelled', ({ requestId }) => {
        const visiblePrompt = selectVisiblePrompt(getState());
        dispatch(promptRemoved(requestId));
        if (visiblePrompt?.requestId === requestId) {
            dispatch(withdrawalRecorded(visiblePrompt));
        }
    });
    onDocumentEnded(endDocument);
    // Each denial changes the state, which selects the next prompt to deny.
    onStateChange(selectDeniedPrompt, prompt => prompt && denyPrompt(prompt));
}
