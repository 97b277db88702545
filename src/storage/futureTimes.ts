// A time in the future means that the clock was ahead, or that it is behind now. The two look the same, so each clamp
// is recorded, and undone if the clock soon reaches the original time.
import { millisecondsInWeek } from 'date-fns/constants';
import { sql } from 'kysely';
import { FRECENCY_HALF_LIFE_MS, getMaxFrecency } from '../utils/frecency';
import type { Database } from './database';

interface TimeColumn {
    tableName: 'historyEntries' | 'tabs' | 'logins';
    columnName: string;
    /** Lets SQLite seek in an index. */
    scope: string;
}

const UNDO_PERIOD_MS = millisecondsInWeek;

const IS_IN_A_SPACE = 'spaceId in (select id from spaces)';

const TIME_COLUMNS: TimeColumn[] = [
    { tableName: 'historyEntries', columnName: 'lastVisitAt', scope: IS_IN_A_SPACE },
    { tableName: 'tabs', columnName: 'lastVisitedAt', scope: "deleted = 0 and state in ('today', 'pinned')" },
    { tableName: 'tabs', columnName: 'archivedAt', scope: `deleted = 0 and state = 'archived' and ${IS_IN_A_SPACE}` },
    { tableName: 'logins', columnName: 'lastUsedAt', scope: 'true' },
];

/** Undoes the clamps whose original time has been reached, then clamps to `now`. Resolves the changed ids. */
async function correctColumn(transaction: Database, timeColumn: TimeColumn, now: number): Promise<string[]> {
    const { tableName, columnName, scope } = timeColumn;
    const table = sql.id(tableName);
    const column = sql.id(columnName);
    const isInFuture = sql`${sql.raw(scope)} and ${column} > ${now}`;
    const restored = await sql<{ id: string }>`
        update ${table} set ${column} = originalTime from clampedTimes
        where columnName = ${columnName} and id = recordId and ${column} = clampedTime and originalTime <= ${now}
        returning id`.execute(transaction);
    await sql`
        insert into clampedTimes select ${columnName}, id, ${column}, ${now} from ${table} where ${isInFuture}
        on conflict do update set clampedTime = ${now}`.execute(transaction);
    const clamped = await sql<{ id: string }>`
        update ${table} set ${column} = ${now} where ${isInFuture} returning id`.execute(transaction);
    return [...restored.rows, ...clamped.rows].map(({ id }) => id);
}

/** Moves the frecency of each entry whose visit time is about to be restored forward by the same duration. */
async function restoreFrecencies(transaction: Database, now: number): Promise<void> {
    await sql`
        update historyEntries set frecency = frecency + cast(originalTime - clampedTime as real) / ${FRECENCY_HALF_LIFE_MS}
        from clampedTimes
        where columnName = 'lastVisitAt' and id = recordId and lastVisitAt = clampedTime and originalTime <= ${now}
    `.execute(transaction);
}

/** op-sqlite's SQLite has no `log2`, so the limit is computed here, once per visit count. */
async function clampFrecencies(transaction: Database, now: number): Promise<void> {
    const { rows } = await sql<{ visitCount: number; frecency: number }>`
        select visitCount, max(frecency) as frecency from historyEntries
        where ${sql.raw(IS_IN_A_SPACE)} and frecency > ${getMaxFrecency(1, now)} group by visitCount
    `.execute(transaction);
    for (const { visitCount } of rows.filter(row => row.frecency > getMaxFrecency(row.visitCount, now))) {
        const maxFrecency = getMaxFrecency(visitCount, now);
        await sql`
            update historyEntries set frecency = ${maxFrecency}
            where ${sql.raw(IS_IN_A_SPACE)} and frecency > ${maxFrecency} and visitCount = ${visitCount}
        `.execute(transaction);
    }
}

/** Resolves the ids of the tabs that it changed. */
export async function clampStoredTimes(transaction: Database, now: number): Promise<string[]> {
    await restoreFrecencies(transaction, now);
    const tabIdLists: string[][] = [];
    for (const timeColumn of TIME_COLUMNS) {
        const changedIds = await correctColumn(transaction, timeColumn, now);
        if (timeColumn.tableName === 'tabs') {
            tabIdLists.push(changedIds);
        }
    }
    await clampFrecencies(transaction, now);
    await sql`
        delete from clampedTimes where originalTime <= ${now} or clampedTime < ${now - UNDO_PERIOD_MS}
    `.execute(transaction);
    return tabIdLists.flat();
}
