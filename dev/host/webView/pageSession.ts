import type { CDPSession, Page } from '@playwright/test';
import type { EngineEventOf, EngineEventType } from '../../../src/types/engineEvents';
import type { BlockingPolicy, CertificateException, ContentModes } from '../../../src/types/webEngine';
import type { Emitter } from '../../emitter';
import type { DocumentSettings } from '../../protocol';
import type { DownloadProgress } from '../downloadProgress';
import type { DownloadSource } from '../downloads';
import type { SavedPageState } from '../pageStates';

export type PageEvent = { [Type in EngineEventType]: Omit<EngineEventOf<Type>, 'pageId'> }[EngineEventType];

export interface PageSettings extends DocumentSettings {
    blockingPolicy: BlockingPolicy;
    certificateExceptions: CertificateException[];
    contentModes: ContentModes;
}

export interface WindowRequest {
    url: string;
    windowName: string;
    hasUserGesture: boolean;
}

/** What a web view needs from the page that owns it. */
export interface WebViewDelegate {
    downloadProgress: Emitter<DownloadProgress>;
    /** What every document starts with. It does nothing when it runs in a document again. */
    initScript: string;
    getSettings(): PageSettings;
    emitEvent(event: PageEvent): void;
    emitFrame(jpegBase64: string): void;
    openPopup(page: Page, request: WindowRequest): void;
    /** Does nothing unless the page has opened a pop-up named `windowName`. */
    focusPopup(windowName: string): void;
    runDownload(requestId: string, source: DownloadSource): Promise<void>;
    saveState(changes: Partial<SavedPageState>): void;
    showFileChooser(isMultiple: boolean): void;
}

/** A Chromium tab and its DevTools session. */
export interface PageSession extends WebViewDelegate {
    page: Page;
    cdp: CDPSession;
    mainFrameId: string;
}

/** The rejection handler for a DevTools call that has no purpose once its document or tab is gone. */
export function ignoreTeardownError(): void {}

/** Calls `listener` for each new document, error page and same-document navigation. */
export function onMainFrameCommit({ cdp, mainFrameId }: PageSession, listener: () => void): void {
    cdp.on('Page.frameNavigated', ({ frame }) => frame.id === mainFrameId && listener());
    cdp.on('Page.navigatedWithinDocument', ({ frameId }) => frameId === mainFrameId && listener());
}
