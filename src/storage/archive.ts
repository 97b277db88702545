import { sql, type RawBuilder } from 'kysely';
import type { ArchiveEntry } from '../types/archive';
import type { Tab } from '../types/records';
import type { Database } from './database';
import { readRecordsWhere } from './records';

export interface ArchiveFilter {
    isAutoArchived: boolean;
    /** Undefined matches every tab. */
    tabId: string | undefined;
}

function buildArchiveCondition(spaceId: string): RawBuilder<unknown> {
    return sql`deleted = 0 and state = 'archived' and spaceId = ${spaceId}`;
}

/** Reads the entries that follow `lastEntry`, the most recently archived first. */
export async function readArchiveEntries(
    database: Database,
    spaceId: string,
    limit: number,
    lastEntry?: ArchiveEntry,
): Promise<ArchiveEntry[]> {
    const isInArchive = buildArchiveCondition(spaceId);
    const pageClause = lastEntry
        ? sql`and (archivedAt, lastVisitedAt, id) < (${lastEntry.archivedAt}, ${lastEntry.lastVisitedAt}, ${lastEntry.id})`
        : sql``;
    const { rows } = await sql<ArchiveEntry>`
        select id, url, title, archivedAt, lastVisitedAt, iif(splitGroupId is null, 0, (
            select count(*) - 1 from tabs
            where ${isInArchive} and archivedAt = entry.archivedAt and splitGroupId = entry.splitGroupId
        )) as otherMemberCount
        from tabs as entry where ${isInArchive} ${pageClause}
        order by archivedAt desc, lastVisitedAt desc, id desc limit ${limit}`.execute(database);
    return rows;
}

/** Reads an archived tab and the rest of the Split View group that it was archived with, in column order. */
export async function readArchivedTabWithGroup(database: Database, spaceId: string, tabId: string): Promise<Tab[]> {
    const isInArchive = buildArchiveCondition(spaceId);
    const tabs = await readRecordsWhere(database, 'tabs', sql`${isInArchive} and id = ${tabId}`);
    if (!tabs[0]?.splitGroupId) {
        return tabs;
    }
    const isMember = sql`archivedAt = ${tabs[0].archivedAt} and splitGroupId = ${tabs[0].splitGroupId}`;
    return readRecordsWhere(database, 'tabs', sql`${isInArchive} and ${isMember} order by splitIndex`);
}

export function readArchivedTabs(
    database: Database,
    spaceId: string,
    { isAutoArchived, tabId }: ArchiveFilter,
    limit: number,
): Promise<Tab[]> {
    const idClause = tabId === undefined ? sql`` : sql`and id = ${tabId}`;
    const condition = sql`${buildArchiveCondition(spaceId)} and isAutoArchived = ${Number(isAutoArchived)} ${idClause}`;
    return readRecordsWhere(database, 'tabs', sql`${condition} limit ${limit}`);
}
