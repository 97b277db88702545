import { createAction, type UnknownAction } from '@reduxjs/toolkit';

/** Data URIs by `getFaviconKey`, the least recently loaded first. */
type FaviconCache = ReadonlyMap<string, string>;

interface HistoryState {
    /** Increases with each deletion, so that the lists on screen read their rows again. */
    deletionCount: number;
    favicons: FaviconCache;
}

const INITIAL_STATE: HistoryState = { deletionCount: 0, favicons: new Map() };

export const faviconCacheChanged = createAction<FaviconCache>('history/faviconCacheChanged');

export const historyDeleted = createAction<{ spaceId: string; deletedFaviconHosts: string[] }>('history/deleted');

export function getFaviconKey(spaceId: string, host: string): string {
    return `${spaceId} ${host}`;
}

export function reduceHistory(state: HistoryState = INITIAL_STATE, action: UnknownAction): HistoryState {
    if (faviconCacheChanged.match(action)) {
        return { ...state, favicons: action.payload };
    }
    if (historyDeleted.match(action)) {
        const { spaceId, deletedFaviconHosts } = action.payload;
        const favicons = new Map(state.favicons);
        deletedFaviconHosts.forEach(host => favicons.delete(getFaviconKey(spaceId, host)));
        return { deletionCount: state.deletionCount + 1, favicons };
    }
    return state;
}
