export const LOGIN_STATEMENTS: readonly string[] = [];
