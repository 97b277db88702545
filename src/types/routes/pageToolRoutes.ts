export type PageToolRoutes = {
    PageMenu: undefined;
};
