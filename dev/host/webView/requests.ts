import { randomUUID } from 'node:crypto';
import { OPAQUE_ORIGIN } from '../../../src/constants/permissions';
import type { PageRequest, RequestAnswer } from '../../../src/types/pageRequests';
import { getHttpOrigin } from '../../../src/utils/url/url';
import { ignoreTeardownError, type PageSession } from './pageSession';

type AnswerHandler = (answer: RequestAnswer, requestId: string) => Promise<unknown>;

export interface Requests {
    /** Asks the app, and calls `handleAnswer` exactly once. */
    openRequest(request: PageRequest, handleAnswer: AnswerHandler): void;
    answerRequest(requestId: string, answer: RequestAnswer): Promise<void>;
    /** Cancels all but the download requests, which outlive their document. */
    cancelDocumentRequests(): void;
    cancelAllRequests(): void;
}

/** Holds a page's pending requests, and opens one for each JavaScript dialog and HTTP authentication challenge. */
export function observeRequests({ page, cdp, mainFrameId, emitEvent }: PageSession): Requests {
    const pendingRequests = new Map<string, { kind: PageRequest['kind']; handleAnswer: AnswerHandler }>();
    const challengedFetchIds = new Set<string>();

    function openRequest(request: PageRequest, handleAnswer: AnswerHandler): void {
        const requestId = randomUUID();
        pendingRequests.set(requestId, { kind: request.kind, handleAnswer });
        emitEvent({ type: 'requestOpened', requestId, request });
    }

    async function answerRequest(requestId: string, answer: RequestAnswer): Promise<void> {
        const pendingRequest = pendingRequests.get(requestId);
        pendingRequests.delete(requestId);
        await pendingRequest?.handleAnswer(answer, requestId).catch(ignoreTeardownError);
    }

    function cancelRequests(keptKind?: PageRequest['kind']): void {
        for (const [requestId, { kind }] of pendingRequests) {
            if (kind !== keptKind) {
                answerRequest(requestId, { isAccepted: false });
                emitEvent({ type: 'requestCancelled', requestId });
            }
        }
    }

    const cancelDocumentRequests = (): void => cancelRequests('download');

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
    cdp.on('Fetch.authRequired', ({ requestId: fetchId, authChallenge: { origin, realm } }) => {
        const isRetry = challengedFetchIds.has(fetchId);
        challengedFetchIds.add(fetchId);
        openRequest({ kind: 'httpAuth', origin, realm, isRetry }, ({ isAccepted, username, password }) =>
            cdp.send('Fetch.continueWithAuth', {
                requestId: fetchId,
                authChallengeResponse: {
                    response: isAccepted ? 'ProvideCredentials' : 'CancelAuth',
                    username,
                    password,
                },
            }),
        );
    });
    cdp.on('Page.frameNavigated', ({ frame }) => frame.id === mainFrameId && cancelDocumentRequests());

    return { openRequest, answerRequest, cancelDocumentRequests, cancelAllRequests: () => cancelRequests() };
}
