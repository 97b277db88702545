import { CompiledQuery, sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database, DatabaseSchema } from './database';
import { formatInsertClause } from './insertClause';

export type TableName = keyof DatabaseSchema;

export const MAX_BATCH_ROW_COUNT = 250;

export interface TableQuery {
    tableName: TableName;
    columns: RawBuilder<unknown>[];
    condition: RawBuilder<unknown>;
}

/** Reads the columns by which SQLite stores the table's rows. */
async function readKeyColumns(database: Database, tableName: TableName): Promise<string[]> {
    const { rows } = await sql<{ name: string }>`
        select name from pragma_table_info(${tableName})
        where pk and (select wr from pragma_table_list where name = ${tableName}) order by pk
    `.execute(database);
    return rows.length > 0 ? rows.map(({ name }) => name) : ['rowid'];
}

/** Passes the matching rows to `onRows` in batches, in one scan of the table. */
export async function readRowBatches<Row>(
    transaction: Database,
    { tableName, columns, condition }: TableQuery,
    onRows: (rows: Row[]) => Promise<void>,
): Promise<void> {
    const key = sql.join((await readKeyColumns(transaction, tableName)).map(name => sql.id(name)));
    let isAfterLastRow = sql`true`;
    for (let rowCount = MAX_BATCH_ROW_COUNT; rowCount === MAX_BATCH_ROW_COUNT;) {
        // The unary plus keeps SQLite from choosing another index, with which every batch would sort all the rows.
        const { rows } = await sql<{ rowKey: string }>`
            select json_array(${key}) as rowKey, ${sql.join(columns)} from ${sql.id(tableName)}
            where ${isAfterLastRow} and +(${condition}) order by ${key} limit ${MAX_BATCH_ROW_COUNT}
        `.execute(transaction);
        rowCount = rows.length;
        if (rowCount > 0) {
            isAfterLastRow = sql`(${key}) > (${sql.join(JSON.parse(rows[rowCount - 1].rowKey))})`;
            await onRows(rows.map(({ rowKey: _rowKey, ...row }) => row as Row));
        }
    }
}

/** Inserts at most one batch of rows with the same columns. Skips a row whose key is in use, and counts those. */
export async function insertNewRows<Name extends TableName>(
    database: Database,
    tableName: Name,
    rows: readonly Insertable<DatabaseSchema[Name]>[],
): Promise<number> {
    if (rows.length === 0) {
        return 0;
    }
    const columns = Object.keys(rows[0]) as (keyof (typeof rows)[number] & string)[];
    const { numAffectedRows } = await database.executeQuery(
        CompiledQuery.raw(
            `insert ${formatInsertClause(tableName, columns, rows.length)} on conflict do nothing`,
            rows.flatMap(row => columns.map(column => row[column])),
        ),
    );
    return rows.length - Number(numAffectedRows);
}
