import { sql, type RawBuilder } from 'kysely';
import type { HistoryEntry } from '../types/history';
import type { Database } from './database';

const MOST_USED_SCAN_ROW_COUNT = 1000;

interface HistoryQuery {
    /** From `splitSearchWords`. */
    words: readonly string[];
    limit: number;
}

export interface RecentHistoryQuery extends HistoryQuery {
    /** The last entry of the previous page. */
    lastEntry?: HistoryEntry;
}

export interface FrequentHistoryQuery extends HistoryQuery {
    /** Searches only this many of the highest ranked entries. */
    scanRowCount?: number;
}

/** Returns one `and` clause per word. The longest word is usually the rarest, so it is tested first. */
function buildWordClauses(words: readonly string[]): RawBuilder<unknown> {
    const sortedWords = [...words].sort((first, second) => second.length - first.length);
    const clauses = sortedWords.map(word =>
        // `like` scans faster than `instr`, but would read `%` and `_` as wildcards.
        /[%_]/.test(word) ? sql`and instr(searchText, ${word})` : sql`and searchText like ${`%${word}%`}`,
    );
    return sql.join(clauses, sql` `);
}

async function readEntriesWhere(database: Database, condition: RawBuilder<unknown>): Promise<HistoryEntry[]> {
    const columns = sql`id, url, title, site, visitCount, lastVisitAt`;
    const { rows } = await sql<HistoryEntry>`select ${columns} from historyEntries where ${condition}`.execute(
        database,
    );
    return rows;
}

/** Reads matching entries, the most recently visited first. */
export function readRecentHistory(
    database: Database,
    spaceId: string,
    { words, limit, lastEntry }: RecentHistoryQuery,
): Promise<HistoryEntry[]> {
    const pageClause = lastEntry ? sql`and (lastVisitAt, id) < (${lastEntry.lastVisitAt}, ${lastEntry.id})` : sql``;
    const condition = sql`spaceId = ${spaceId} ${pageClause} ${buildWordClauses(words)}`;
    return readEntriesWhere(database, sql`${condition} order by lastVisitAt desc, id desc limit ${limit}`);
}

/** Reads the highest ranked entry of each page, where URLs that differ only in query or fragment are one page. */
function readMostUsedPages(database: Database, spaceId: string, limit: number): Promise<HistoryEntry[]> {
    // With `max`, SQLite takes `id` from the row that has the maximum.
    const pageRows = sql`
        select id, max(frecency) as pageFrecency from (
            select id, url, frecency from historyEntries where spaceId = ${spaceId}
            order by frecency desc limit ${MOST_USED_SCAN_ROW_COUNT}
        )
        group by substr(url, 1, instr(replace(url, '#', '?') || '?', '?') - 1)
        order by pageFrecency desc limit ${limit}`;
    return readEntriesWhere(database, sql`id in (select id from (${pageRows})) order by frecency desc`);
}

/** Reads matching entries, the highest frecency first. Without `words`, it lists each page once. */
export function readFrequentHistory(
    database: Database,
    spaceId: string,
    { words, limit, scanRowCount }: FrequentHistoryQuery,
): Promise<HistoryEntry[]> {
    if (words.length === 0) {
        return readMostUsedPages(database, spaceId, limit);
    }
    const wordClauses = buildWordClauses(words);
    if (scanRowCount === undefined) {
        return readEntriesWhere(
            database,
            sql`spaceId = ${spaceId} ${wordClauses} order by frecency desc limit ${limit}`,
        );
    }
    // SQLite streams these rows from the index in order, and stops at the last match that it needs.
    const rankedRows = sql`
        select id, searchText from historyEntries where spaceId = ${spaceId}
        order by frecency desc limit ${scanRowCount}`;
    const matchingIds = sql`select id from (${rankedRows}) where true ${wordClauses} limit ${limit}`;
    return readEntriesWhere(database, sql`id in (${matchingIds}) order by frecency desc`);
}

export async function countHistoryEntries(database: Database, spaceId: string): Promise<number> {
    const { entryCount } = await database
        .selectFrom('historyEntries')
        .select(({ fn }) => fn.countAll<number>().as('entryCount'))
        .where('spaceId', '=', spaceId)
        .executeTakeFirstOrThrow();
    return entryCount;
}
