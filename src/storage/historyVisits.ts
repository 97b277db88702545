import { sql } from 'kysely';
import { DURATION_MS_BY_TIME_RANGE } from '../constants/history';
import type { Visit } from '../types/history';
import { addVisitToFrecency } from '../utils/frecency';
import { buildPageSearchText } from '../utils/textSearch';
import { extractHost } from '../utils/url/urlHost';
import type { Database } from './database';

const LONGEST_TIME_RANGE_MS = Math.max(...Object.values(DURATION_MS_BY_TIME_RANGE));

/** Of the snapshots before the longest time range, a deletion can only ever restore the newest. */
async function pruneSnapshots(transaction: Database, entryId: number, now: number): Promise<void> {
    await sql`
        delete from historySnapshots where entryId = ${entryId} and visitCount < (
            select max(visitCount) from historySnapshots
            where entryId = ${entryId} and lastVisitAt < ${now - LONGEST_TIME_RANGE_MS}
        )`.execute(transaction);
}

export async function writeVisit(transaction: Database, spaceId: string, visit: Visit): Promise<void> {
    const { url, site, visitedAt } = visit;
    const entryKey = { spaceId, host: extractHost(url), url };
    const entry = await transaction
        .selectFrom('historyEntries')
        .select(['id as entryId', 'title', 'searchText', 'visitCount', 'lastVisitAt', 'frecency'])
        .where(({ and }) => and(entryKey))
        .executeTakeFirst();
    const title = visit.title || (entry?.title ?? '');
    const visitColumns = {
        title,
        searchText: buildPageSearchText(title, url),
        visitCount: (entry?.visitCount ?? 0) + 1,
        lastVisitAt: visitedAt,
        frecency: addVisitToFrecency(entry?.frecency, visitedAt),
    };
    if (!entry) {
        await transaction
            .insertInto('historyEntries')
            .values({ ...entryKey, ...visitColumns, site })
            .execute();
        return;
    }
    await transaction.insertInto('historySnapshots').values(entry).execute();
    await pruneSnapshots(transaction, entry.entryId, visitedAt);
    await transaction.updateTable('historyEntries').set(visitColumns).where('id', '=', entry.entryId).execute();
}

/** Changes nothing once the visit has been deleted, or followed by another to the same URL. */
export async function writeVisitTitle(database: Database, spaceId: string, visit: Visit): Promise<void> {
    const { url, title, visitedAt } = visit;
    await database
        .updateTable('historyEntries')
        .set({ title, searchText: buildPageSearchText(title, url) })
        .where(({ and }) => and({ spaceId, host: extractHost(url), url, lastVisitAt: visitedAt }))
        .execute();
}
