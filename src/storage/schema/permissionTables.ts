export interface PermissionTables {}
