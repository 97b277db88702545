import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredSyncState, UnconfirmedSpaceDeletion } from '../../types/sync';
import type { SyncRequestErrorKind } from '../../utils/sync/syncRequestError';

/** Why the last sync was incomplete, or why sync did not turn on. */
export type SyncErrorKind =
    | SyncRequestErrorKind
    | 'recordLimit'
    | 'rejectedRecords'
    | 'skippedRecords'
    | 'storage'
    | 'noCloudAccount'
    | 'accountChanged';

interface SyncState extends Pick<StoredSyncState, 'isEnabled' | 'lastSyncAt'> {
    isSyncing: boolean;
    errorKind: SyncErrorKind | null;
    /** The different account that the user was warned about, and may now turn sync on with. */
    warnedAccountKey: string | null;
    unconfirmedDeletions: UnconfirmedSpaceDeletion[];
}

const initialState: SyncState = {
    isEnabled: false,
    lastSyncAt: null,
    isSyncing: false,
    errorKind: null,
    warnedAccountKey: null,
    unconfirmedDeletions: [],
};

const syncSlice = createSlice({
    name: 'sync',
    initialState,
    reducers: {
        syncStateChanged: (state, action: PayloadAction<Partial<SyncState>>) => ({ ...state, ...action.payload }),
    },
});

/** Starts a sync at once, or after the one that is running. */
export const syncRequested = createAction('sync/requested');

export const { syncStateChanged } = syncSlice.actions;
export const syncReducer = syncSlice.reducer;
