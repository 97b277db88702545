import type { Page } from '../../types/pages';
import type { EffectContext } from '../core/effectContext';
import type { RootState } from '../core/types';
import { applyPageSetting } from './applyPageSetting';
import { selectCurrentDataStoreId, selectIsPageVisible } from './pageSelectors';

function selectPageActivity(state: RootState, page: Page): { isActive: boolean; isMediaSuspended: boolean } {
    const isActive = selectIsPageVisible(state, page.id);
    const isInCurrentScope = page.dataStoreId === selectCurrentDataStoreId(state);
    return { isActive, isMediaSuspended: !isActive && !isInCurrentScope };
}

/** Tells the engine which pages are on screen. A hidden tab may play on in its own Space, but not over another. */
export function activateVisiblePages(context: EffectContext): void {
    applyPageSetting(context, selectPageActivity, (pageId, { isActive, isMediaSuspended }) =>
        context.services.webEngine.setPageActive(pageId, isActive, isMediaSuspended),
    );
}
