export type LoginRoutes = {
    Passwords: { spaceId: string; startsExport?: boolean };
};
