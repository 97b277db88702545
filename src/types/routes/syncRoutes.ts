export type SyncRoutes = {
    SyncSettings: undefined;
};
