import { sql, type RawBuilder } from 'kysely';
import type { TabState } from '../types/records';
import type { Database } from './database';

type RecordCounts = Record<'tabCount' | 'savedPageCount' | 'archivedTabCount' | 'folderCount', number>;

export async function countSpaceRecords(database: Database, spaceId: string): Promise<RecordCounts> {
    const isInSpace = sql`deleted = 0 and spaceId = ${spaceId}`;
    const countTabs = (state: TabState): RawBuilder<number> =>
        sql`(select count(*) from tabs where ${isInSpace} and state = ${state})`;
    const { rows } = await sql<RecordCounts>`select
        ${countTabs('today')} as tabCount,
        ${countTabs('pinned')} as savedPageCount,
        ${countTabs('archived')} as archivedTabCount,
        (select count(*) from folders where ${isInSpace}) as folderCount
    `.execute(database);
    return rows[0];
}
