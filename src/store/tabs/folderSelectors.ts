import { createSelector } from '@reduxjs/toolkit';
import { SECTION_TITLES } from '../../constants/sidebar';
import type { Folder, Tab } from '../../types/records';
import { isSavedTab } from '../../utils/records/tabs';
import { formatFolderPath } from '../../utils/sidebar/folders';
import { buildFolderTree } from '../../utils/sidebar/folderTree';
import type { RootState } from '../core/types';
import { selectSpaceTabs } from './tabSelectors';

/** A Space's folders, in no particular order. */
export const selectSpaceFolders = createSelector(
    [(state: RootState) => state.records.folders, (_state: RootState, spaceId: string) => spaceId],
    (folders, spaceId): Folder[] => Array.from(folders.values()).filter(folder => folder.spaceId === spaceId),
);

export const selectFolderTree = createSelector([selectSpaceFolders, selectSpaceTabs], buildFolderTree);

/** The user-facing path of `folderId`, or "Pinned" if the Space has no such folder. */
export function selectSavedLocationName(state: RootState, spaceId: string, folderId: string | null): string {
    const folder = selectSpaceFolders(state, spaceId).find(({ id }) => id === folderId);
    return folder ? formatFolderPath(selectFolderTree(state, spaceId), folder) : SECTION_TITLES.pinned;
}

/** The tab `id` if it is a saved page, or else a page of the same Space that is saved under `url`. */
export function selectSavedTab(
    state: RootState,
    { id, spaceId, url }: { id?: string; spaceId: string; url: string },
): Tab | undefined {
    const savedTabs = selectSpaceTabs(state, spaceId).filter(isSavedTab);
    return savedTabs.find(tab => tab.id === id) ?? savedTabs.find(tab => tab.savedUrl === url);
}
