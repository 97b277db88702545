import type { EngineEventOf, LoadFailureReason, NavigationType } from '../../../src/types/engineEvents';
import type { NavigationCause } from '../../pageMessages';
import { fetchCertificateFingerprint } from '../certificates';
import type { PageSession } from './pageSession';

export interface NavigationEvents {
    /** Describes the next commit. `isRestore` reports it as a `restore`. */
    expectNavigation(cause: NavigationCause, isRestore?: boolean): void;
    /** Reports the load that a pop-up made before its DevTools session existed. */
    reportFirstLoad(requestedUrl: string, url: string, hasFailed: boolean): void;
    /** True while the page shows the failure of a POST. */
    hasFailedForm(): boolean;
}

type ResponseFields = Pick<
    EngineEventOf<'navigationCommitted'>,
    'requestedUrl' | 'isFormSubmission' | 'httpStatus' | 'mimeType'
>;

/** A main-frame request. `url` and `isPost` are those of its last redirect hop. */
interface DocumentRequest {
    requestId: string;
    url: string;
    isPost: boolean;
    fields: ResponseFields;
}

export const APP_CAUSE: NavigationCause = { initiator: 'app', isReplacement: false };

/** By the start of Chromium's error name. The first match wins. */
const FAILURE_REASONS: [string, LoadFailureReason][] = [
    ['net::ERR_INTERNET_DISCONNECTED', 'offline'],
    ['net::ERR_NAME_', 'hostNotFound'],
    ['net::ERR_CERT_', 'certificate'],
    ['net::ERR_SSL_CLIENT_AUTH_', 'clientCertificate'],
    ['net::ERR_BAD_SSL_CLIENT_AUTH_CERT', 'clientCertificate'],
    ['net::ERR_SSL_', 'handshake'],
    ['net::ERR_TOO_MANY_REDIRECTS', 'redirectLoop'],
    ['net::ERR_CACHE_MISS', 'formResultExpired'],
    ['net::ERR_HTTP_RESPONSE_CODE_FAILURE', 'httpError'],
    ['net::ERR_BLOCKED_BY_CLIENT', 'unsafe'],
];

function createResponseFields(requestedUrl: string, isFormSubmission = false): ResponseFields {
    return { requestedUrl, isFormSubmission, httpStatus: null, mimeType: null };
}

/** Emits `navigationCommitted` and `loadFailed` for the main frame. */
export function observeNavigation({ cdp, mainFrameId, emitEvent }: PageSession): NavigationEvents {
    let cause = APP_CAUSE;
    let isRestoreExpected = false;
    let pendingType: NavigationType = 'newDocument';
    let request: DocumentRequest | null = null;
    let hasFailedForm = false;

    function reportCommit(url: string, navigationType: NavigationType, fields = createResponseFields(url)): void {
        const isReplacement = navigationType === 'sameDocument' && cause.isReplacement;
        emitEvent({ ...fields, ...cause, type: 'navigationCommitted', url, navigationType, isReplacement });
        cause = APP_CAUSE;
        hasFailedForm = false;
    }

    async function reportFailure({ url, isPost, fields }: DocumentRequest, reason: LoadFailureReason): Promise<void> {
        hasFailedForm = isPost;
        emitEvent({
            type: 'loadFailed',
            url,
            reason,
            isFormSubmission: isPost,
            httpStatus: reason === 'httpError' ? fields.httpStatus : null,
            certificateFingerprint: reason === 'certificate' ? await fetchCertificateFingerprint(url) : null,
        });
    }

    cdp.on('Page.frameStartedNavigating', ({ frameId, navigationType }) => {
        if (frameId === mainFrameId) {
            const startedType = navigationType.startsWith('reload') ? 'reload' : 'newDocument';
            pendingType = isRestoreExpected ? 'restore' : startedType;
            isRestoreExpected = false;
        }
    });
    cdp.on('Network.requestWillBeSent', ({ requestId, frameId, type, request: { url, urlFragment = '', method } }) => {
        if (frameId === mainFrameId && type === 'Document') {
            const hop = { requestId, url: url + urlFragment, isPost: method === 'POST' };
            const earlierFields = request?.requestId === requestId ? request.fields : null;
            request = { ...hop, fields: earlierFields ?? createResponseFields(hop.url, hop.isPost) };
        }
    });
    cdp.on('Network.responseReceived', ({ requestId, response }) => {
        if (request?.requestId === requestId) {
            request.fields = { ...request.fields, httpStatus: response.status, mimeType: response.mimeType };
        }
    });
    cdp.on('Network.loadingFailed', ({ requestId, errorText }) => {
        if (request?.requestId === requestId && errorText !== 'net::ERR_ABORTED') {
            const reason = FAILURE_REASONS.find(([prefix]) => errorText.startsWith(prefix))?.[1];
            reportFailure(request, reason ?? 'unreachable');
        }
    });
    cdp.on('Page.frameNavigated', ({ frame }) => {
        if (frame.id === mainFrameId && !frame.unreachableUrl) {
            const fields = request?.requestId === frame.loaderId ? request.fields : undefined;
            reportCommit(frame.url + (frame.urlFragment ?? ''), pendingType, fields);
        }
    });
    cdp.on('Page.navigatedWithinDocument', ({ frameId, url }) => {
        if (frameId === mainFrameId) {
            reportCommit(url, 'sameDocument');
        }
    });

    return {
        expectNavigation(expectedCause, isRestore = false) {
            cause = expectedCause;
            isRestoreExpected = isRestore;
        },
        reportFirstLoad(requestedUrl, url, hasFailed) {
            const fields = createResponseFields(requestedUrl);
            if (hasFailed) {
                reportFailure({ requestId: '', url, isPost: false, fields }, 'unreachable');
            } else {
                reportCommit(url, 'newDocument', fields);
            }
        },
        hasFailedForm: () => hasFailedForm,
    };
}
