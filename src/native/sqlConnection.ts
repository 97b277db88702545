import { open, type DB } from '@op-engineering/op-sqlite';
import type { SqlConnection } from '../types/persistence';

const DATABASE_FILE_NAME = 'atoll.sqlite';

let database: DB | undefined;

export const sqlConnection: SqlConnection = {
    async executeSql(sql, parameters) {
        database ??= open({ name: DATABASE_FILE_NAME });
        const { rows, rowsAffected } = await database.execute(sql, [...parameters]);
        return { rows, affectedRowCount: rowsAffected };
    },
};
