import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Favicon } from '../../storage/favicons';

interface HistoryState {
    /** Increases with each deletion, so that the lists on screen read their rows again. */
    deletionCount: number;
    /** The data URIs, by host, of the favicons that have been shown or received since launch. */
    faviconsBySpaceId: Record<string, ReadonlyMap<string, string> | undefined>;
}

const INITIAL_STATE: HistoryState = { deletionCount: 0, faviconsBySpaceId: {} };

export const faviconsLoaded = createAction<{ spaceId: string; favicons: Favicon[] }>('history/faviconsLoaded');

export const historyDeleted = createAction<{ spaceId: string; deletedFaviconHosts: string[] }>('history/deleted');

function updateFavicons(
    state: HistoryState,
    spaceId: string,
    editFavicons: (dataUriByHost: Map<string, string>) => void,
): HistoryState {
    const dataUriByHost = new Map(state.faviconsBySpaceId[spaceId]);
    editFavicons(dataUriByHost);
    return { ...state, faviconsBySpaceId: { ...state.faviconsBySpaceId, [spaceId]: dataUriByHost } };
}

/** A plain reducer over Maps, because a host such as `constructor` is not safe as an object key. */
export function reduceHistory(state: HistoryState = INITIAL_STATE, action: UnknownAction): HistoryState {
    if (faviconsLoaded.match(action)) {
        const { spaceId, favicons } = action.payload;
        return updateFavicons(state, spaceId, cache =>
            favicons.forEach(({ host, dataUri }) => cache.set(host, dataUri)),
        );
    }
    if (historyDeleted.match(action)) {
        const { spaceId, deletedFaviconHosts } = action.payload;
        const nextState = { ...state, deletionCount: state.deletionCount + 1 };
        return updateFavicons(nextState, spaceId, cache => deletedFaviconHosts.forEach(host => cache.delete(host)));
    }
    return state;
}
