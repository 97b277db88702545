import type { Transfer } from '../../types/downloads';
import { isHtmlMimeType } from '../../utils/downloads';
import { createListSelector } from '../core/createListSelector';
import type { RootState } from '../core/types';
import { selectCurrentDataStoreId, selectDataStoreId } from '../pages/pageSelectors';

export function selectTransfers(state: RootState): Transfer[] {
    return state.downloads.transfers;
}

export function selectTransfer(state: RootState, downloadId: string): Transfer | undefined {
    return selectTransfers(state).find(transfer => transfer.downloadId === downloadId);
}

/** The running transfers of the Space on screen, or of Private Browsing. */
export const selectVisibleTransfers = createListSelector(
    [selectTransfers, selectCurrentDataStoreId],
    (transfers, dataStoreId): Transfer[] =>
        transfers.filter(transfer => transfer.dataStoreId === dataStoreId && transfer.failureReason === null),
);

/** The first transfer whose Space was deleted or whose private session ended. */
export function selectOrphanedTransfer(state: RootState): Transfer | undefined {
    return selectTransfers(state).find(transfer => selectDataStoreId(state, transfer) !== transfer.dataStoreId);
}

/** True if the page shows a file, such as a PDF or an image, instead of a web page. */
export function selectIsInlineFile(state: RootState, pageId: string): boolean {
    const mimeType = state.downloads.mimeTypeByPageId[pageId];
    return mimeType ? !isHtmlMimeType(mimeType) : false;
}
