import type { ChangeSet, Tab } from '../../types/records';
import { formatCount } from '../../utils/formatCount';
import { removeGroupMembers } from '../../utils/records/splitGroupRules';
import { isSavedTab, toArchivedTab } from '../../utils/records/tabs';
import { toFolderTombstone, toTabTombstone } from '../../utils/records/tombstones';
import { filterTabs, isFolder, type TreeItem } from '../../utils/sidebar/folderTree';
import { getGroupTabs, resolveItemsWithDescendants } from '../../utils/sidebar/spaceContents';
import { closeSavedPages, reopenSavedPages } from '../browsing/savedPageLifecycle';
import type { AppThunk, RootState } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { selectTabIdsWithPage } from '../pages/pageSelectors';
import { selectSpaceContents } from '../tabs/spaceContentsSelectors';
import { commitUndoableChanges, commitWithUndo, offerUndo, revertCommit } from './undoThunks';

/** The records that an action on `itemIds` covers: those items, the other tabs of their rows, and their descendants. */
export function selectAffectedItems(state: RootState, spaceId: string, itemIds: readonly string[]): TreeItem[] {
    return resolveItemsWithDescendants(selectSpaceContents(state, spaceId), itemIds);
}

/**
 * Applies `removeTab` to the tabs of `items`, and deletes their folders. Those tabs and `ungroupedTabs` leave their
 * Split View groups, although an archived tab keeps `splitGroupId`, from which the archive restores the group.
 */
function buildRemoval(
    state: RootState,
    items: TreeItem[],
    removeTab: (tab: Tab) => Tab,
    ungroupedTabs: Tab[] = [],
): ChangeSet {
    const removedTabs = filterTabs(items);
    const { tabs, splitGroups } = removeGroupMembers(state.records, [...removedTabs, ...ungroupedTabs]);
    const tabsById = new Map([...tabs, ...removedTabs.map(removeTab)].map(tab => [tab.id, tab]));
    return { tabs: [...tabsById.values()], folders: items.filter(isFolder).map(toFolderTombstone), splitGroups };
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
                    buildRemoval(state, selectAffectedItems(state, spaceId, itemIds), tab => toArchivedTab(tab, now)),
            ),
        );
}

/** Archives Today's tabs, except those that share a Split View group with a saved page. */
export function archiveTodayTabs(spaceId: string): AppThunk<Promise<boolean>> {
    return (dispatch, getState) => {
        const contents = selectSpaceContents(getState(), spaceId);
        const tabIds = contents.todayTabs
            .filter(tab => !getGroupTabs(contents, tab).some(isSavedTab))
            .map(({ id }) => id);
        return dispatch(archiveItems(spaceId, tabIds));
    };
}

/** Deletes the tabs of a row without archiving them. */
export function deleteTab(spaceId: string, tabId: string): AppThunk<Promise<boolean>> {
    return (dispatch, getState) => {
        const tabCount = selectAffectedItems(getState(), spaceId, [tabId]).length;
        return dispatch(
            commitWithUndo(spaceId, `Deleted ${formatCount(tabCount, 'page')}`, state =>
                buildRemoval(state, selectAffectedItems(state, spaceId, [tabId]), toTabTombstone),
            ),
        );
    };
}

/** A group of saved pages that closes as a unit stays a group. In any other, the rest would reopen a closed member. */
function buildClosing(state: RootState, spaceId: string, tabs: Tab[], removeTodayTab: (tab: Tab) => Tab): ChangeSet {
    const contents = selectSpaceContents(state, spaceId);
    const savedTabs = new Set<Tab>(tabs.filter(isSavedTab));
    const todayTabs = tabs.filter(tab => !savedTabs.has(tab));
    const ungroupedTabs = [...savedTabs].filter(tab =>
        getGroupTabs(contents, tab).some(member => !savedTabs.has(member)),
    );
    return buildRemoval(state, todayTabs, removeTodayTab, ungroupedTabs);
}

/** Closes the open saved pages among `itemIds`, which stay saved, and deletes or archives the Today tabs. */
export function closeItems(
    spaceId: string,
    itemIds: readonly string[],
    todayTabAction: 'delete' | 'archive' = 'delete',
): AppThunk<Promise<boolean>> {
    const selectTabs = (state: RootState): Tab[] => filterTabs(selectAffectedItems(state, spaceId, itemIds));
    const buildChanges = (state: RootState, now: number): ChangeSet =>
        buildClosing(state, spaceId, selectTabs(state), tab =>
            todayTabAction === 'archive' ? toArchivedTab(tab, now) : toTabTombstone(tab),
        );
    return async (dispatch, getState) => {
        const tabs = selectTabs(getState());
        const tabIdsWithPage = selectTabIdsWithPage(getState());
        const savedTabs = tabs.filter(tab => tab.state === 'pinned' && tabIdsWithPage.includes(tab.id));
        const todayTabCount = tabs.filter(tab => tab.state === 'today').length;
        if (savedTabs.length + todayTabCount === 0) {
            dispatch(noticeShown({ message: 'Nothing you selected is open. Saved pages stay saved.' }));
            return true;
        }
        const commit = await dispatch(commitUndoableChanges(spaceId, buildChanges));
        if (!commit) {
            return false;
        }
        await dispatch(closeSavedPages(spaceId, savedTabs));
        const undoClosing = async (): Promise<void> => {
            await dispatch(reopenSavedPages(savedTabs, commit.previousSelectedTabId));
            await dispatch(revertCommit(commit));
        };
        const message =
            todayTabAction === 'archive' && todayTabCount > 0
                ? `Archived ${formatCount(todayTabCount, 'tab')}`
                : `Closed ${formatCount(savedTabs.length + todayTabCount, 'tab')}`;
        dispatch(offerUndo(message, undoClosing));
        return true;
    };
}
