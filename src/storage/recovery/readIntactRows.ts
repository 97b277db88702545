// A table is a B-tree, and a query fails only if it visits a damaged page. Seeking past that page reaches the rest.
import { sql, type RawBuilder } from 'kysely';
import { isCorruptionError } from '../../utils/sqliteErrors';
import type { Database } from '../database';

export type Row = Record<string, unknown>;

export interface TableDefinition {
    name: string;
    /** Includes `rowid` if the table has one. */
    columnNames: string[];
    /** The columns that order the B-tree: `rowid`, or else the primary key. */
    keyColumnNames: string[];
}

type ScanOrder = 'asc' | 'desc';

const MAX_BATCH_ROW_COUNT = 512;
/** SQLite numbers rows from 1, so no table gets near this. */
const MAX_ROW_ID = 2 ** 31;
/** A search advances by this share of the distance that it has covered, which bounds it to about 600 queries. */
const SEARCH_STEP_RATIO = 1 / 32;

/** Resolves null if `query` visits a damaged page, or needs a table whose definition was on one. */
export async function attemptQuery<Result>(source: Database, query: RawBuilder<Result>): Promise<Result[] | null> {
    try {
        return (await query.execute(source)).rows;
    } catch (error) {
        if (isCorruptionError(error) || /no such (table|column)/.test(String(error))) {
            return null;
        }
        throw error;
    }
}

function hasRowId(table: TableDefinition): boolean {
    return table.keyColumnNames[0] === 'rowid';
}

/** Matches the rows that follow `lastRow` in `order`. */
function buildSeekCondition(table: TableDefinition, order: ScanOrder, lastRow: Row): RawBuilder<unknown> {
    if (hasRowId(table)) {
        // With `>`, SQLite would first visit the page of `lastRow`, which may be the damaged one.
        return sql`rowid >= ${Number(lastRow.rowid) + 1}`;
    }
    const key = sql.join(table.keyColumnNames.map(name => sql.id(name)));
    const lastKey = sql.join(table.keyColumnNames.map(name => lastRow[name]));
    return order === 'asc' ? sql`(${key}) > (${lastKey})` : sql`(${key}) < (${lastKey})`;
}

function buildBatchQuery(table: TableDefinition, order: ScanOrder, limit: number, lastRow?: Row): RawBuilder<Row> {
    // Unqualified, a quoted name that matches no column would be read as a string.
    const columns = sql.join(table.columnNames.map(name => sql`${sql.id(table.name, name)} as ${sql.id(name)}`));
    const condition = lastRow ? buildSeekCondition(table, order, lastRow) : sql`true`;
    const ordering = sql.join(table.keyColumnNames.map(name => sql`${sql.id(name)} ${sql.raw(order)}`));
    return sql`select ${columns} from ${sql.id(table.name)} where ${condition} order by ${ordering} limit ${limit}`;
}

/** A partly overwritten page can yield arbitrary row ids, which would send a scan backwards or past the other rows. */
function hasValidRowIds(rows: readonly Row[], lastRow: Row = { rowid: -1 }): boolean {
    const rowIds = [lastRow, ...rows].map(({ rowid }) => Number(rowid));
    return rowIds.slice(1).every((rowId, index) => rowId > rowIds[index] && rowId <= MAX_ROW_ID);
}

/** Resolves an upper limit for the table's row ids. */
async function readMaxRowId(source: Database, table: TableDefinition): Promise<number> {
    // The `+` makes SQLite scan an index instead of seeking in the damaged table.
    const query = sql<{ maxRowId: number | null }>`select max(+rowid) as maxRowId from ${sql.id(table.name)}`;
    return Math.min((await attemptQuery(source, query))?.[0].maxRowId ?? Infinity, MAX_ROW_ID);
}

/** Passes every readable row of `table` to `handleRows`, and resolves whether the table is undamaged. */
export async function readIntactRows(
    source: Database,
    table: TableDefinition,
    handleRows: (rows: Row[]) => Promise<void>,
): Promise<boolean> {
    async function readBatch(order: ScanOrder, limit: number, lastRow?: Row): Promise<Row[] | null> {
        const rows = await attemptQuery(source, buildBatchQuery(table, order, limit, lastRow));
        return rows && hasRowId(table) && !hasValidRowIds(rows, lastRow) ? null : rows;
    }

    /** Reads from after `startRow` up to the end of the table or the first damaged row. */
    async function scanRows(order: ScanOrder, startRow?: Row): Promise<{ isAtEnd: boolean; lastRow?: Row }> {
        let lastRow = startRow;
        let limit = MAX_BATCH_ROW_COUNT;
        while (limit > 0) {
            const rows = await readBatch(order, limit, lastRow);
            if (rows === null) {
                limit = Math.floor(limit / 2);
            } else if (rows.length === 0) {
                return { isAtEnd: true };
            } else {
                await handleRows(rows);
                lastRow = rows[rows.length - 1];
            }
        }
        return { isAtEnd: false, lastRow };
    }

    /** A scan from after `failedRowId` fails. Resolves the next id from which one succeeds, or null. */
    async function findResumeRowId(failedRowId: number, maxRowId: number): Promise<number | null> {
        let rowId = failedRowId;
        while (rowId < maxRowId) {
            const step = Math.ceil((rowId - failedRowId + 1) * SEARCH_STEP_RATIO);
            if (await readBatch('asc', 1, { rowid: rowId + step })) {
                return step === 1 ? rowId + 1 : findResumeRowId(rowId, maxRowId);
            }
            rowId += step;
        }
        return null;
    }

    let scan = await scanRows('asc');
    if (scan.isAtEnd) {
        return true;
    }
    if (!hasRowId(table)) {
        // Its keys cannot be counted through, so it is read from the other end.
        await scanRows('desc');
        return false;
    }
    const maxRowId = await readMaxRowId(source, table);
    while (!scan.isAtEnd) {
        const rowid = await findResumeRowId(Number(scan.lastRow?.rowid ?? 0), maxRowId);
        scan = rowid === null ? { isAtEnd: true } : await scanRows('asc', { rowid });
    }
    return false;
}
