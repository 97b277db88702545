import {
    CompiledQuery,
    SqliteAdapter,
    SqliteIntrospector,
    SqliteQueryCompiler,
    type DatabaseConnection,
    type Dialect,
    type Driver,
    type QueryResult,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../types/persistence';
import { logError } from '../utils/log';
import { createMutex } from '../utils/mutex';

function createDriver(sqlConnection: SqlConnection): Driver {
    let isRollbackPending = false;

    async function finishRollback(): Promise<void> {
        await sqlConnection.executeSql('rollback', []).catch(error => {
            // SQLite rolls back by itself after some errors, such as a full disk.
            if (!String(error).includes('no transaction is active')) {
                throw error;
            }
        });
        isRollbackPending = false;
    }

    const connection: DatabaseConnection = {
        async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
            // A write that joined the failed transaction would be acknowledged and never committed.
            if (isRollbackPending) {
                await finishRollback();
            }
            const { rows, affectedRowCount } = await sqlConnection.executeSql(sql, parameters as SqlValue[]);
            return { rows: rows as Row[], numAffectedRows: BigInt(affectedRowCount) };
        },
        async *streamQuery<Row>(query: CompiledQuery): AsyncIterableIterator<QueryResult<Row>> {
            yield await connection.executeQuery<Row>(query);
        },
    };
    const executeStatement = async (sql: string): Promise<void> => {
        await connection.executeQuery(CompiledQuery.raw(sql));
    };

    // There is one connection, so it has one user at a time.
    const mutex = createMutex();
    return {
        init: async () => {},
        destroy: async () => {},
        async acquireConnection() {
            await mutex.acquireLock();
            return connection;
        },
        releaseConnection: async () => mutex.releaseLock(),
        beginTransaction: () => executeStatement('begin'),
        commitTransaction: () => executeStatement('commit'),
        async rollbackTransaction() {
            isRollbackPending = true;
            await finishRollback().catch(error => logError('Rollback failed; the next statement retries it', error));
        },
    };
}

export function createSqliteDialect(sqlConnection: SqlConnection): Dialect {
    return {
        createAdapter: () => new SqliteAdapter(),
        createDriver: () => createDriver(sqlConnection),
        createIntrospector: database => new SqliteIntrospector(database),
        createQueryCompiler: () => new SqliteQueryCompiler(),
    };
}
