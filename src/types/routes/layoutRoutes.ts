export type LayoutRoutes = {
    Browser: undefined;
};
