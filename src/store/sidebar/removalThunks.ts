import type { ChangeSet, Tab } from '../../types/records';
import { formatCount } from '../../utils/formatCount';
import { isSavedTab, toArchivedTab } from '../../utils/records/tabs';
import { toFolderTombstone, toSplitGroupTombstone, toTabTombstone } from '../../utils/records/tombstones';
import { filterTabs, isFolder, type TreeItem } from '../../utils/sidebar/folderTree';
import { findCompleteGroups, getRowTabs, resolveItemsWithDescendants } from '../../utils/sidebar/spaceContents';
import { closeSavedPages, reopenSavedPages } from '../browsing/savedPageLifecycle';
import type { AppThunk, RootState } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { selectTabIdsWithPage } from '../pages/pageSelectors';
import { selectSpaceContents } from '../tabs/spaceContentsSelectors';
import { commitUndoableChanges, commitWithUndo, offerUndo, revertCommit } from './undoThunks';

/** The records that an action on `itemIds` covers: those items, their Split View groups and their descendants. */
export function selectAffectedItems(state: RootState, spaceId: string, itemIds: readonly string[]): TreeItem[] {
    return resolveItemsWithDescendants(selectSpaceContents(state, spaceId), itemIds);
}

/**
 * Applies `removeTab` to the tabs of `items`, and deletes their folders and emptied Split View groups. An archived tab
 * keeps `splitGroupId`, from which the archive restores the group.
 */
function buildRemoval(state: RootState, spaceId: string, items: TreeItem[], removeTab: (tab: Tab) => Tab): ChangeSet {
    const tabs = filterTabs(items);
    const splitGroups = findCompleteGroups(state.records, selectSpaceContents(state, spaceId), tabs);
    return {
        tabs: tabs.map(removeTab),
        folders: items.filter(isFolder).map(toFolderTombstone),
        splitGroups: splitGroups.map(toSplitGroupTombstone),
    };
}

function describeArchiving(items: TreeItem[]): string {
    const tabCount = filterTabs(items).length;
    if (tabCount === items.length) {
        return `Archived ${formatCount(tabCount, 'tab')}`;
    }
    const deletion = `Deleted ${formatCount(items.length - tabCount, 'folder')}`;
    return tabCount === 0 ? deletion : `${deletion} and archived ${formatCount(tabCount, 'page')}`;
}

/** Archives tabs. A folder among `itemIds` is deleted, and its pages are archived. */
export function archiveItems(spaceId: string, itemIds: readonly string[]): AppThunk<Promise<boolean>> {
    return (dispatch, getState) =>
        dispatch(
            commitWithUndo(
                spaceId,
                describeArchiving(selectAffectedItems(getState(), spaceId, itemIds)),
                (state, now) =>
                    buildRemoval(state, spaceId, selectAffectedItems(state, spaceId, itemIds), tab =>
                        toArchivedTab(tab, now),
                    ),
            ),
        );
}

/** Archives Today's tabs, except those that share a Split View group with a saved page. */
export function archiveTodayTabs(spaceId: string): AppThunk<Promise<boolean>> {
    return (dispatch, getState) => {
        const contents = selectSpaceContents(getState(), spaceId);
        const tabIds = contents.todayTabs
            .filter(tab => !getRowTabs(contents, tab).some(isSavedTab))
            .map(({ id }) => id);
        return dispatch(archiveItems(spaceId, tabIds));
    };
}

/** Deletes a tab or saved page, with its Split View group, without archiving it. */
export function deleteTab(spaceId: string, tabId: string): AppThunk<Promise<boolean>> {
    return (dispatch, getState) => {
        const tabCount = selectAffectedItems(getState(), spaceId, [tabId]).length;
        return dispatch(
            commitWithUndo(spaceId, `Deleted ${formatCount(tabCount, 'page')}`, state =>
                buildRemoval(state, spaceId, selectAffectedItems(state, spaceId, [tabId]), toTabTombstone),
            ),
        );
    };
}

/** Deletes the Today tabs among `itemIds` and closes the open saved pages, which stay saved. */
export function closeItems(spaceId: string, itemIds: readonly string[]): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const listTabs = (state: RootState): Tab[] => filterTabs(selectAffectedItems(state, spaceId, itemIds));
        const tabIdsWithPage = selectTabIdsWithPage(getState());
        const savedTabs = listTabs(getState()).filter(tab => tab.state === 'pinned' && tabIdsWithPage.includes(tab.id));
        const commit = await dispatch(
            commitUndoableChanges(spaceId, state => {
                const todayTabs = listTabs(state).filter(tab => tab.state === 'today');
                return buildRemoval(state, spaceId, todayTabs, toTabTombstone);
            }),
        );
        if (!commit) {
            return false;
        }
        await dispatch(closeSavedPages(spaceId, savedTabs));
        const closedCount = savedTabs.length + (commit.changes.tabs?.length ?? 0);
        const undoClosing = async (): Promise<void> => {
            await dispatch(revertCommit(commit));
            await dispatch(reopenSavedPages(savedTabs, commit.previousSelectedTabId));
        };
        if (closedCount === 0) {
            dispatch(noticeShown({ message: 'Nothing you selected is open. Saved pages stay saved.' }));
        } else {
            dispatch(offerUndo(`Closed ${formatCount(closedCount, 'tab')}`, undoClosing));
        }
        return true;
    };
}
