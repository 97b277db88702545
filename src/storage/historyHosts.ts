import { sql } from 'kysely';
import type { Database } from './database';

const WWW = 'www.';
/** Sorts after every character of a host, so it ends the index range of a prefix. */
const RANGE_END = '\x7f';

/** Returns the half-open ranges of the hosts that start with `prefix`, not counting a leading `www.`. */
function listHostRanges(prefix: string): [string, string][] {
    const wwwRange: [string, string] = [WWW + prefix, WWW + prefix + RANGE_END];
    if (WWW.startsWith(prefix)) {
        return [wwwRange, [prefix, WWW], [WWW + RANGE_END, prefix + RANGE_END]];
    }
    return [wwwRange, [prefix, prefix + RANGE_END]];
}

/**
 * Reads the origin of the Space's most visited host that starts with `prefix`, which is in lower case. A host that
 * equals `prefix` wins, and https wins over http.
 */
export async function readMostVisitedOrigin(
    database: Database,
    spaceId: string,
    prefix: string,
): Promise<string | null> {
    const hostQueries = listHostRanges(prefix).map(
        ([start, end]) => sql`
            select host, sum(visitCount) as visitCount, max(url like 'https:%') as usesHttps from historyEntries
            where spaceId = ${spaceId} and host >= ${start} and host < ${end} group by host`,
    );
    const { rows } = await sql<{ origin: string }>`
        select iif(usesHttps, 'https://', 'http://') || host as origin
        from (${sql.join(hostQueries, sql` union all `)})
        order by host in (${prefix}, ${WWW + prefix}) desc, visitCount desc, host limit 1`.execute(database);
    return rows.at(0)?.origin ?? null;
}
