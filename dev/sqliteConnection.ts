import Database from 'better-sqlite3';
import type { SqlConnection, SqlValue } from '../src/types/persistence';

export interface SqliteConnection extends SqlConnection {
    close(): void;
}

/** A `SqlConnection` for Node. `filePath` may be `:memory:`. */
export function createSqliteConnection(filePath: string): SqliteConnection {
    let database: Database.Database | undefined;
    return {
        async executeSql(sql, parameters) {
            database ??= new Database(filePath);
            const statement = database.prepare<SqlValue[], Record<string, unknown>>(sql);
            if (!statement.reader) {
                return { rows: [], affectedRowCount: statement.run(...parameters).changes };
            }
            const rows = statement.all(...parameters);
            return { rows, affectedRowCount: statement.readonly ? 0 : rows.length };
        },
        close: () => database?.close(),
    };
}
