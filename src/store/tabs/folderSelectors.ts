import { SECTION_TITLES } from '../../constants/sidebar';
import type { Tab } from '../../types/records';
import type { SavablePage } from '../../types/sidebar';
import { matchesSavedUrl } from '../../utils/records/tabs';
import { formatFolderPath } from '../../utils/sidebar/folders';
import type { RootState } from '../core/types';
import { selectSpaceContents, selectSpaceFolders } from './spaceContentsSelectors';
import { selectSpaceTabs } from './tabSelectors';

/** The user-facing path of `folderId`, or "Pinned" if the Space has no such folder. */
export function selectSavedLocationName(state: RootState, spaceId: string, folderId: string | null): string {
    const folder = selectSpaceFolders(state, spaceId).find(({ id }) => id === folderId);
    return folder ? formatFolderPath(selectSpaceContents(state, spaceId), folder) : SECTION_TITLES.pinned;
}

/** A page of the Space that is saved under `url`. Of several, `preferredTabId` comes first. */
export function selectSavedTab(
    state: RootState,
    { spaceId, url }: SavablePage,
    preferredTabId?: string,
): Tab | undefined {
    const preferredTab = state.records.tabs.get(preferredTabId ?? '');
    return preferredTab?.savedUrl && matchesSavedUrl(url, preferredTab.savedUrl)
        ? preferredTab
        : selectSpaceTabs(state, spaceId).find(tab => tab.savedUrl === url);
}

/** `firstFolderId`, the folder that was last saved to, and then those whose pages were last saved or opened. */
export function selectRecentFolderIds(state: RootState, spaceId: string, firstFolderId?: string | null): string[] {
    const folderIds = new Set(selectSpaceFolders(state, spaceId).map(({ id }) => id));
    // An imported page has no visit until it is opened.
    const visitedTabs = selectSpaceTabs(state, spaceId)
        .filter(tab => tab.lastVisitedAt > 0)
        .sort((first, second) => second.lastVisitedAt - first.lastVisitedAt);
    const candidateIds = [firstFolderId, state.settings.lastFolderIdBySpaceId[spaceId]].concat(
        visitedTabs.map(tab => tab.folderId),
    );
    return [...new Set(candidateIds)].flatMap(id => (id && folderIds.has(id) ? id : []));
}
