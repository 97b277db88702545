import { isHttpUrl } from '../../../src/utils/url/url';
import type { DocumentState } from '../../protocol';
import { ignoreTeardownError, type PageSession } from './pageSession';

export interface PageState {
    updateState(changes: Partial<DocumentState>): void;
}

/** Emits `pageStateChanged` and `loadProgressed`. DevTools has no progress estimate, so each load phase has a value. */
export function observePageState({ cdp, mainFrameId, emitEvent }: PageSession): PageState {
    let state = { title: '', canGoBack: false, canGoForward: false, isLoading: false, isCapturing: false };

    function updateState(changes: Partial<typeof state>): void {
        state = { ...state, ...changes };
        emitEvent({ ...state, type: 'pageStateChanged' });
    }

    function updateHistoryFlags(): void {
        cdp.send('Page.getNavigationHistory').then(({ currentIndex, entries }) => {
            // The first entry of a Chromium tab is about:blank.
            const hasEntry = (index: number): boolean => isHttpUrl(entries[index]?.url ?? '');
            updateState({ canGoBack: hasEntry(currentIndex - 1), canGoForward: hasEntry(currentIndex + 1) });
        }, ignoreTeardownError);
    }

    const reportProgress = (progress: number): void => emitEvent({ type: 'loadProgressed', progress });

    cdp.on('Page.frameStartedLoading', ({ frameId }) => {
        if (frameId === mainFrameId) {
            updateState({ isLoading: true });
            reportProgress(0.1);
        }
    });
    cdp.on('Page.frameNavigated', ({ frame }) => {
        if (frame.id === mainFrameId) {
            updateState({ title: '', isCapturing: false });
            updateHistoryFlags();
            reportProgress(0.5);
        }
    });
    cdp.on('Page.navigatedWithinDocument', updateHistoryFlags);
    cdp.on('Page.domContentEventFired', () => reportProgress(0.8));
    cdp.on('Page.frameStoppedLoading', ({ frameId }) => {
        if (frameId === mainFrameId) {
            reportProgress(1);
            updateState({ isLoading: false });
            updateHistoryFlags();
        }
    });

    return { updateState };
}
