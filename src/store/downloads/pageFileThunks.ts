import type { Transfer } from '../../types/downloads';
import type { DownloadedFile } from '../../types/webEngine';
import { isHtmlMimeType } from '../../utils/downloads';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { selectIsPageVisible } from '../pages/pageSelectors';
import { deleteDownloads, listDownloadedFiles, saveDownloadedFile, shareDownloadedFile } from './downloadedFileThunks';
import { announceCompletion } from './downloadNotices';
import { transferUrl } from './transferThunks';

export function downloadLink(pageId: string, url: string): AppThunk<Promise<void>> {
    return async dispatch => {
        const transfer = await dispatch(transferUrl(pageId, url));
        if (transfer) {
            dispatch(announceCompletion(transfer));
        }
    };
}

/**
 * Downloads a file that a page shows, and resolves it if a system sheet may present it now. If the user has left the
 * page meanwhile, it becomes an ordinary download.
 */
function downloadShownFile(
    pageId: string,
    url: string,
): AppThunk<Promise<{ transfer: Transfer; file: DownloadedFile } | null>> {
    return async (dispatch, getState, { services }) => {
        const transfer = await dispatch(transferUrl(pageId, url));
        if (!transfer) {
            return null;
        }
        // After a failed read, the notice leads to the list, which reports the failure.
        const files = await dispatch(listDownloadedFiles(transfer)).catch(() => null);
        const file = files?.find(({ downloadId }) => downloadId === transfer.downloadId);
        if (file && isHtmlMimeType(file.mimeType)) {
            dispatch(
                noticeShown({ message: 'The site sent a web page instead of the file. You may need to sign in.' }),
            );
            await dispatch(deleteDownloads(transfer.dataStoreId, [file.downloadId]));
            return null;
        }
        const isPageInUse = services.appLifecycle.getState() === 'active' && selectIsPageVisible(getState(), pageId);
        if (!file || !isPageInUse || getState().browser.isFilePickerOpen) {
            dispatch(announceCompletion(transfer));
            return null;
        }
        return { transfer, file };
    };
}

/** Downloads an image or an inline file, and offers it in the save sheet. */
export function saveShownFile(pageId: string, url: string): AppThunk<Promise<void>> {
    return async dispatch => {
        const download = await dispatch(downloadShownFile(pageId, url));
        if (download) {
            await dispatch(saveDownloadedFile(download.file));
        }
    };
}

/** Downloads an image, offers it in the share sheet, and keeps no copy. */
export function shareShownFile(pageId: string, url: string): AppThunk<Promise<void>> {
    return async dispatch => {
        const download = await dispatch(downloadShownFile(pageId, url));
        if (download && (await dispatch(shareDownloadedFile(download.file)))) {
            await dispatch(deleteDownloads(download.transfer.dataStoreId, [download.file.downloadId]));
        }
    };
}
