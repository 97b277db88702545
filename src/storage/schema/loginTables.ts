export interface LoginTables {}
