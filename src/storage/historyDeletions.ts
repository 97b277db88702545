import { sql } from 'kysely';
import { DURATION_MS_BY_TIME_RANGE } from '../constants/history';
import type { HistorySelection } from '../types/history';
import type { Database } from './database';
import { markErasurePending } from './eraseDeletedText';

/** Returns each entry that was visited both before and since `startTime` to its state before that time. */
async function restoreSnapshots(transaction: Database, spaceId: string, startTime: number): Promise<void> {
    const columns = sql`title, searchText, visitCount, lastVisitAt, frecency`;
    const newestEarlierSnapshot = sql`
        select ${columns} from historySnapshots where entryId = historyEntries.id and lastVisitAt < ${startTime}
        order by visitCount desc limit 1`;
    await sql`
        update historyEntries set (${columns}) = (${newestEarlierSnapshot})
        where spaceId = ${spaceId} and lastVisitAt >= ${startTime} and exists (${newestEarlierSnapshot})
    `.execute(transaction);
}

/** Deletes the snapshots of deleted entries, and those that are no longer older than their entry. */
async function deleteObsoleteSnapshots(transaction: Database): Promise<void> {
    await sql`
        delete from historySnapshots where not exists (
            select 1 from historyEntries where id = entryId and visitCount > historySnapshots.visitCount
        )`.execute(transaction);
}

export async function deleteHistoryRows(
    transaction: Database,
    spaceId: string,
    selection: HistorySelection,
    now: number,
): Promise<void> {
    const deletion = transaction.deleteFrom('historyEntries').where('spaceId', '=', spaceId);
    if (selection.kind === 'entry') {
        await deletion.where('id', '=', selection.entryId).execute();
    } else if (selection.kind === 'site') {
        await deletion.where('site', '=', selection.site).execute();
    } else if (selection.timeRange === 'all') {
        await deletion.execute();
    } else {
        const startTime = now - DURATION_MS_BY_TIME_RANGE[selection.timeRange];
        await restoreSnapshots(transaction, spaceId, startTime);
        await deletion.where('lastVisitAt', '>=', startTime).execute();
    }
    await deleteObsoleteSnapshots(transaction);
    await markErasurePending(transaction);
}
