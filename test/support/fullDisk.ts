import type { TestApp } from './testApp';

/**
 * Simulates a nearly full disk: a vacuum fails, and so does a transaction that changes more than `maxRowCount` rows
 * of history or tabs. Returns a function that frees the space.
 */
export function fillDisk({ services: { sqlConnection } }: TestApp, maxRowCount = Infinity) {
    const { executeSql } = sqlConnection;
    const diskFullError = new Error('database or disk is full');
    let changedRowCount = 0;
    sqlConnection.executeSql = async (statement, parameters) => {
        if (statement === 'vacuum') {
            throw diskFullError;
        }
        const result = await executeSql(statement, parameters);
        if (statement === 'commit' || statement === 'rollback') {
            changedRowCount = 0;
        } else if (/historyEntries|"tabs"/.test(statement)) {
            changedRowCount += result.affectedRowCount;
        }
        if (changedRowCount > maxRowCount) {
            throw diskFullError;
        }
        return result;
    };
    return () => Object.assign(sqlConnection, { executeSql });
}
