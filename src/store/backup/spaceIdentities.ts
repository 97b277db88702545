import { FIRST_SPACE_ID } from '../../constants/recordIds';
import { readBackupLog } from '../../storage/backupLog';
import { readSyncState } from '../../storage/syncState';
import type { Space } from '../../types/records';
import type { AppThunk } from '../core/types';

/** The first Space has one `syncId` on every device, so that id counts only within a sync account. */
export function getSyncIdentity(syncId: string, accountKey: string | null): string {
    return syncId === FIRST_SPACE_ID ? `${syncId} ${accountKey}` : syncId;
}

/**
 * Reads the values by which a Space is recognized: on this device, on one that syncs with it, and where a backup of it
 * was restored. Two Spaces that share a value are the same.
 */
export function readSpaceIdentities(space: Space): AppThunk<Promise<string[]>> {
    return async (_dispatch, _getState, { database, services }) => {
        const log = await readBackupLog(services.keyValueStore);
        const identities = [space.dataStoreId, ...(log[space.id]?.sourceIdentities ?? [])];
        const { accountKey, hasPulled } = await readSyncState(database);
        const hasSyncIdentity = hasPulled || space.syncId !== FIRST_SPACE_ID;
        return hasSyncIdentity ? [...identities, getSyncIdentity(space.syncId, accountKey)] : identities;
    };
}
