import type { Selection, Settings } from '../types/settings';

export const MIN_ZOOM_PERCENT = 50;
export const MAX_ZOOM_PERCENT = 300;
export const MAX_TAB_CORNER_RADIUS = 20;

export const DEFAULT_SETTINGS: Settings = {
    windowBorder: false,
    sidebarMaterial: 'solid',
    tabCornerRadius: 10,
    borders: false,
    defaultZoom: 100,
    autoArchiveLimit: '12h',
    isSidebarCollapsed: false,
    lastFolderIdBySpaceId: {},
    systemAutofillSpaceIds: [],
    serverClockOffsetMs: 0,
};

export const EMPTY_SELECTION: Selection = { spaceId: null, tabIdBySpaceId: {} };
