import { sql, type RawBuilder } from 'kysely';
import type { RetentionPolicy } from '../types/history';
import type { Tab } from '../types/records';
import type { Database } from './database';
import { markErasurePending } from './eraseDeletedText';
import { readRecordsWhere } from './records';

export interface ExpiredCounts {
    historyEntryCount: number;
    archivedTabCount: number;
}

export function readRetentionPolicies(database: Database): Promise<RetentionPolicy[]> {
    return database.selectFrom('retentionPolicies').selectAll().execute();
}

export async function writeRetentionPolicy(database: Database, policy: RetentionPolicy): Promise<void> {
    await database.replaceInto('retentionPolicies').values(policy).execute();
}

export async function deleteRetentionPolicy(database: Database, spaceId: string): Promise<void> {
    await database.deleteFrom('retentionPolicies').where('spaceId', '=', spaceId).execute();
}

function buildExpiredTabCondition(spaceId: string, cutoffTime: number): RawBuilder<unknown> {
    return sql`deleted = 0 and state = 'archived' and spaceId = ${spaceId} and archivedAt < ${cutoffTime}`;
}

export function readExpiredTabs(database: Database, spaceId: string, cutoffTime: number): Promise<Tab[]> {
    return readRecordsWhere(database, 'tabs', buildExpiredTabCondition(spaceId, cutoffTime));
}

export async function countExpiredRows(
    database: Database,
    spaceId: string,
    cutoffTime: number,
): Promise<ExpiredCounts> {
    const { rows } = await sql<ExpiredCounts>`select
        (select count(*) from historyEntries where spaceId = ${spaceId} and lastVisitAt < ${cutoffTime})
            as historyEntryCount,
        (select count(*) from tabs where ${buildExpiredTabCondition(spaceId, cutoffTime)}) as archivedTabCount
    `.execute(database);
    return rows[0];
}

/** Deletes the titles and times of the expired visits to pages that have been visited since. */
export async function deleteExpiredSnapshots(
    transaction: Database,
    spaceId: string,
    cutoffTime: number,
): Promise<void> {
    const { rows } = await sql`
        delete from historySnapshots where lastVisitAt < ${cutoffTime}
        and exists (select 1 from historyEntries where id = entryId and spaceId = ${spaceId})
        returning 1`.execute(transaction);
    if (rows.length > 0) {
        await markErasurePending(transaction);
    }
}
