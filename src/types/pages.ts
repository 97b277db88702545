import type { CaptureKind, LoadFailureReason } from './engineEvents';
import type { Tab } from './records';

/** Exists in memory only. */
export interface PrivateTab {
    id: string;
    isPrivate: true;
    /** The Space that the tab was opened from. It supplies the search override and blocking level, nothing else. */
    spaceId: string;
    url: string;
    title: string;
    zoom: number | null;
}

export type BrowserTab = Tab | PrivateTab;

/** Identifies whose data a page reads and writes. */
export interface BrowsingScope {
    spaceId: string;
    isPrivate: boolean;
}

export interface PageFailure {
    url: string;
    /**
     * `stopped`: the load of `url` has not committed, and the page has no document to show. It may still be running.
     * `download`: the page's first load became a download.
     * `exceptionRevoked`: the user stopped trusting a certificate of the page's host. The page has no view.
     */
    reason: LoadFailureReason | 'crashed' | 'stopped' | 'download' | 'exceptionRevoked';
    /** True if the request was a POST, which loading `url` would not repeat. */
    isFormSubmission?: boolean;
    httpStatus?: number | null;
    certificateFingerprint?: string | null;
}

/** A browsing session in the engine. It is never stored, and its scope never changes. */
export interface Page extends BrowsingScope {
    id: string;
    /** Null for a Peek page. */
    tabId: string | null;
    dataStoreId: string;
    openerPageId: string | null;
    /** True once the engine knows the page, so that its view can mount. */
    isCreated: boolean;
    /** True until the first commit of a page that reopens an existing tab, which is not a new visit. */
    isRestoring: boolean;
    /** Part of the view's React key; incrementing it replaces a crashed view. */
    viewGeneration: number;
    /** The committed URL, or the requested one before the first commit. */
    url: string;
    /** False until the page shows its first document. */
    hasCommitted: boolean;
    /** True from when sync gives the page's tab another URL until the user navigates. */
    isSuperseded: boolean;
    /** The URL at which the last load of a saved page's `savedUrl` ended, after any redirects. */
    savedUrlTarget: { savedUrl: string; url: string } | null;
    title: string;
    canGoBack: boolean;
    canGoForward: boolean;
    isLoading: boolean;
    failure: PageFailure | null;
    captureKinds: CaptureKind[];
    isPlayingAudio: boolean;
    hasEditedFields: boolean;
}
