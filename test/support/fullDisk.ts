import type { TestApp } from './testApp';

/**
 * Simulates a nearly full disk: a vacuum fails, and so does a statement that changes more than `maxRowCount` rows.
 * Returns a function that frees the space.
 */
export function fillDisk({ services: { sqlConnection } }: TestApp, maxRowCount = Infinity) {
    const { executeSql } = sqlConnection;
    sqlConnection.executeSql = async (statement, parameters) => {
        const result = statement === 'vacuum' ? null : await executeSql(statement, parameters);
        if (!result || result.affectedRowCount > maxRowCount) {
            throw new Error('database or disk is full');
        }
        return result;
    };
    return () => Object.assign(sqlConnection, { executeSql });
}
