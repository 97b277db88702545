import { sql } from 'kysely';
import type { RecoveredDataKind, RecoveryCount, RecoveryReport } from '../../types/recovery';
import type { Database, DatabaseSchema } from '../database';
import { readSyncState } from '../syncState';
import { attemptQuery } from './readIntactRows';

interface DataLocation {
    kind: RecoveredDataKind;
    tableName: keyof DatabaseSchema;
    condition?: string;
}

interface Salvage {
    source: Database;
    completeTableNames: readonly string[];
}

const DATA_LOCATIONS: DataLocation[] = [
    { kind: 'logins', tableName: 'logins' },
    { kind: 'savedPages', tableName: 'tabs', condition: "deleted = 0 and state = 'pinned'" },
    { kind: 'folders', tableName: 'folders', condition: 'deleted = 0' },
    { kind: 'todayTabs', tableName: 'tabs', condition: "deleted = 0 and state = 'today'" },
    { kind: 'archivedTabs', tableName: 'tabs', condition: "deleted = 0 and state = 'archived'" },
    { kind: 'history', tableName: 'historyEntries' },
    { kind: 'sitePermissions', tableName: 'sitePermissions' },
    { kind: 'searchEngines', tableName: 'searchEngines', condition: 'deleted = 0' },
];

/** SQLite counts from an index where it can, so this often succeeds on a damaged table. */
async function countRows(database: Database, { tableName, condition }: DataLocation): Promise<number | null> {
    const whereClause = sql.raw(condition ? `where ${condition}` : '');
    const query = sql<{ rowCount: number }>`select count(*) as rowCount from ${sql.id(tableName)} ${whereClause}`;
    return (await attemptQuery(database, query))?.[0].rowCount ?? null;
}

async function countLostRows(salvage: Salvage, location: DataLocation, keptCount: number): Promise<number | null> {
    if (salvage.completeTableNames.includes(location.tableName)) {
        return 0;
    }
    const storedCount = await countRows(salvage.source, location);
    return storedCount === null || storedCount < keptCount ? null : storedCount - keptCount;
}

/** Without `salvage`, there is no file to compare with, so each loss is unknown. */
export async function writeRecoveryReport(transaction: Database, salvage?: Salvage): Promise<void> {
    const counts: RecoveryCount[] = [];
    for (const location of DATA_LOCATIONS) {
        const keptCount = (await countRows(transaction, location)) ?? 0;
        const lostCount = salvage ? await countLostRows(salvage, location, keptCount) : null;
        counts.push({ kind: location.kind, keptCount, lostCount });
    }
    const report: RecoveryReport = { counts, isSyncEnabled: (await readSyncState(transaction)).isEnabled };
    await deleteRecoveryReport(transaction);
    await transaction
        .insertInto('recoveryReports')
        .values({ report: JSON.stringify(report) })
        .execute();
}

export async function readRecoveryReport(database: Database): Promise<RecoveryReport | null> {
    const row = await database.selectFrom('recoveryReports').select('report').executeTakeFirst();
    return row ? JSON.parse(row.report) : null;
}

export async function deleteRecoveryReport(database: Database): Promise<void> {
    await database.deleteFrom('recoveryReports').execute();
}
