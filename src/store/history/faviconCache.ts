import { readFavicons } from '../../storage/favicons';
import { logError } from '../../utils/log';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk, RootState } from '../core/types';
import { getHistoryQueue } from './historyQueue';
import { faviconsLoaded } from './historyReducer';

/** The hosts of the read that is queued for each Space. */
const getQueuedHosts = definePerStoreValue(() => new Map<string, Set<string>>());

export function selectFavicon(state: RootState, spaceId: string, host: string): string | undefined {
    return state.history.faviconsBySpaceId[spaceId]?.get(host);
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
                dispatch(faviconsLoaded({ spaceId, favicons }));
            }
        }).catch(error => logError(`Failed to read favicons of spaceId=${spaceId}`, error));
    };
}
