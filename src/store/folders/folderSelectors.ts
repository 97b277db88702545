import { createSelector } from '@reduxjs/toolkit';
import type { Folder } from '../../types/records';
import { buildFolderTree } from '../../utils/folderTree';
import { selectSpaceTabs } from '../tabs/tabSelectors';
import type { RootState } from '../types';

/** A Space's folders, in no particular order. */
export const selectSpaceFolders = createSelector(
    [(state: RootState) => state.records.folders, (_state: RootState, spaceId: string) => spaceId],
    (folders, spaceId): Folder[] => Array.from(folders.values()).filter(folder => folder.spaceId === spaceId),
);

export const selectFolderTree = createSelector([selectSpaceFolders, selectSpaceTabs], buildFolderTree);
