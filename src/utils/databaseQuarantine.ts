import type { DatabaseQuarantine, SqlFileConnection } from '../types/persistence';

export interface FileOperations {
    hasFile(filePath: string): Promise<boolean>;
    moveFile(sourcePath: string, targetPath: string): Promise<void>;
    deleteFile(filePath: string): Promise<void>;
}

/** The main file goes last, because SQLite discards a write-ahead log that it finds without one. */
const FILE_SUFFIXES = ['-shm', '-wal', ''];

export function createDatabaseQuarantine(
    appConnection: SqlFileConnection,
    quarantineConnection: SqlFileConnection,
    { hasFile, moveFile, deleteFile }: FileOperations,
): DatabaseQuarantine {
    async function listExistingSuffixes({ filePath }: SqlFileConnection): Promise<string[]> {
        const results = await Promise.all(FILE_SUFFIXES.map(suffix => hasFile(filePath + suffix)));
        return FILE_SUFFIXES.filter((_suffix, index) => results[index]);
    }

    async function deleteDatabase(): Promise<void> {
        quarantineConnection.close();
        for (const suffix of await listExistingSuffixes(quarantineConnection)) {
            await deleteFile(quarantineConnection.filePath + suffix);
        }
    }

    const hasDatabase = (): Promise<boolean> => hasFile(quarantineConnection.filePath);

    return {
        hasQuarantinedDatabase: hasDatabase,
        deleteQuarantinedDatabase: deleteDatabase,
        executeQuarantinedSql: quarantineConnection.executeSql,
        async quarantineDatabase() {
            // A log without a main file is kept: an interrupted call moved it, and it belongs to the file that follows.
            if (await hasDatabase()) {
                await deleteDatabase();
            }
            appConnection.close();
            for (const suffix of await listExistingSuffixes(appConnection)) {
                await moveFile(appConnection.filePath + suffix, quarantineConnection.filePath + suffix);
            }
        },
    };
}
