import type { EffectContext } from '../core/effectContext';
import { noticeDismissed } from '../notice/noticeSlice';
import { selectCurrentDataStoreId } from '../pages/pageSelectors';
import { selectOrphanedTransfer } from './downloadSelectors';
import { mimeTypeCommitted, transferRemoved } from './downloadsSlice';

/** Records which pages show a file, and keeps a download's name from outlasting or leaving its Space. */
export function handleDownloads({ dispatch, getState, onPageEvent, onStateChange }: EffectContext): void {
    onPageEvent('navigationCommitted', ({ pageId, navigationType, mimeType }) => {
        if (navigationType !== 'sameDocument') {
            dispatch(mimeTypeCommitted({ pageId, mimeType }));
        }
    });
    // `WebEngine.deleteStore` cancels the transfer itself, and deletes the store's files.
    onStateChange(selectOrphanedTransfer, transfer => transfer && dispatch(transferRemoved(transfer.downloadId)));
    onStateChange(selectCurrentDataStoreId, () => {
        if (getState().notice?.link?.route.name === 'Downloads') {
            dispatch(noticeDismissed());
        }
    });
}
