import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeEngineCapabilities = {
    missingFeatures: string[];
    hasSystemFindBar: boolean;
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

    createPage(pageId: string, dataStoreId: string, url: string): Promise<void>;
    destroyPage(pageId: string): Promise<void>;
    loadUrl(pageId: string, url: string): void;
    goBack(pageId: string): void;
    goForward(pageId: string): void;
    reloadPage(pageId: string): void;
    stopLoading(pageId: string): void;

    setPageActive(pageId: string, isActive: boolean, isMediaSuspended: boolean): void;
    setZoom(pageId: string, zoomPercent: number): void;
    /** `levelByOrigin` maps a serialized origin to the level that replaces `level` on it. */
    setBlockingPolicy(pageId: string, level: string, levelByOrigin: CodegenTypes.UnsafeObject): void;

    findInPage(pageId: string, query: string): void;
    findNextMatch(pageId: string, isForward: boolean): void;
    stopFinding(pageId: string): void;
    exportPdf(pageId: string, fileName: string): Promise<string | null>;
    runContentScript(pageId: string, source: string): Promise<string>;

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

    /** Emits each `EngineEvent` except `loadProgressed`, which the view reports. One emitter keeps them in order. */
    readonly onEngineEvent: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WebEngine');
