import { isPrivateTab } from '../../utils/records/tabs';
import { getNextZoom, type ZoomDirection } from '../../utils/zoom';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk, RootState } from '../core/types';
import { applyPageSetting } from '../pages/applyPageSetting';
import { privateTabUpdated } from '../selection/privateTabsSlice';
import { selectTab } from '../tabs/tabSelectors';
import { updateTabs } from '../tabs/updateTabs';

/** A Peek page, whose `tabId` is null, has the default zoom. */
export function selectZoomPercent(state: RootState, tabId: string | null): number {
    return selectTab(state, tabId)?.zoom ?? state.settings.defaultZoom;
}

/** Zooms a tab by one step. `reset` makes it follow the default zoom again. */
export function changeZoom(tabId: string, change: ZoomDirection | 'reset'): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const computeZoom = (zoom: number | null): number | null =>
            change === 'reset' ? null : getNextZoom(zoom ?? getState().settings.defaultZoom, change);
        const tab = selectTab(getState(), tabId);
        if (tab && isPrivateTab(tab)) {
            dispatch(privateTabUpdated({ id: tabId, zoom: computeZoom(tab.zoom) }));
        } else {
            await dispatch(updateTabs([tabId], stored => ({ ...stored, zoom: computeZoom(stored.zoom) }), 'passive'));
        }
    };
}

export function applyZoom(context: EffectContext): void {
    applyPageSetting(
        context,
        (state, page) => selectZoomPercent(state, page.tabId),
        (pageId, zoomPercent) => context.services.webEngine.setZoom(pageId, zoomPercent),
    );
}
