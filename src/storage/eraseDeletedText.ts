import { sql } from 'kysely';
import { truncateWriteAheadLog, type Database } from './database';

/** Call in the transaction of a deletion, so that its text is erased when the app next leaves the foreground. */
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

export async function isErasurePending(database: Database): Promise<boolean> {
    const { isPending } = await database.selectFrom('erasureState').select('isPending').executeTakeFirstOrThrow();
    return isPending === 1;
}
