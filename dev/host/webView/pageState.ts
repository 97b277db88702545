import type { EngineEventOf } from '../../../src/types/engineEvents';
import type { PageSession } from './pageSession';

type PageStateFields = Omit<EngineEventOf<'pageStateChanged'>, 'type' | 'pageId'>;

export interface PageState {
    updateState(changes: Partial<PageStateFields>): void;
}

/** Emits `pageStateChanged` and `loadProgressed`. DevTools has no progress estimate, so each load phase has a value. */
export function observePageState({ cdp, mainFrameId, emitEvent }: PageSession): PageState {
    let state: PageStateFields = {
        title: '',
        canGoBack: false,
        canGoForward: false,
        isLoading: true,
        captureKinds: [],
    };

    function updateState(changes: Partial<PageStateFields>): void {
        state = { ...state, ...changes };
        emitEvent({ ...state, type: 'pageStateChanged' });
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
            updateState({ title: '', captureKinds: [] });
            reportProgress(0.5);
        }
    });
    cdp.on('Page.domContentEventFired', () => reportProgress(0.8));
    cdp.on('Page.frameStoppedLoading', ({ frameId }) => {
        if (frameId === mainFrameId) {
            reportProgress(1);
            updateState({ isLoading: false });
        }
    });

    return { updateState };
}
