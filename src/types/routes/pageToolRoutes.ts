export type PageToolRoutes = {
    PageMenu: undefined;
    ShareIn: undefined;
};
