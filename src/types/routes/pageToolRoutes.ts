export type PageToolRoutes = {
    PageMenu: undefined;
    ShareIn: undefined;
    Translate: { pageId: string };
};
