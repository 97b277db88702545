/**
 * Formats `into … values …` with a placeholder per value. It is plain SQL text, because the query builder allocates a
 * node per value, which dominates a large import.
 */
export function formatInsertClause(tableName: string, columnNames: readonly string[], rowCount: number): string {
    const columnList = columnNames.map(name => `"${name}"`).join();
    const rowPlaceholders = `(${columnNames.map(() => '?').join()})`;
    return `into "${tableName}" (${columnList}) values ${Array(rowCount).fill(rowPlaceholders).join()}`;
}
