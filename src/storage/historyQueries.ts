import { sql, type RawBuilder } from 'kysely';
import type { HistoryEntry } from '../types/history';
import type { Database } from './database';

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

async function readEntries(database: Database, spaceId: string, clauses: RawBuilder<unknown>): Promise<HistoryEntry[]> {
    const { rows } = await sql<HistoryEntry>`
        select id, url, title, site, visitCount, lastVisitAt from historyEntries
        where spaceId = ${spaceId} ${clauses}`.execute(database);
    return rows;
}

/** Reads matching entries, the most recently visited first. */
export function readRecentHistory(
    database: Database,
    spaceId: string,
    { words, limit, lastEntry }: RecentHistoryQuery,
): Promise<HistoryEntry[]> {
    const pageClause = lastEntry ? sql`and (lastVisitAt, id) < (${lastEntry.lastVisitAt}, ${lastEntry.id})` : sql``;
    const clauses = sql`${pageClause} ${buildWordClauses(words)} order by lastVisitAt desc, id desc limit ${limit}`;
    return readEntries(database, spaceId, clauses);
}

/** A bound on frecency keeps the search a range scan of the index; a subquery with `limit` would copy every row. */
function buildScanClause(spaceId: string, scanRowCount: number): RawBuilder<unknown> {
    return sql`and frecency >= ifnull((
        select frecency from historyEntries where spaceId = ${spaceId}
        order by frecency desc limit 1 offset ${scanRowCount - 1}
    ), 0)`;
}

/** Reads matching entries, the highest frecency first. */
export function readFrequentHistory(
    database: Database,
    spaceId: string,
    { words, limit, scanRowCount }: FrequentHistoryQuery,
): Promise<HistoryEntry[]> {
    const scanClause = scanRowCount ? buildScanClause(spaceId, scanRowCount) : sql``;
    const clauses = sql`${scanClause} ${buildWordClauses(words)} order by frecency desc limit ${limit}`;
    return readEntries(database, spaceId, clauses);
}

export async function countHistoryEntries(database: Database, spaceId: string): Promise<number> {
    const { entryCount } = await database
        .selectFrom('historyEntries')
        .select(({ fn }) => fn.countAll<number>().as('entryCount'))
        .where('spaceId', '=', spaceId)
        .executeTakeFirstOrThrow();
    return entryCount;
}
