import type { Updateable } from 'kysely';
import type { StoredSyncState } from '../types/sync';
import type { Database } from './database';
import type { SyncTables } from './schema/syncTables';

export async function readSyncState(database: Database): Promise<StoredSyncState> {
    const row = await database.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
    return {
        ...row,
        isEnabled: row.isEnabled === 1,
        hasPulled: row.hasPulled === 1,
        skippedRecordIds: JSON.parse(row.skippedRecordIds),
    };
}

export async function updateSyncState(database: Database, columns: Updateable<SyncTables['syncState']>): Promise<void> {
    await database.updateTable('syncState').set(columns).execute();
}
