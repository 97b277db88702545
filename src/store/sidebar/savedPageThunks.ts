import type { ChangeSet, Tab } from '../../types/records';
import type { Container, SavablePage } from '../../types/sidebar';
import { createTodayTab, formatPageTitle, hasLeftSavedUrl, toRenamedTab } from '../../utils/records/tabs';
import { moveWithinSpace } from '../../utils/sidebar/moveRules';
import { detachPage, requireTab, resetToSavedUrls } from '../browsing/savedPageLifecycle';
import { selectShownPage } from '../browsing/shownPageSelectors';
import type { AppThunk, RootState } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { loadUrlInPage } from '../pages/pageNavigation';
import { selectTabPage } from '../pages/pageSelectors';
import { commitChanges } from '../records/commitChanges';
import { settingsChanged } from '../settings/settingsSlice';
import { requireSpace } from '../spaces/spaceThunks';
import { selectSpaceContents } from '../tabs/spaceContentsSelectors';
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

/** Only a title that differs from the tab's own counts as typed. */
function buildSaveChanges(
    state: RootState,
    tab: Tab,
    { spaceId, folderId, title }: SaveRequest,
    now: number,
): ChangeSet {
    const contents = selectSpaceContents(state, requireSpace(state, spaceId).id);
    const titledTab = tab.title === title ? tab : toRenamedTab(tab, title);
    return moveWithinSpace(state.records, contents, [titledTab], toContainer(folderId), now);
}

/**
 * Saves a Today tab, which keeps its live page, or moves a saved one. `shownPage` replaces the URL and title of the
 * record. Resolves false on failure.
 */
export function saveTab(tabId: string, request: SaveRequest, shownPage?: SavablePage): AppThunk<Promise<boolean>> {
    const buildChanges = (state: RootState, now: number): ChangeSet =>
        buildSaveChanges(state, { ...requireTab(state, request.spaceId, tabId), ...shownPage }, request, now);
    return (dispatch, getState) => {
        dispatch(storeLastFolderId(request));
        return dispatch(
            commitWithUndo(request.spaceId, selectSavedMessage(getState(), request.folderId), buildChanges),
        );
    };
}

/** Saves what a tab has on screen. If the tab is saved under another URL, it stays, and its page moves to a new tab. */
export function saveShownPage(tabId: string, shownPage: SavablePage, request: SaveRequest): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const tab = getState().records.tabs.get(tabId);
        const needsNewTab = tab !== undefined && hasLeftSavedUrl({ ...tab, url: shownPage.url });
        const targetTabId = needsNewTab ? await dispatch(detachPage(tabId, shownPage)) : tabId;
        return targetTabId !== null && dispatch(saveTab(targetTabId, request, shownPage));
    };
}

export function pinShownPage(tabId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const page = selectShownPage(getState(), tabId);
        if (page) {
            await dispatch(saveShownPage(tabId, page, { spaceId: page.spaceId, folderId: null, title: page.title }));
        }
    };
}

/** Saves a URL that has no tab, without loading it. Resolves false on failure. */
export function saveLink(url: string, request: SaveRequest, linkText = ''): AppThunk<Promise<boolean>> {
    const { spaceId, folderId } = request;
    const buildChanges = (state: RootState, now: number): ChangeSet =>
        buildSaveChanges(state, { ...createTodayTab(spaceId, url, 0, now), title: linkText }, request, now);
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
        await dispatch(resetToSavedUrls([tabId]));
    };
}

/** Makes the URL on screen a saved page's `savedUrl`, and offers Undo. The title follows, unless the user typed it. */
export function replaceSavedUrl(tabId: string): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const previousTab = getState().records.tabs.get(tabId);
        const page = selectShownPage(getState(), tabId);
        if (!previousTab?.savedUrl || !page) {
            return false;
        }
        const buildChanges = (state: RootState): ChangeSet => {
            const tab = requireTab(state, page.spaceId, tabId);
            const title = tab.hasCustomTitle ? tab.title : page.title;
            return tab.state === 'pinned' ? { tabs: [{ ...tab, url: page.url, savedUrl: page.url, title }] } : {};
        };
        const previousTitle = formatPageTitle({ title: previousTab.title, url: previousTab.savedUrl });
        return dispatch(commitWithUndo(page.spaceId, `Saved in place of “${previousTitle}”`, buildChanges));
    };
}
