import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Transfer, TransferByteCounts } from '../../types/downloads';
import { pagesRemoved } from '../pages/pagesSlice';

/** The complete downloads are the engine's files; see `WebEngine.listDownloads`. */
interface DownloadsState {
    /** Of every data store, newest first. */
    transfers: Transfer[];
    /** Separate from `transfers`, so that progress invalidates no other selector. */
    byteCountsById: Record<string, TransferByteCounts | undefined>;
    /** Incremented whenever a file is added or deleted. */
    fileRevision: number;
    /** The MIME type of each page's document, where the engine reports one. */
    mimeTypeByPageId: Record<string, string | null | undefined>;
}

type TransferUpdate = Pick<Transfer, 'downloadId'> & Partial<Pick<Transfer, 'fileName' | 'failureReason'>>;
type ProgressUpdate = Pick<Transfer, 'downloadId' | 'fileName'> & TransferByteCounts;

const initialState: DownloadsState = { transfers: [], byteCountsById: {}, fileRevision: 0, mimeTypeByPageId: {} };

function updateTransfer(state: DownloadsState, update: TransferUpdate): void {
    const transfer = state.transfers.find(({ downloadId }) => downloadId === update.downloadId);
    if (transfer) {
        Object.assign(transfer, update);
    }
}

const downloadsSlice = createSlice({
    name: 'downloads',
    initialState,
    reducers: {
        transferStarted(state, action: PayloadAction<Transfer>) {
            state.transfers.unshift(action.payload);
        },
        transferProgressed(state, { payload }: PayloadAction<ProgressUpdate>) {
            const { downloadId, fileName, receivedByteCount, byteCount } = payload;
            updateTransfer(state, { downloadId, fileName });
            state.byteCountsById[downloadId] = { receivedByteCount, byteCount };
        },
        transferFailed(state, action: PayloadAction<Pick<Transfer, 'downloadId' | 'failureReason'>>) {
            updateTransfer(state, action.payload);
        },
        transferRemoved(state, { payload: downloadId }: PayloadAction<string>) {
            state.transfers = state.transfers.filter(transfer => transfer.downloadId !== downloadId);
            delete state.byteCountsById[downloadId];
        },
        downloadedFilesChanged(state) {
            state.fileRevision += 1;
        },
        mimeTypeCommitted(state, { payload }: PayloadAction<{ pageId: string; mimeType: string | null }>) {
            state.mimeTypeByPageId[payload.pageId] = payload.mimeType;
        },
    },
    extraReducers: builder =>
        builder.addCase(pagesRemoved, (state, { payload: pageIds }) => {
            pageIds.forEach(pageId => delete state.mimeTypeByPageId[pageId]);
        }),
});

export const {
    transferStarted,
    transferProgressed,
    transferFailed,
    transferRemoved,
    downloadedFilesChanged,
    mimeTypeCommitted,
} = downloadsSlice.actions;
export const downloadsReducer = downloadsSlice.reducer;
