export const PERMISSION_STATEMENTS: readonly string[] = [];
