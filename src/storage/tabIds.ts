import { sql } from 'kysely';
import type { Database } from './database';

/** Resolves those of `tabIds` that are not an open, saved or archived tab of the Space. */
export async function findAbsentTabIds(database: Database, spaceId: string, tabIds: string[]): Promise<string[]> {
    const { rows } = await sql<{ tabId: string }>`
        select value as tabId from json_each(${JSON.stringify(tabIds)}) where not exists (
            select 1 from tabs where tabs.id = value and spaceId = ${spaceId} and deleted = 0
        )`.execute(database);
    return rows.map(({ tabId }) => tabId);
}
