import type { Visit } from '../types/history';
import { addVisitToFrecency } from '../utils/frecency';
import { buildPageSearchText } from '../utils/textSearch';
import { extractHost } from '../utils/url/urlHost';
import type { Database } from './database';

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
    await transaction.updateTable('historyEntries').set(visitColumns).where('id', '=', entry.entryId).execute();
}

/** Matches the visit's entry until the visit is deleted, or followed by another to the same URL. */
function getLatestVisitKey(
    spaceId: string,
    { url, visitedAt }: Visit,
): { spaceId: string; host: string; url: string; lastVisitAt: number } {
    return { spaceId, host: extractHost(url), url, lastVisitAt: visitedAt };
}

/**
 * Returns the visit's entry to its state before the visit, unless that state has been pruned. Resolves false, and
 * changes nothing, if the visit is not the entry's latest.
 */
export async function deleteVisit(transaction: Database, spaceId: string, visit: Visit): Promise<boolean> {
    const entry = await transaction
        .selectFrom('historyEntries')
        .select(['id', 'visitCount'])
        .where(({ and }) => and(getLatestVisitKey(spaceId, visit)))
        .executeTakeFirst();
    if (!entry) {
        return false;
    }
    const snapshot = await transaction
        .deleteFrom('historySnapshots')
        .where(({ and }) => and({ entryId: entry.id, visitCount: entry.visitCount - 1 }))
        .returning(['title', 'searchText', 'visitCount', 'lastVisitAt', 'frecency'])
        .executeTakeFirst();
    if (snapshot) {
        await transaction.updateTable('historyEntries').set(snapshot).where('id', '=', entry.id).execute();
    } else if (entry.visitCount === 1) {
        await transaction.deleteFrom('historyEntries').where('id', '=', entry.id).execute();
    }
    return true;
}

/** Gives `storedVisit` the title and URL of `visit`, if it is still its entry's latest. */
export async function updateVisit(
    transaction: Database,
    spaceId: string,
    storedVisit: Visit,
    visit: Visit,
): Promise<void> {
    const { url, title, visitedAt } = visit;
    if (url === storedVisit.url) {
        await transaction
            .updateTable('historyEntries')
            .set({ title, searchText: buildPageSearchText(title, url), lastVisitAt: visitedAt })
            .where(({ and }) => and(getLatestVisitKey(spaceId, storedVisit)))
            .execute();
    } else if (await deleteVisit(transaction, spaceId, storedVisit)) {
        await writeVisit(transaction, spaceId, visit);
    }
}
