import { randomUUID } from 'node:crypto';
import { OPAQUE_ORIGIN } from '../../../src/constants/permissions';
import type { PageRequest, RequestAnswer } from '../../../src/types/pageRequests';
import { getHttpOrigin } from '../../../src/utils/url/url';
import { ignoreTeardownError, type PageSession } from './pageSession';

type AnswerHandler = (answer: RequestAnswer) => Promise<unknown>;

export interface Requests {
    /** Asks the app, and calls `handleAnswer` exactly once. */
    openRequest(request: PageRequest, handleAnswer: AnswerHandler): void;
    answerRequest(requestId: string, answer: RequestAnswer): Promise<void>;
    cancelRequests(): void;
}

/** Holds a page's pending requests, and opens one for each JavaScript dialog. */
export function observeRequests({ page, cdp, mainFrameId, emitEvent }: PageSession): Requests {
    const handlerByRequestId = new Map<string, AnswerHandler>();

    function openRequest(request: PageRequest, handleAnswer: AnswerHandler): void {
        const requestId = randomUUID();
        handlerByRequestId.set(requestId, handleAnswer);
        emitEvent({ type: 'requestOpened', requestId, request });
    }

    async function answerRequest(requestId: string, answer: RequestAnswer): Promise<void> {
        const handleAnswer = handlerByRequestId.get(requestId);
        handlerByRequestId.delete(requestId);
        await handleAnswer?.(answer).catch(ignoreTeardownError);
    }

    function cancelRequests(): void {
        for (const requestId of handlerByRequestId.keys()) {
            answerRequest(requestId, { isAccepted: false });
            emitEvent({ type: 'requestCancelled', requestId });
        }
    }

    // Playwright dismisses every dialog unless it has a listener. Only the DevTools event names the frame's URL.
    page.on('dialog', dialog => dialog.type() === 'beforeunload' && dialog.accept().catch(ignoreTeardownError));
    cdp.on('Page.javascriptDialogOpening', ({ type: dialogKind, url, message, defaultPrompt: defaultText = '' }) => {
        if (dialogKind !== 'beforeunload') {
            const origin = getHttpOrigin(url) ?? OPAQUE_ORIGIN;
            openRequest({ kind: 'dialog', origin, dialogKind, message, defaultText }, ({ isAccepted, text }) =>
                cdp.send('Page.handleJavaScriptDialog', { accept: isAccepted, promptText: text }),
            );
        }
    });
    cdp.on('Page.frameNavigated', ({ frame }) => frame.id === mainFrameId && cancelRequests());

    return { openRequest, answerRequest, cancelRequests };
}
