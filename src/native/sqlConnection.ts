import { open, type DB } from '@op-engineering/op-sqlite';
import type { SqlConnection } from '../types/persistence';

const DATABASE_FILE_NAME = 'atoll.sqlite';

let database: DB | undefined;

function openDatabase(): DB {
    const newDatabase = open({ name: DATABASE_FILE_NAME });
    // Before Android 13 SQLite has no temporary directory, so a large sort or statement journal would fail.
    newDatabase.executeSync('pragma temp_store = memory');
    return newDatabase;
}

export const sqlConnection: SqlConnection = {
    async executeSql(sql, parameters) {
        database ??= openDatabase();
        const { rows, rowsAffected } = await database.execute(sql, [...parameters]);
        return { rows, affectedRowCount: rowsAffected };
    },
};
