export const SYNC_STATEMENTS: readonly string[] = [];
