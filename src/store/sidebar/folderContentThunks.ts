import type { Folder } from '../../types/records';
import { formatCount } from '../../utils/formatCount';
import { sortItemsByName } from '../../utils/sidebar/folders';
import { filterTabs, getChildren, isFolder } from '../../utils/sidebar/folderTree';
import { closeSavedPages } from '../browsing/savedPageLifecycle';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { openPage } from '../pages/pageLifecycle';
import { selectTabPage } from '../pages/pageSelectors';
import { livePagesChanged } from '../pages/pagesSlice';
import { selectSpaceContents } from '../tabs/spaceContentsSelectors';
import { openRow } from './rowThunks';
import { commitWithUndo, offerUndo } from './undoThunks';

const MAX_OPEN_ALL_PAGE_COUNT = 50;

/** Opens the pages of a folder, without those of its subfolders, and shows the first. Each loads when it is shown. */
export function openFolderPages({ id: folderId, spaceId }: Folder): AppThunk {
    return (dispatch, getState) => {
        const tabs = filterTabs(getChildren(selectSpaceContents(getState(), spaceId), folderId));
        if (tabs.length === 0) {
            dispatch(noticeShown({ message: 'This folder has no pages of its own to open.' }));
            return;
        }
        if (tabs.length > MAX_OPEN_ALL_PAGE_COUNT) {
            const message = `Open All opens up to ${MAX_OPEN_ALL_PAGE_COUNT} pages. This folder has ${tabs.length}.`;
            dispatch(noticeShown({ message }));
            return;
        }
        const closedTabs = tabs.filter(({ id }) => !selectTabPage(getState(), id));
        const { livePageIds } = getState().pages;
        closedTabs.forEach(({ id: tabId, url }) => dispatch(openPage({ tabId, spaceId, isPrivate: false, url })));
        // A new page gets a web view by default, which would evict the pages that are in use.
        dispatch(livePagesChanged(livePageIds));
        dispatch(openRow((closedTabs[0] ?? tabs[0]).id));
        if (closedTabs.length > 0) {
            const message = `Opened ${formatCount(closedTabs.length, 'page')}`;
            dispatch(offerUndo(message, () => dispatch(closeSavedPages(spaceId, closedTabs))));
        }
    };
}

/** Sorts a folder's own children, and offers Undo. Resolves false on failure. */
export function sortFolderByName({ id: folderId, spaceId, name }: Folder): AppThunk<Promise<boolean>> {
    return commitWithUndo(spaceId, `Sorted ${name} by name`, state => {
        const items = sortItemsByName(getChildren(selectSpaceContents(state, spaceId), folderId));
        return { folders: items.filter(isFolder), tabs: filterTabs(items) };
    });
}
