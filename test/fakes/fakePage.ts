import type { RequestAnswer } from '../../src/types/pageRequests';
import type { BlockingPolicy, CertificateException, ContentModes } from '../../src/types/webEngine';

export interface FakePage {
    id: string;
    dataStoreId: string;
    /** The initial URL, then each one passed to `loadUrl`. */
    requestedUrls: string[];
    /** The back/forward list: the URLs of a restored state, then each committed one. */
    entryUrls: string[];
    /** The other commands that the page received, as `[name, ...arguments]`. */
    commands: unknown[][];
    answers: Record<string, RequestAnswer[]>;
    replies: { messageId: string; body: string }[];
    pendingMessageId: string | null;
    mountCount: number;
    isMounted: boolean;
    isActive?: boolean;
    isMediaSuspended?: boolean;
    zoomPercent?: number;
    blockingPolicy?: BlockingPolicy;
    stateId?: string | null;
    hasSystemAutofill?: boolean;
    linkScope?: string | null;
    contentModes?: ContentModes;
    certificateExceptions?: CertificateException[];
}

export function createFakePage(id: string, dataStoreId: string, requestedUrls: string[]): FakePage {
    const history = { entryUrls: [], commands: [], answers: {}, replies: [], pendingMessageId: null };
    return { ...history, id, dataStoreId, requestedUrls, mountCount: 0, isMounted: false };
}
