import type { CaptureKind } from '../../types/engineEvents';
import type { BrowsingScope, Page } from '../../types/pages';
import { createListSelector } from '../core/createListSelector';
import type { RootState } from '../core/types';
import { selectDataStoreId, selectPages } from '../pages/pageSelectors';

/** What one or more pages capture between them. */
export type CaptureStatus = CaptureKind | 'cameraAndMic';

export function getCaptureStatus(pages: readonly Page[]): CaptureStatus | undefined {
    const kinds = [...new Set(pages.flatMap(page => page.captureKinds))];
    return kinds.length > 1 ? 'cameraAndMic' : kinds[0];
}

export const selectCapturingPages = createListSelector([selectPages], (pages): Page[] =>
    pages.filter(page => page.captureKinds.length > 0),
);

export function selectTabCaptureStatus(state: RootState, tabId: string): CaptureStatus | undefined {
    return getCaptureStatus(selectCapturingPages(state).filter(page => page.tabId === tabId));
}

export function selectScopeCaptureStatus(state: RootState, scope: BrowsingScope): CaptureStatus | undefined {
    const dataStoreId = selectDataStoreId(state, scope);
    return getCaptureStatus(selectCapturingPages(state).filter(page => page.dataStoreId === dataStoreId));
}
