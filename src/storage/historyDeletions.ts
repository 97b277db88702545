import { sql, type RawBuilder } from 'kysely';
import { DURATION_MS_BY_TIME_RANGE } from '../constants/history';
import type { HistorySelection } from '../types/history';
import { isDiskFullError } from '../utils/sqliteErrors';
import { truncateWriteAheadLog, type Database } from './database';
import { markErasurePending } from './eraseDeletedText';
import { deleteUnvisitedFavicons } from './favicons';
import { buildValueList } from './valueList';

const MAX_BATCH_ENTRY_COUNT = 10_000;

interface DeletedBatch {
    deletedFaviconHosts: string[];
    /** The share of the selected entries that is deleted so far. */
    progress: number;
}

/** Returns the time from which `selection` deletes visits, or null if it deletes whole entries. */
function getStartTime(selection: HistorySelection, now: number): number | null {
    if (selection.kind !== 'timeRange' || selection.timeRange === 'all') {
        return null;
    }
    return now - DURATION_MS_BY_TIME_RANGE[selection.timeRange];
}

function buildEntryCondition(selection: HistorySelection, startTime: number | null): RawBuilder<boolean> {
    if (selection.kind === 'entry') {
        return sql`id = ${selection.entryId}`;
    }
    if (selection.kind === 'site') {
        return sql`site = ${selection.site}`;
    }
    if (selection.kind === 'expired') {
        return sql`lastVisitAt < ${selection.cutoffTime}`;
    }
    return startTime === null ? sql`true` : sql`lastVisitAt >= ${startTime}`;
}

async function readEntryIds(database: Database, spaceId: string, condition: RawBuilder<boolean>): Promise<number[]> {
    const { rows } = await sql<{ json: string }>`
        select json_group_array(id) as json from historyEntries where spaceId = ${spaceId} and ${condition}
    `.execute(database);
    return JSON.parse(rows[0].json);
}

/** Returns each entry that was also visited before `startTime` to its state before that time. */
async function restoreSnapshots(transaction: Database, entryIds: readonly number[], startTime: number): Promise<void> {
    const columns = sql`title, searchText, visitCount, lastVisitAt, frecency`;
    const newestEarlierSnapshot = sql`
        select ${columns} from historySnapshots where entryId = historyEntries.id and lastVisitAt < ${startTime}
        order by visitCount desc limit 1`;
    await sql`
        update historyEntries set (${columns}) = (${newestEarlierSnapshot})
        where id in ${buildValueList(entryIds)} and exists (${newestEarlierSnapshot})
    `.execute(transaction);
}

/** Deletes the snapshots of deleted entries, and those that are no longer older than their entry. */
async function deleteObsoleteSnapshots(transaction: Database, entryIds: readonly number[]): Promise<void> {
    await sql`
        delete from historySnapshots where entryId in ${buildValueList(entryIds)} and not exists (
            select 1 from historyEntries where id = entryId and visitCount > historySnapshots.visitCount
        )`.execute(transaction);
}

/**
 * Deletes in batches, so that other queries run in between. The write-ahead log needs room for every page that a
 * transaction changes, so on a nearly full disk the batches shrink until they fit.
 */
export async function deleteHistoryRows(
    database: Database,
    spaceId: string,
    selection: HistorySelection,
    onBatchDeleted: (batch: DeletedBatch) => void,
): Promise<void> {
    const startTime = getStartTime(selection, Date.now());
    const isSelected = buildEntryCondition(selection, startTime);

    async function deleteBatch(transaction: Database, entryIds: readonly number[]): Promise<string[]> {
        if (startTime !== null) {
            await restoreSnapshots(transaction, entryIds, startTime);
        }
        const { rows } = await sql<{ host: string }>`
            delete from historyEntries where id in ${buildValueList(entryIds)} and ${isSelected} returning host
        `.execute(transaction);
        await deleteObsoleteSnapshots(transaction, entryIds);
        await markErasurePending(transaction);
        return deleteUnvisitedFavicons(transaction, spaceId, [...new Set(rows.map(({ host }) => host))]);
    }

    const selectedIds = await readEntryIds(database, spaceId, isSelected);
    let batchEntryCount = MAX_BATCH_ENTRY_COUNT;
    let deletedCount = 0;
    while (deletedCount < selectedIds.length) {
        const entryIds = selectedIds.slice(deletedCount, deletedCount + batchEntryCount);
        try {
            const hosts = await database.transaction().execute(transaction => deleteBatch(transaction, entryIds));
            deletedCount += entryIds.length;
            onBatchDeleted({ deletedFaviconHosts: hosts, progress: deletedCount / selectedIds.length });
        } catch (error) {
            if (!isDiskFullError(error) || entryIds.length === 1) {
                throw error;
            }
            batchEntryCount = Math.ceil(entryIds.length / 2);
        }
        if (deletedCount < selectedIds.length) {
            await truncateWriteAheadLog(database);
        }
    }
}
