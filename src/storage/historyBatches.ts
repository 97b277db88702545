import { sql } from 'kysely';
import type { ImportedPage } from '../types/history';
import { buildPageSearchText } from '../utils/textSearch';
import { extractHost } from '../utils/url/urlHost';
import type { Database } from './database';
import { insertNewRows } from './tableBatches';

/** Inserts at most one batch. Skips a URL that the Space's history has, and counts those. */
export function insertHistoryEntries(
    database: Database,
    spaceId: string,
    entries: readonly (ImportedPage & { site: string })[],
): Promise<number> {
    const rows = entries.map(entry => ({
        spaceId,
        ...entry,
        host: extractHost(entry.url),
        searchText: buildPageSearchText(entry.title, entry.url),
        // With the spread first, V8 would allocate a hidden class for each row.
        ...entry,
    }));
    return insertNewRows(database, 'historyEntries', rows);
}

export async function readEntryIdByUrl(
    database: Database,
    spaceId: string,
    urls: string[],
): Promise<Map<string, number>> {
    const keys = JSON.stringify(urls.map(url => [extractHost(url), url]));
    // A cross join fixes the order of the loops, so that each key is one seek in `historyByUrl`.
    const { rows } = await sql<{ id: number; url: string }>`
        select entries.id, url from json_each(${keys}) cross join historyEntries as entries
        where spaceId = ${spaceId} and host = value ->> 0 and url = value ->> 1
    `.execute(database);
    return new Map(rows.map(({ id, url }) => [url, id]));
}
