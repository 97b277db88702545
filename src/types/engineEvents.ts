import type { PageRequest } from './pageRequests';

export type LoadFailureReason =
    | 'offline'
    | 'hostNotFound'
    | 'unreachable'
    /** The server's certificate is not trusted. */
    | 'certificate'
    /** The server requires a certificate from the device. */
    | 'clientCertificate'
    /** TLS failed for another reason. */
    | 'handshake'
    | 'redirectLoop'
    /** On Android, Back or a restore reached the result of a POST that is no longer cached. */
    | 'formResultExpired'
    /** A status of 400 or above with no body. With a body, the load commits. */
    | 'httpError'
    /** Safe Browsing flagged the page. iOS shows WebKit's own warning instead. */
    | 'unsafe'
    | 'storeUnavailable';

/** `sameDocument` covers `pushState`, `replaceState` and fragment changes; the other three load a document. */
export type NavigationType = 'newDocument' | 'sameDocument' | 'reload' | 'restore';

/** `app`: a command, a restore or a back/forward swipe. `user`: a tap or key press in the page. `page`: neither. */
export type NavigationInitiator = 'app' | 'user' | 'page';

export type CaptureKind = 'camera' | 'mic';

/** `notRepeatable`: the engine had to request the file again, and could not, or got an error or other content. */
export type DownloadFailureReason = 'cancelled' | 'notRepeatable' | 'failed';

interface EnginePayloadByType {
    /** A main-frame navigation committed. Never sent for a provisional URL, a server redirect hop or an error page. */
    navigationCommitted: {
        url: string;
        navigationType: NavigationType;
        /** The URL before any server redirect. */
        requestedUrl: string;
        /** A server redirect keeps the initiator. */
        initiator: NavigationInitiator;
        /** True only if a `sameDocument` commit rewrote the current entry, as `replaceState` does. */
        isReplacement: boolean;
        /** True if `requestedUrl` was requested with POST. */
        isFormSubmission: boolean;
        /** Null where unknown, as for `sameDocument`. Android knows only statuses of 400 and above. */
        httpStatus: number | null;
        /** Lower case, with no parameters. Null where unknown, and on Android, which shows no file inline. */
        mimeType: string | null;
    };
    /** `title` is the committed document's own title, or empty. */
    pageStateChanged: {
        title: string;
        canGoBack: boolean;
        canGoForward: boolean;
        isLoading: boolean;
        /** Android lists a kind from its grant until the document ends. */
        captureKinds: CaptureKind[];
    };
    /** `progress` runs from 0 to 1. */
    loadProgressed: { progress: number };
    /** A main-frame load failed. Never sent for a load that was stopped, replaced or turned into a download. */
    loadFailed: {
        url: string;
        reason: LoadFailureReason;
        /** True if the request that failed was a POST. */
        isFormSubmission: boolean;
        /** Null unless `reason` is `httpError`. */
        httpStatus: number | null;
        /** As in `CertificateException`. Null unless `reason` is `certificate` and the engine has the certificate. */
        certificateFingerprint: string | null;
    };
    /** The view is unusable. Remounting its `PageView` loads the last committed URL again. */
    rendererCrashed: unknown;
    /** `origin` and `isMainFrame` come from the engine; `body` is untrusted. `messageId` is null if no reply is awaited. */
    scriptMessage: { messageId: string | null; origin: string; isMainFrame: boolean; body: string };
    requestOpened: { requestId: string; request: PageRequest };
    /** The engine denied the request itself, because of a navigation, a teardown or the page's withdrawal. */
    requestCancelled: { requestId: string };
    /**
     * The page opened a window. `popupPageId` is a pending page in the opener's data store: mounting its `PageView`
     * accepts it and `destroyPage` refuses it. `url` is empty when the engine does not know it yet.
     */
    popupRequested: { popupPageId: string; url: string; hasUserGesture: boolean };
    /** The page called `window.close()`. */
    windowClosed: unknown;
    /** After a tap, another page targeted this one by its window name. */
    focusRequested: unknown;
    /** `imageUrl` is the image inside the link; null if there is none or the engine cannot tell. */
    linkLongPressed: { url: string; text: string; imageUrl: string | null };
    /** An image outside any link. iOS shows WebKit's own menu instead. */
    imageLongPressed: { imageUrl: string };
    /** The engine cancelled a tapped link that leaves the page's link scope. */
    linkIntercepted: { url: string };
    /** On Android, the user pulled the page down from its top. iOS reloads by itself; see `PageViewProps`. */
    refreshPulled: unknown;
    /** On Android, the user chose Web Search for the selected text. */
    webSearchRequested: { text: string };
    /**
     * The user dragged the main frame 24 dp or more in a new direction; `down` is toward the end of the page. Each drag
     * starts afresh, so a direction can repeat. Never sent for a script's scroll, a bounce or a resize.
     */
    scrollDirectionChanged: { direction: 'up' | 'down' };
    /** The engine cancelled a navigation to a scheme that it does not load. */
    externalNavigation: { url: string; hasUserGesture: boolean };
    /** First sent once the file's name is known. An accepted download outlives its page, and its events keep `pageId`. */
    downloadProgressed: { requestId: string; fileName: string; receivedByteCount: number; byteCount: number | null };
    /** Exactly one of `filePath` and `failureReason` is null. `listDownloads` lists the file from now on. */
    downloadEnded: { requestId: string; filePath: string | null; failureReason: DownloadFailureReason | null };
    /** `activeMatchIndex` is zero-based. */
    findResult: { matchCount: number; activeMatchIndex: number };
}

export type EngineEventType = keyof EnginePayloadByType;

export type EngineEventOf<Type extends EngineEventType> = { type: Type; pageId: string } & EnginePayloadByType[Type];

export type EngineEvent = { [Type in EngineEventType]: EngineEventOf<Type> }[EngineEventType];
