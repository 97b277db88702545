import type { DevicePermissionKind, PageRequest } from './pageRequests';

/** A page's request that has no answer yet. */
export interface Prompt<Request extends PageRequest = PageRequest> {
    requestId: string;
    pageId: string;
    request: Request;
    /** The origin of the main frame when the request was made. */
    topOrigin: string;
    /** The registrable domain that loop protection counts the prompt against. */
    site: string;
    /** True while an allowed request waits for the operating system's permission. */
    isAwaitingSystem: boolean;
}

/** A permission that a frame of a page's current document holds. */
export interface DocumentGrant {
    kind: DevicePermissionKind;
    origin: string;
    topOrigin: string;
    /** True if it comes from an answer that was not stored. */
    isOneTime: boolean;
}

/** A window that exists in the engine but has no page in the store yet. */
export interface PendingPopup {
    popupPageId: string;
    openerPageId: string;
    openerOrigin: string;
    url: string;
    /** True while it waits for the user; false while its tab is being committed. */
    isBlocked: boolean;
}
