import type { Effect } from '../core/effectContext';
import { receiveSharedLinks } from '../links/receiveSharedLinks';
import { sharedLinksReducer } from '../links/sharedLinksSlice';
import { endDocumentTools } from './endDocumentTools';
import { pollLanguageDownloads } from './pollLanguageDownloads';
import { readerReducer } from './readerSlice';
import { toolBarReducer } from './toolBarSlice';
import { trackToolBar } from './trackToolBar';
import { translationsReducer } from './translationsSlice';
import { applyZoom } from './zoom';

export const pageToolReducers = {
    pageToolBar: toolBarReducer,
    readerPageIds: readerReducer,
    sharedLinks: sharedLinksReducer,
    translations: translationsReducer,
};

export const pageToolEffects: Effect[] = [
    applyZoom,
    trackToolBar,
    endDocumentTools,
    pollLanguageDownloads,
    receiveSharedLinks,
];
