export type TabRoutes = {
    /** Saves an open tab, or a link that has no tab. */
    SaveToFolder: { tabId: string } | { spaceId: string; url: string; title: string };
    MoveItems: { spaceId: string; itemIds: string[] };
};
