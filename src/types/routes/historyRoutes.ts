export type HistoryRoutes = {
    NewTabSearch: undefined;
    History: { spaceId: string };
    SearchEngines: undefined;
};
