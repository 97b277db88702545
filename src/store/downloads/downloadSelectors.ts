import type { Download } from '../../types/prompts';
import { createListSelector } from '../core/createListSelector';
import type { RootState } from '../core/types';
import { selectCurrentDataStoreId } from '../pages/pageSelectors';
import { selectSpaces } from '../spaces/spaceSelectors';

/** The running downloads of the Space on screen, or of Private Browsing. */
export const selectVisibleDownloads = createListSelector(
    [(state: RootState) => state.downloads, selectCurrentDataStoreId],
    (downloads, dataStoreId): Download[] =>
        downloads.filter(download => download.dataStoreId === dataStoreId && download.filePath === null),
);

/** What a notice calls `download`. Its file name appears only in its own Space. */
export function selectDownloadLabel(state: RootState, download: Download): string {
    return download.dataStoreId === selectCurrentDataStoreId(state) ? download.fileName : 'a file';
}

/** The first download whose Space was deleted or whose private session ended. */
export function selectOrphanedDownload(state: RootState): Download | undefined {
    return state.downloads.find(
        ({ dataStoreId }) =>
            dataStoreId !== state.privateTabs.dataStoreId &&
            !selectSpaces(state).some(space => space.dataStoreId === dataStoreId),
    );
}
