import type { SearchEngineSetting } from '../searchEngines';

export type HistoryRoutes = {
    NewTabSearch: undefined;
    History: { spaceId: string };
    ClearHistory: { spaceId: string };
    SearchEngines: undefined;
    SearchEngineChooser: { setting: SearchEngineSetting };
    /** Without `engineId`, adds an engine. */
    SearchEngineEditor: { engineId?: string };
};
