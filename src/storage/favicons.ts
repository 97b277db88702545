import { sql } from 'kysely';
import type { Database } from './database';
import { buildValueList } from './valueList';

export interface Favicon {
    host: string;
    dataUri: string;
}

export function readFavicons(database: Database, spaceId: string, hosts: readonly string[]): Promise<Favicon[]> {
    const query = database.selectFrom('favicons').select(['host', 'dataUri']);
    return query.where('spaceId', '=', spaceId).where('host', 'in', hosts).execute();
}

/** Resolves false, and writes nothing, if the favicon is unchanged or its host is not in the Space's history. */
export async function writeFavicon(database: Database, spaceId: string, { host, dataUri }: Favicon): Promise<boolean> {
    const { rows } = await sql`
        insert into favicons (spaceId, host, dataUri)
        select spaceId, host, ${dataUri} from historyEntries where spaceId = ${spaceId} and host = ${host} limit 1
        on conflict do update set dataUri = excluded.dataUri where dataUri != excluded.dataUri
        returning host`.execute(database);
    return rows.length > 0;
}

/** Deletes the favicons of those `hosts` that are no longer in the Space's history, and resolves those hosts. */
export async function deleteUnvisitedFavicons(
    database: Database,
    spaceId: string,
    hosts: readonly string[],
): Promise<string[]> {
    const { rows } = await sql<Pick<Favicon, 'host'>>`
        delete from favicons where spaceId = ${spaceId} and host in ${buildValueList(hosts)} and not exists (
            select 1 from historyEntries where spaceId = favicons.spaceId and host = favicons.host
        ) returning host`.execute(database);
    return rows.map(({ host }) => host);
}
