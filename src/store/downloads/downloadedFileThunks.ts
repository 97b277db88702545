import type { BrowsingScope } from '../../types/pages';
import type { DownloadedFile } from '../../types/webEngine';
import { formatCount } from '../../utils/formatCount';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { selectDataStoreId } from '../pages/pageSelectors';
import { runWithSheetsHeld } from '../ui/runWithSheetsHeld';
import { downloadedFilesChanged } from './downloadsSlice';

// No platform error is logged or passed on here, because it can contain the name of a private download.

/** Resolves the complete downloads of a Space or of Private Browsing, newest first. */
export function listDownloadedFiles(scope: BrowsingScope): AppThunk<Promise<DownloadedFile[]>> {
    return async (_dispatch, getState, { services }) => {
        const dataStoreId = selectDataStoreId(getState(), scope);
        try {
            const files = dataStoreId ? await services.webEngine.listDownloads(dataStoreId) : [];
            return [...files].sort((first, second) => second.finishedAt - first.finishedAt);
        } catch {
            throw new Error(`Failed to list the downloads of dataStoreId=${dataStoreId}`);
        }
    };
}

/** Offers a copy in the system's save sheet. The download stays, whatever the outcome. */
export function saveDownloadedFile({ fileName, filePath, mimeType }: DownloadedFile): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        const message = await dispatch(runWithSheetsHeld(() => services.files.saveFile(filePath, mimeType))).then(
            isSaved => (isSaved ? `Saved ${fileName}` : 'Not saved. The file is still in Downloads.'),
            () => `Couldn't save ${fileName}. Check that your device has free storage.`,
        );
        dispatch(noticeShown({ message }));
    };
}

/** Resolves false if the share sheet could not be shown. */
export function shareDownloadedFile({ fileName, filePath, mimeType }: DownloadedFile): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, { services }) => {
        try {
            await services.sharing.shareFile(filePath, mimeType);
            return true;
        } catch {
            dispatch(noticeShown({ message: `Couldn't share ${fileName}` }));
            return false;
        }
    };
}

export function openDownloadedFile(file: DownloadedFile): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        const action = { label: 'Save', onPress: () => dispatch(saveDownloadedFile(file)) };
        try {
            if (!(await services.externalApps.openFile(file.filePath, file.mimeType))) {
                dispatch(noticeShown({ message: 'No app on this device opens this kind of file.', action }));
            }
        } catch {
            dispatch(noticeShown({ message: `Couldn't open ${file.fileName}`, action }));
        }
    };
}

/** Deletes files, and cancels any that are still transferring. Copies that the user has saved stay. */
export function deleteDownloads(dataStoreId: string, downloadIds: readonly string[]): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        const results = await Promise.allSettled(
            downloadIds.map(downloadId => services.webEngine.deleteDownload(dataStoreId, downloadId)),
        );
        const failureCount = results.filter(({ status }) => status === 'rejected').length;
        if (failureCount > 0) {
            dispatch(noticeShown({ message: `Couldn't delete ${formatCount(failureCount, 'download')}. Try again.` }));
        }
        dispatch(downloadedFilesChanged());
    };
}
