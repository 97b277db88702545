export type LibraryRoutes = {
    Archive: { spaceId: string };
    Bookmarks: { spaceId: string };
};
