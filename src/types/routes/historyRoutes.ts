export type HistoryRoutes = {
    NewTabSearch: undefined;
    History: { spaceId: string };
    ClearHistory: { spaceId: string };
    SearchEngines: undefined;
    /** Without `engineId`, adds an engine. */
    SearchEngineEditor: { engineId?: string };
};
