export const HISTORY_STATEMENTS: readonly string[] = [];
