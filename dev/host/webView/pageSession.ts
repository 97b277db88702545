import type { CDPSession, Page } from '@playwright/test';
import type { EngineEventOf, EngineEventType } from '../../../src/types/engineEvents';
import type { PageSettings } from '../../protocol';

export type PageEvent = { [Type in EngineEventType]: Omit<EngineEventOf<Type>, 'pageId'> }[EngineEventType];

/** What a web view needs from the page that owns it. */
export interface WebViewDelegate {
    getSettings(): PageSettings;
    emitEvent(event: PageEvent): void;
    emitFrame(jpegBase64: string): void;
    openPopup(page: Page, hasUserGesture: boolean): void;
}

/** A Chromium tab and its DevTools session. */
export interface PageSession extends WebViewDelegate {
    page: Page;
    cdp: CDPSession;
    mainFrameId: string;
}

/** The rejection handler for a DevTools call that has no purpose once its document or tab is gone. */
export function ignoreTeardownError(): void {}
