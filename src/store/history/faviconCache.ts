import { MAX_CACHED_FAVICON_COUNT } from '../../constants/history';
import { readFavicons, type Favicon } from '../../storage/favicons';
import type { Unsubscribe } from '../../types/subscription';
import { logError } from '../../utils/log';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk, RootState } from '../core/types';
import { getHistoryQueue } from './historyQueue';
import { faviconCacheChanged, getFaviconKey } from './historyReducer';

/** The hosts of the read that is queued for each Space. */
const getQueuedHosts = definePerStoreValue(() => new Map<string, Set<string>>());

/** One object for each mounted icon. */
const getRetainers = definePerStoreValue(() => new Set<{ faviconKey: string }>());

export function selectFavicon(state: RootState, spaceId: string, host: string): string | undefined {
    return state.history.favicons.get(getFaviconKey(spaceId, host));
}

/** Exempts a favicon from eviction, which would make a mounted icon load it again. Returns the release function. */
export function retainFavicon(spaceId: string, host: string): AppThunk<Unsubscribe> {
    return dispatch => {
        const retainers = dispatch(getRetainers());
        const retainer = { faviconKey: getFaviconKey(spaceId, host) };
        retainers.add(retainer);
        return () => {
            retainers.delete(retainer);
        };
    };
}

/** Adds `favicons`, and evicts the oldest past `MAX_CACHED_FAVICON_COUNT`. */
export function cacheFavicons(spaceId: string, favicons: readonly Favicon[]): AppThunk {
    return (dispatch, getState) => {
        const cache = new Map(getState().history.favicons);
        favicons.forEach(({ host, dataUri }) => cache.set(getFaviconKey(spaceId, host), dataUri));
        const retainedKeys = new Set(Array.from(dispatch(getRetainers()), ({ faviconKey }) => faviconKey));
        for (const faviconKey of cache.keys()) {
            if (cache.size > MAX_CACHED_FAVICON_COUNT && !retainedKeys.has(faviconKey)) {
                cache.delete(faviconKey);
            }
        }
        dispatch(faviconCacheChanged(cache));
    };
}

/** Reads a stored favicon into the cache. The rows of one render share one query. */
export function loadFavicon(spaceId: string, host: string): AppThunk {
    return (dispatch, _getState, { database }) => {
        const hostsBySpaceId = dispatch(getQueuedHosts());
        const queuedHosts = hostsBySpaceId.get(spaceId);
        if (queuedHosts) {
            queuedHosts.add(host);
            return;
        }
        const hosts = new Set([host]);
        hostsBySpaceId.set(spaceId, hosts);
        const enqueueTask = dispatch(getHistoryQueue());
        enqueueTask(async () => {
            hostsBySpaceId.delete(spaceId);
            const favicons = await readFavicons(database, spaceId, [...hosts]);
            if (favicons.length > 0) {
                dispatch(cacheFavicons(spaceId, favicons));
            }
        }).catch(error => logError(`Failed to read favicons of spaceId=${spaceId}`, error));
    };
}
