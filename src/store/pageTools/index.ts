import type { Effect } from '../core/effectContext';
import { receiveSharedLinks } from '../links/receiveSharedLinks';
import { sharedLinksReducer } from '../links/sharedLinksSlice';
import { endDocumentTools } from './endDocumentTools';
import { pollLanguageDownloads } from './pollLanguageDownloads';
import { readerReducer } from './readerSlice';
import { toolPanelReducer } from './toolPanelSlice';
import { trackToolPanel } from './trackToolPanel';
import { translationsReducer } from './translationsSlice';
import { applyZoom } from './zoom';

export const pageToolReducers = {
    pageToolPanel: toolPanelReducer,
    readerPageIds: readerReducer,
    sharedLinks: sharedLinksReducer,
    translations: translationsReducer,
};

export const pageToolEffects: Effect[] = [
    applyZoom,
    trackToolPanel,
    endDocumentTools,
    pollLanguageDownloads,
    receiveSharedLinks,
];
