import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeEngineCapabilities = {
    missingFeatures: string[];
    hasSystemFindBar: boolean;
    canToggleSystemAutofill: boolean;
};

export type NativeDownloadedFile = {
    downloadId: string;
    fileName: string;
    filePath: string;
    mimeType: string;
    byteCount: number;
    finishedAt: number;
};

/** The native side of `WebEngine`. `src/types/webEngine.ts` documents each method. */
export interface Spec extends TurboModule {
    /**
     * `geolocationScript` runs in the page world on iOS versions that have no geolocation delegate; Android ignores it.
     * A second call follows a JavaScript reload, and destroys the pages of the previous runtime.
     */
    initializeEngine(documentStartScript: string, geolocationScript: string): Promise<NativeEngineCapabilities>;

    listStores(): Promise<string[]>;
    clearStore(dataStoreId: string): Promise<void>;
    deleteStore(dataStoreId: string): Promise<boolean>;
    clearSiteData(dataStoreId: string, site: string): Promise<void>;

    listPageStates(dataStoreId: string): Promise<string[]>;
    deletePageStates(dataStoreId: string, stateIds: string[]): Promise<void>;
    clearNavigationHistory(dataStoreId: string): Promise<void>;

    createPage(pageId: string, dataStoreId: string, url: string): Promise<void>;
    destroyPage(pageId: string): Promise<void>;
    loadUrl(pageId: string, url: string): void;
    goBack(pageId: string): void;
    goForward(pageId: string): void;
    reloadPage(pageId: string): void;
    stopLoading(pageId: string): void;
    resubmitForm(pageId: string): Promise<boolean>;

    setPageActive(pageId: string, isActive: boolean, isMediaSuspended: boolean): void;
    setZoom(pageId: string, zoomPercent: number): void;
    /** `levelByOrigin` maps a serialized origin to the level that replaces `level` on it. */
    setBlockingPolicy(pageId: string, level: string, levelByOrigin: CodegenTypes.UnsafeObject): void;
    /** `stateId` is empty for a page that saves no state. */
    setPageStateId(pageId: string, stateId: string): void;
    setSystemAutofill(pageId: string, isEnabled: boolean): void;
    /** `site` is empty for none. */
    setLinkScope(pageId: string, site: string): void;
    /** `modeBySite` maps a site to the mode that replaces `defaultMode` on it. */
    setContentModes(pageId: string, defaultMode: string, modeBySite: CodegenTypes.UnsafeObject): void;
    /** `fingerprintsByHost` maps a host to an array of fingerprints. */
    setCertificateExceptions(pageId: string, fingerprintsByHost: CodegenTypes.UnsafeObject): void;

    findInPage(pageId: string, query: string): void;
    findNextMatch(pageId: string, isForward: boolean): void;
    stopFinding(pageId: string): void;
    exportPdf(pageId: string, fileName: string): Promise<string | null>;
    printPage(pageId: string, jobName: string): Promise<void>;
    stopCapture(pageId: string): Promise<boolean>;
    runContentScript(pageId: string, source: string): Promise<string>;

    downloadUrl(pageId: string, downloadId: string, url: string): void;
    listDownloads(dataStoreId: string): Promise<NativeDownloadedFile[]>;
    deleteDownload(dataStoreId: string, downloadId: string): Promise<void>;

    /** `text`, `username` and `password` are empty where the request kind has no use for them. */
    answerRequest(
        pageId: string,
        requestId: string,
        isAccepted: boolean,
        text: string,
        username: string,
        password: string,
    ): void;
    replyToMessage(pageId: string, messageId: string, body: string): Promise<boolean>;

    /** Emits each `EngineEvent`, in order. On iOS the view reports `loadProgressed` instead. */
    readonly onEngineEvent: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WebEngine');
