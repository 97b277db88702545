import type { PageRequest } from './pageRequests';

export type LoadFailureReason = 'offline' | 'hostNotFound' | 'certificate' | 'unreachable' | 'storeUnavailable';

/** `sameDocument` covers `pushState`, `replaceState` and fragment changes; the other three load a document. */
export type NavigationType = 'newDocument' | 'sameDocument' | 'reload' | 'restore';

interface EnginePayloadByType {
    /** A main-frame navigation committed. Never sent for a provisional URL, a server redirect hop or an error page. */
    navigationCommitted: { url: string; navigationType: NavigationType };
    /** `title` is the committed document's own title, or empty. */
    pageStateChanged: {
        title: string;
        canGoBack: boolean;
        canGoForward: boolean;
        isLoading: boolean;
        isCapturing: boolean;
    };
    /** `progress` runs from 0 to 1. */
    loadProgressed: { progress: number };
    /** A main-frame load failed. Never sent for a load that was stopped, replaced or turned into a download. */
    loadFailed: { url: string; reason: LoadFailureReason };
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
    linkLongPressed: { url: string; text: string };
    /** The engine cancelled a navigation to a scheme that it does not load. */
    externalNavigation: { url: string; hasUserGesture: boolean };
    /** `filePath` is a temporary file that the receiver deletes, or null if the download failed. */
    downloadEnded: { requestId: string; filePath: string | null };
    /** `activeMatchIndex` is zero-based. */
    findResult: { matchCount: number; activeMatchIndex: number };
}

export type EngineEventType = keyof EnginePayloadByType;

export type EngineEventOf<Type extends EngineEventType> = { type: Type; pageId: string } & EnginePayloadByType[Type];

export type EngineEvent = { [Type in EngineEventType]: EngineEventOf<Type> }[EngineEventType];
