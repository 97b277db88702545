import type { StoredSyncState } from '../../types/sync';

export interface SyncTables {
    /** Has exactly one row. */
    syncState: Omit<StoredSyncState, 'isEnabled' | 'hasPulled' | 'skippedRecordIds'> & {
        isEnabled: number;
        hasPulled: number;
        skippedRecordIds: string;
    };
    /** The records, as JSON, of each Space whose deletion is unconfirmed. `id` is the Space's id. */
    spaceSnapshots: { id: string; records: string; unseenPages: string };
}
