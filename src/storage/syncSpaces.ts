import { sql } from 'kysely';
import type { Space, Tab } from '../types/records';
import type { WebEngine } from '../types/webEngine';
import type { SpaceSnapshot } from '../utils/sync/syncSpaces';
import type { Database } from './database';
import { readRecordsById, readRecordsWhere, readSpaceRecords } from './records';

/** Asks SQLite, so that a table added later cannot be forgotten here. */
export async function listTablesWithSpaceId(database: Database): Promise<string[]> {
    const { rows } = await sql<{ name: string }>`
        select tables.name from sqlite_schema as tables, pragma_table_info(tables.name) as columns
        where tables.type = 'table' and columns.name = 'spaceId'
    `.execute(database);
    return rows.map(({ name }) => name);
}

/** True if any row belongs to the Space, including tombstones, history, logins and permissions. */
async function hasSpaceRows(database: Database, spaceId: string): Promise<boolean> {
    const queries = (await listTablesWithSpaceId(database)).map(
        tableName => sql`select 1 from ${sql.id(tableName)} where spaceId = ${spaceId}`,
    );
    const { rows } = await sql`${sql.join(queries, sql` union all `)} limit 1`.execute(database);
    return rows.length > 0;
}

/** True if the user has edited the Space or its theme, stored anything in it, or loaded a page in it. */
export async function isSpaceUsed(database: Database, webEngine: WebEngine, space: Space): Promise<boolean> {
    const themes = await readRecordsById(database, 'themes', [space.themeId]);
    return (
        [space, ...themes].some(({ deleted, updatedAt }) => !deleted && updatedAt > 0) ||
        (await hasSpaceRows(database, space.id)) ||
        (await webEngine.listStores()).includes(space.dataStoreId)
    );
}

export async function buildSpaceSnapshot(database: Database, space: Space): Promise<SpaceSnapshot> {
    return {
        space,
        themes: (await readRecordsById(database, 'themes', [space.themeId])).filter(({ deleted }) => !deleted),
        tabs: await readSpaceRecords(database, 'tabs', space.id),
        folders: await readSpaceRecords(database, 'folders', space.id),
        splitGroups: await readSpaceRecords(database, 'splitGroups', space.id),
    };
}

export async function writeSpaceSnapshot(
    database: Database,
    snapshot: SpaceSnapshot,
    unseenPages: readonly Tab[],
): Promise<void> {
    await database
        .replaceInto('spaceSnapshots')
        .values({ id: snapshot.space.id, records: JSON.stringify(snapshot), unseenPages: JSON.stringify(unseenPages) })
        .execute();
}

/** Reads the saved pages of an unconfirmed deletion that the deleting device had not seen. */
export async function readUnseenPages(database: Database, spaceId: string): Promise<Tab[]> {
    const row = await database
        .selectFrom('spaceSnapshots')
        .select('unseenPages')
        .where('id', '=', spaceId)
        .executeTakeFirst();
    return row ? JSON.parse(row.unseenPages) : [];
}

/** Removes the stored snapshot and returns it, or null if the Space has no unconfirmed deletion. */
export async function takeSpaceSnapshot(transaction: Database, spaceId: string): Promise<SpaceSnapshot | null> {
    const row = await transaction
        .selectFrom('spaceSnapshots')
        .select('records')
        .where('id', '=', spaceId)
        .executeTakeFirst();
    await transaction.deleteFrom('spaceSnapshots').where('id', '=', spaceId).execute();
    return row ? JSON.parse(row.records) : null;
}

export function readQueuedSavedPages(database: Database, spaceId: string): Promise<Tab[]> {
    const isSavedPage = sql`deleted = 0 and state = 'pinned' and spaceId = ${spaceId}`;
    return readRecordsWhere(database, 'tabs', sql`${isSavedPage} and syncedChangeId is not changeId`);
}

/** Reads the records of deleted Spaces that the server may still hold as live. */
export async function readOrphanedRecords(
    database: Database,
): Promise<Pick<SpaceSnapshot, 'tabs' | 'folders' | 'splitGroups'>> {
    const isInDeletedSpace = sql`spaceId in (select id from spaces where deleted = 1)`;
    const isLiveOrphan = sql`deleted = 0 and ${isInDeletedSpace}`;
    // Listing every value of the index's leading columns lets SQLite seek by spaceId.
    const isIndexed = sql`deleted in (0, 1) and state in ('today', 'pinned', 'archived')`;
    const isOrphanedTab = sql`${isIndexed} and ${isInDeletedSpace} and (deleted = 0 or isAutoArchived = 1)`;
    return {
        tabs: await readRecordsWhere(database, 'tabs', isOrphanedTab),
        folders: await readRecordsWhere(database, 'folders', isLiveOrphan),
        splitGroups: await readRecordsWhere(database, 'splitGroups', isLiveOrphan),
    };
}

/** Includes tombstones. */
export function readAllSpaces(database: Database): Promise<Space[]> {
    return readRecordsWhere(database, 'spaces', sql`true`);
}

export async function readSpaceBySyncId(database: Database, syncId: string): Promise<Space | undefined> {
    const [space] = await readRecordsWhere(database, 'spaces', sql`syncId = ${syncId}`);
    return space;
}
