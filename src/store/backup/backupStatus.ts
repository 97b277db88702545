import { readBackupLog } from '../../storage/backupLog';
import type { Database } from '../../storage/database';
import type { AppThunk } from '../core/types';
import { selectSpaces } from '../spaces/spaceSelectors';

export interface BackupStatus {
    /** Null if no Space has been backed up. */
    lastBackupAt: number | null;
    /** The passwords that were added or changed after their own Space's last backup. */
    changedPasswordCount: number;
}

async function countPasswordsChangedAfter(database: Database, spaceId: string, time: number): Promise<number> {
    const { rowCount } = await database
        .selectFrom('logins')
        .select(({ fn }) => fn.countAll<number>().as('rowCount'))
        .where('spaceId', '=', spaceId)
        .where('passwordChangedAt', '>', time)
        .executeTakeFirstOrThrow();
    return rowCount;
}

export function readBackupStatus(): AppThunk<Promise<BackupStatus>> {
    return async (_dispatch, getState, { database, services }) => {
        const log = await readBackupLog(services.keyValueStore);
        let lastBackupAt = 0;
        let changedPasswordCount = 0;
        for (const { id } of selectSpaces(getState())) {
            const backedUpAt = log[id]?.backedUpAt ?? 0;
            lastBackupAt = Math.max(lastBackupAt, backedUpAt);
            changedPasswordCount += await countPasswordsChangedAfter(database, id, backedUpAt);
        }
        return { lastBackupAt: lastBackupAt || null, changedPasswordCount };
    };
}
