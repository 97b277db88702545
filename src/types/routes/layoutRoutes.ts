export type LayoutRoutes = {
    Browser: undefined;
    SplitViewChooser: undefined;
};
