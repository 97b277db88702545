import type { Effect } from '../effectContext';
import { receiveSharedLinks } from '../shareIn/receiveSharedLinks';
import { sharedLinksReducer } from '../shareIn/sharedLinksSlice';
import { toolBarReducer } from './toolBarSlice';
import { trackPageTools } from './trackPageTools';
import { applyZoom } from './zoom';

export const pageToolReducers = {
    pageToolBar: toolBarReducer,
    sharedLinks: sharedLinksReducer,
};

export const pageToolEffects: Effect[] = [applyZoom, trackPageTools, receiveSharedLinks];
