import { sql } from 'kysely';
import { truncateWriteAheadLog, type Database } from './database';

/** Call in the transaction of a deletion, so that the next launch erases its text if this process does not. */
export async function markErasurePending(transaction: Database): Promise<void> {
    await transaction.updateTable('erasureState').set({ isPending: 1 }).execute();
}

/**
 * Rebuilds the database file, in time proportional to its size. Call it outside any transaction. `secure_delete` zeroes
 * a deleted row, but not the stale copies of it that earlier B-tree rebalancing left in the unused part of a page.
 */
export function eraseDeletedText(database: Database): Promise<void> {
    // Holding the connection keeps another deletion from running between the vacuum and the reset of `isPending`.
    return database.connection().execute(async connection => {
        try {
            await sql`vacuum`.execute(connection);
            await connection.updateTable('erasureState').set({ isPending: 0 }).execute();
        } finally {
            await truncateWriteAheadLog(connection);
        }
    });
}

/** Erases the deleted text that an earlier process left in the file or its write-ahead log. */
export async function finishPendingErasure(database: Database): Promise<void> {
    const { isPending } = await database.selectFrom('erasureState').select('isPending').executeTakeFirstOrThrow();
    await (isPending ? eraseDeletedText(database) : truncateWriteAheadLog(database));
}
