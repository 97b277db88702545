import { toRenamedTab } from '../../utils/records/tabs';
import type { AppThunk } from '../core/types';
import { loadUrlInPage } from '../pages/pageNavigation';
import { selectTabPage } from '../pages/pageSelectors';
import { updateTabs } from '../tabs/updateTabs';

/** An empty `title` restores the page's own. */
export function renameTab(tabId: string, title: string): AppThunk<Promise<boolean>> {
    return (dispatch, getState) =>
        dispatch(
            updateTabs([tabId], tab => {
                const renamedTab = toRenamedTab(tab, title);
                return { ...renamedTab, title: renamedTab.title || (selectTabPage(getState(), tabId)?.title ?? '') };
            }),
        );
}

/** Points a tab, and the `savedUrl` of a saved page, at an http(s) URL. An open page loads it. */
export function changeTabUrl(tabId: string, url: string): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const isChanged = await dispatch(
            updateTabs([tabId], tab => ({ ...tab, url, savedUrl: tab.state === 'pinned' ? url : null })),
        );
        const page = selectTabPage(getState(), tabId);
        if (isChanged && page && page.url !== url) {
            dispatch(loadUrlInPage(page.id, url));
        }
        return isChanged;
    };
}
