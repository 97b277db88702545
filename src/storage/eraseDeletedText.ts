import { sql } from 'kysely';
import { truncateWriteAheadLog, type Database } from './database';

/**
 * Rebuilds the database file, in time proportional to its size. Call it outside any transaction. `secure_delete` zeroes
 * a deleted row, but not the stale copies of it that earlier B-tree rebalancing left in the unused part of a page.
 */
export async function eraseDeletedText(database: Database): Promise<void> {
    // `vacuum` works through a temporary database, and an Android app has no default directory for one.
    await sql`pragma temp_store = memory`.execute(database);
    try {
        await sql`vacuum`.execute(database);
    } finally {
        await truncateWriteAheadLog(database);
    }
}
