export type PermissionRoutes = {
    SiteSettings: { spaceId: string; isPrivate: boolean; origin: string };
    SitePermissions: { spaceId: string };
};
