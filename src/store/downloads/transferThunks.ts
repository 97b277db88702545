import { v4 as createUuid } from 'uuid';
import type { Transfer } from '../../types/downloads';
import type { EngineEventOf } from '../../types/engineEvents';
import type { Page } from '../../types/pages';
import { guessFileName } from '../../utils/downloads';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { selectPage } from '../pages/pageSelectors';
import { deleteDownloads } from './downloadedFileThunks';
import { announceCompletion, announceFailure } from './downloadNotices';
import { selectTransfer } from './downloadSelectors';
import {
    downloadedFilesChanged,
    transferFailed,
    transferProgressed,
    transferRemoved,
    transferStarted,
} from './downloadsSlice';

/** Records a transfer's progress until it ends. Not `onPageEvent`, which drops the events of a closed page. */
function waitForEnd(downloadId: string): AppThunk<Promise<EngineEventOf<'downloadEnded'>>> {
    return (dispatch, getState, { services }) =>
        new Promise(resolve => {
            const unsubscribe = services.webEngine.subscribe(event => {
                if (event.type === 'downloadEnded' && event.requestId === downloadId) {
                    unsubscribe();
                    resolve(event);
                } else if (event.type === 'downloadProgressed' && event.requestId === downloadId) {
                    const { fileName, receivedByteCount, byteCount } = event;
                    if (selectTransfer(getState(), downloadId)) {
                        dispatch(transferProgressed({ downloadId, fileName, receivedByteCount, byteCount }));
                    }
                }
            });
        });
}

/** Lists a transfer in the scope of `page`. Resolves it once complete, or null if it was cancelled or has failed. */
function trackTransfer(page: Page, downloadId: string, fileName: string): AppThunk<Promise<Transfer | null>> {
    return async (dispatch, getState) => {
        const { spaceId, isPrivate, dataStoreId } = page;
        dispatch(transferStarted({ downloadId, spaceId, isPrivate, dataStoreId, fileName, failureReason: null }));
        const { failureReason } = await dispatch(waitForEnd(downloadId));
        const transfer = selectTransfer(getState(), downloadId);
        if (!transfer || failureReason === 'cancelled') {
            dispatch(transferRemoved(downloadId));
            return null;
        }
        if (failureReason) {
            dispatch(transferFailed({ downloadId, failureReason }));
            dispatch(announceFailure(transfer, failureReason));
            return null;
        }
        dispatch(transferRemoved(downloadId));
        dispatch(downloadedFilesChanged());
        return transfer;
    };
}

/** Follows a download that `page` requested. Dispatch it before the request is accepted, so that no event is missed. */
export function trackRequestedDownload(page: Page, requestId: string, fileName: string): AppThunk<Promise<void>> {
    return async dispatch => {
        const transfer = await dispatch(trackTransfer(page, requestId, fileName));
        if (transfer) {
            dispatch(announceCompletion(transfer));
        }
    };
}

/** Downloads `url` in the data store of a page. Reports a failure, and resolves as `trackTransfer` does. */
export function transferUrl(pageId: string, url: string): AppThunk<Promise<Transfer | null>> {
    return async (dispatch, getState, { services }) => {
        const page = selectPage(getState(), pageId);
        if (!page) {
            dispatch(noticeShown({ message: "Couldn't download that file, because its page has closed." }));
            return null;
        }
        const downloadId = createUuid();
        const completion = dispatch(trackTransfer(page, downloadId, guessFileName(url)));
        services.webEngine.downloadUrl(pageId, downloadId, url);
        return completion;
    };
}

export function cancelTransfer({ downloadId, dataStoreId }: Transfer): AppThunk<Promise<void>> {
    return dispatch => {
        dispatch(transferRemoved(downloadId));
        return dispatch(deleteDownloads(dataStoreId, [downloadId]));
    };
}
