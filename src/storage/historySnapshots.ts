import { sql } from 'kysely';
import { DURATION_MS_BY_TIME_RANGE } from '../constants/history';
import type { Database } from './database';
import { markErasurePending } from './eraseDeletedText';

const LONGEST_TIME_RANGE_MS = Math.max(...Object.values(DURATION_MS_BY_TIME_RANGE));
const BATCH_ROW_COUNT = 5000;

/** Resolves the lowest `entryId` that may have more to prune, or null if there is none. */
async function pruneBatch(transaction: Database, firstEntryId: number, now: number): Promise<number | null> {
    // Deleting an entry's oldest first keeps each remaining snapshot's successor in the table.
    const { rows } = await sql<{ entryId: number }>`
        delete from historySnapshots where rowid in (
            select rowid from historySnapshots as snapshot where entryId >= ${firstEntryId} and coalesce(
                (select lastVisitAt from historySnapshots
                    where entryId = snapshot.entryId and visitCount = snapshot.visitCount + 1),
                (select lastVisitAt from historyEntries where id = snapshot.entryId)
            ) < ${now - LONGEST_TIME_RANGE_MS}
            order by entryId, visitCount limit ${BATCH_ROW_COUNT}
        ) returning entryId`.execute(transaction);
    if (rows.length < BATCH_ROW_COUNT) {
        return null;
    }
    // New visits reuse the pages of a day's snapshots, but only a vacuum returns those of a backlog.
    await markErasurePending(transaction);
    return Math.max(...rows.map(({ entryId }) => entryId));
}

/**
 * Deletes the snapshots that no time range can restore: those whose next visit is before the longest range. Other
 * queries run between its batches.
 */
export async function pruneSnapshots(database: Database, now: number): Promise<void> {
    let nextEntryId: number | null = 0;
    while (nextEntryId !== null) {
        const firstEntryId: number = nextEntryId;
        nextEntryId = await database.transaction().execute(transaction => pruneBatch(transaction, firstEntryId, now));
    }
}
