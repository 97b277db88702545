import type { SitePermission } from '../../types/permissions';

export interface PermissionTables {
    sitePermissions: SitePermission;
}
