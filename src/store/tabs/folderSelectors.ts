import { SECTION_TITLES } from '../../constants/sidebar';
import type { Tab } from '../../types/records';
import { isSavedTab } from '../../utils/records/tabs';
import { formatFolderPath } from '../../utils/sidebar/folders';
import type { RootState } from '../core/types';
import { selectSpaceContents, selectSpaceFolders } from './spaceContentsSelectors';
import { selectSpaceTabs } from './tabSelectors';

/** The user-facing path of `folderId`, or "Pinned" if the Space has no such folder. */
export function selectSavedLocationName(state: RootState, spaceId: string, folderId: string | null): string {
    const folder = selectSpaceFolders(state, spaceId).find(({ id }) => id === folderId);
    return folder ? formatFolderPath(selectSpaceContents(state, spaceId), folder) : SECTION_TITLES.pinned;
}

/** The tab `id` if it is a saved page, or else a page of the same Space that is saved under `url`. */
export function selectSavedTab(
    state: RootState,
    { id, spaceId, url }: { id?: string; spaceId: string; url: string },
): Tab | undefined {
    const savedTabs = selectSpaceTabs(state, spaceId).filter(isSavedTab);
    return savedTabs.find(tab => tab.id === id) ?? savedTabs.find(tab => tab.savedUrl === url);
}
