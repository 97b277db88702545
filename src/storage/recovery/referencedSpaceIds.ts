import { sql } from 'kysely';
import { RECORD_TABLE_NAMES } from '../../constants/records';
import type { Database } from '../database';
import { listTablesWithSpaceId } from '../syncSpaces';

/** Reads each `spaceId` that a row of any table holds, except in tombstones. */
export async function readReferencedSpaceIds(database: Database): Promise<string[]> {
    const queries = (await listTablesWithSpaceId(database)).map(tableName => {
        const isLive = RECORD_TABLE_NAMES.some(name => name === tableName) ? sql`deleted = 0` : sql`true`;
        return sql`select spaceId from ${sql.id(tableName)} where ${isLive}`;
    });
    const { rows } = await sql<{ spaceId: string }>`${sql.join(queries, sql` union `)}`.execute(database);
    return rows.map(({ spaceId }) => spaceId);
}
