import type { ChangeSet, Tab } from '../../types/records';
import type { Container } from '../../types/sidebar';
import { createTodayTab, toRenamedTab } from '../../utils/records/tabs';
import { RefusalError } from '../../utils/refusalError';
import { isFolder } from '../../utils/sidebar/folderTree';
import { moveWithinSpace } from '../../utils/sidebar/moveRules';
import { resolveItems } from '../../utils/sidebar/spaceContents';
import type { AppThunk, RootState } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { loadUrlInPage } from '../pages/pageNavigation';
import { selectTabPage } from '../pages/pageSelectors';
import { commitChanges } from '../records/commitChanges';
import { settingsChanged } from '../settings/settingsSlice';
import { requireSpace } from '../spaces/spaceThunks';
import { selectSpaceContents } from '../tabs/spaceContentsSelectors';
import { updateTabs } from '../tabs/updateTabs';
import { moveItems, selectTargetName } from './moveThunks';
import { deleteTab } from './removalThunks';
import { commitWithUndo } from './undoThunks';

export interface SaveRequest {
    spaceId: string;
    /** Null saves to Pinned. */
    folderId: string | null;
    title: string;
}

function toContainer(folderId: string | null): Container {
    return folderId === null ? { kind: 'pinned' } : { kind: 'folder', folderId };
}

function selectSavedMessage(state: RootState, folderId: string | null): string {
    return `Saved to ${selectTargetName(state, toContainer(folderId))}`;
}

function storeLastFolderId({ spaceId, folderId }: SaveRequest): AppThunk {
    return (dispatch, getState) => {
        if (folderId !== null) {
            const lastFolderIdBySpaceId = { ...getState().settings.lastFolderIdBySpaceId, [spaceId]: folderId };
            dispatch(settingsChanged({ lastFolderIdBySpaceId }));
        }
    };
}

/** Saves a Today tab, which keeps its live page, or moves a saved one. Resolves false on failure. */
export function saveTab(tabId: string, request: SaveRequest): AppThunk<Promise<boolean>> {
    const { spaceId, folderId, title } = request;
    const buildChanges = (state: RootState, now: number): ChangeSet => {
        const contents = selectSpaceContents(state, spaceId);
        const items = resolveItems(contents, [tabId]).map(item =>
            item.id === tabId && !isFolder(item) && item.title !== title ? toRenamedTab(item, title) : item,
        );
        if (items.length === 0) {
            throw new RefusalError('That tab has been closed.');
        }
        return moveWithinSpace(state.records, contents, items, toContainer(folderId), now);
    };
    return (dispatch, getState) => {
        dispatch(storeLastFolderId(request));
        return dispatch(commitWithUndo(spaceId, selectSavedMessage(getState(), folderId), buildChanges));
    };
}

/** Saves a URL that has no tab, without loading it. Resolves false on failure. */
export function saveLink(url: string, request: SaveRequest): AppThunk<Promise<boolean>> {
    const { spaceId, folderId, title } = request;
    const buildChanges = (state: RootState, now: number): ChangeSet => {
        const contents = selectSpaceContents(state, requireSpace(state, spaceId).id);
        const tab = toRenamedTab(createTodayTab(spaceId, url, 0, now), title);
        return moveWithinSpace(state.records, contents, [tab], toContainer(folderId), now);
    };
    return async (dispatch, getState) => {
        dispatch(storeLastFolderId(request));
        const changes = await dispatch(commitChanges(buildChanges));
        if (changes) {
            dispatch(noticeShown({ message: selectSavedMessage(getState(), folderId) }));
        }
        return changes !== null;
    };
}

function moveTab(tabId: string, container: Container): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const tab = getState().records.tabs.get(tabId);
        return tab !== undefined && dispatch(moveItems(tab.spaceId, [tabId], container));
    };
}

export function pinTab(tabId: string): AppThunk<Promise<boolean>> {
    return moveTab(tabId, { kind: 'pinned' });
}

export function unpinTab(tabId: string): AppThunk<Promise<boolean>> {
    return moveTab(tabId, { kind: 'today' });
}

/** Stops saving a page. An open one stays open as a Today tab; any other is deleted. */
export function removeSavedPage({ id, spaceId }: Tab): AppThunk<Promise<boolean>> {
    return (dispatch, getState) => dispatch(selectTabPage(getState(), id) ? unpinTab(id) : deleteTab(spaceId, id));
}

export function returnToSavedUrl(tabId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const savedUrl = getState().records.tabs.get(tabId)?.savedUrl;
        const page = selectTabPage(getState(), tabId);
        if (!savedUrl) {
            return;
        }
        if (page) {
            dispatch(loadUrlInPage(page.id, savedUrl));
        }
        await dispatch(updateTabs([tabId], tab => ({ ...tab, url: savedUrl }), 'passive'));
    };
}

/** Makes a saved page's current URL its `savedUrl`. The title follows too, unless the user chose it. */
export function replaceSavedUrl(tabId: string): AppThunk<Promise<boolean>> {
    return (dispatch, getState) =>
        dispatch(
            updateTabs([tabId], tab => {
                const title = tab.hasCustomTitle ? tab.title : (selectTabPage(getState(), tabId)?.title ?? tab.title);
                return tab.state === 'pinned' ? { ...tab, savedUrl: tab.url, title } : tab;
            }),
        );
}
