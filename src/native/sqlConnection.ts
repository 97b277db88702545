import { ANDROID_DATABASE_PATH, IOS_LIBRARY_PATH, open, type DB } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { DatabaseQuarantine, SqlFileConnection } from '../types/persistence';
import type { SecretSqlConnection } from '../types/secrets';
import { createDatabaseQuarantine } from '../utils/databaseQuarantine';

/** Where op-sqlite opens a database that has no `location`. Its Android constant ends with a slash. */
const DIRECTORY_PREFIX: string = Platform.OS === 'ios' ? `${IOS_LIBRARY_PATH}/` : ANDROID_DATABASE_PATH;

function openDatabase(fileName: string): DB {
    const database = open({ name: fileName });
    if (Platform.OS === 'android') {
        // Before Android 13 SQLite finds no writable temporary directory, so a vacuum or a large sort would fail.
        // op-sqlite's `performanceMode` would compile this pragma out.
        database.executeSync(`pragma temp_store_directory = '${Dirs.CacheDir}'`);
    }
    return database;
}

export function createSqlConnection(fileName: string): SqlFileConnection {
    let database: DB | undefined;
    return {
        filePath: DIRECTORY_PREFIX + fileName,
        async executeSql(sql, parameters) {
            database ??= openDatabase(fileName);
            const { rows, rowsAffected } = await database.execute(sql, [...parameters]);
            return { rows, affectedRowCount: rowsAffected };
        },
        close() {
            database?.close();
            database = undefined;
        },
    };
}

function createQuarantine(connection: SqlFileConnection): DatabaseQuarantine {
    const fileName = connection.filePath.slice(DIRECTORY_PREFIX.length);
    return createDatabaseQuarantine(connection, createSqlConnection(`${fileName}.damaged`), {
        hasFile: FileSystem.exists,
        moveFile: FileSystem.mv,
        deleteFile: FileSystem.unlink,
    });
}

export const sqlConnection = createSqlConnection('atoll.sqlite');

export const databaseQuarantine = createQuarantine(sqlConnection);

export function createSecretSqlConnection(fileName: string): SecretSqlConnection {
    const connection = createSqlConnection(fileName);
    return { executeSql: connection.executeSql, quarantineDatabase: createQuarantine(connection).quarantineDatabase };
}
