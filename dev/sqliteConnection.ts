import { existsSync, renameSync, rmSync } from 'node:fs';
import Database from 'better-sqlite3';
import type { DatabaseQuarantine, SqlFileConnection, SqlValue } from '../src/types/persistence';
import { createDatabaseQuarantine, type FileOperations } from '../src/utils/databaseQuarantine';

export const nodeFileOperations: FileOperations = {
    hasFile: async filePath => existsSync(filePath),
    moveFile: async (sourcePath, targetPath) => renameSync(sourcePath, targetPath),
    deleteFile: async filePath => rmSync(filePath),
};

/** A connection for Node. `filePath` may be `:memory:`. */
export function createSqliteConnection(filePath: string): SqlFileConnection {
    let database: Database.Database | undefined;
    return {
        filePath,
        async executeSql(sql, parameters) {
            // Unsafe mode turns off SQLite's defensive flag, which op-sqlite does not set either.
            database ??= new Database(filePath).unsafeMode();
            const statement = database.prepare<SqlValue[], Record<string, unknown>>(sql);
            if (!statement.reader) {
                return { rows: [], affectedRowCount: statement.run(...parameters).changes };
            }
            const rows = statement.all(...parameters);
            return { rows, affectedRowCount: statement.readonly ? 0 : rows.length };
        },
        close() {
            database?.close();
            database = undefined;
        },
    };
}

export function createSqliteQuarantine(
    connection: SqlFileConnection,
    fileOperations = nodeFileOperations,
): DatabaseQuarantine {
    const quarantineConnection = createSqliteConnection(`${connection.filePath}.damaged`);
    return createDatabaseQuarantine(connection, quarantineConnection, fileOperations);
}
