import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { deleteUnvisitedFavicons } from '../../storage/favicons';
import { deleteVisit, updateVisit, writeVisit } from '../../storage/historyVisits';
import type { Visit } from '../../types/history';
import { createRateLimiter } from '../../utils/rateLimiter';
import { extractHost } from '../../utils/url/urlHost';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk } from '../core/types';
import { writeForDataStore } from './historyQueue';
import { historyDeleted } from './historyReducer';

// Per page and site, so that a page that leaves a looping site is recorded again at once.
const MAX_VISITS_PER_MINUTE = 30;
const MAX_VISITS_PER_HOUR = 300;

/** The visit that a page is on. */
export interface TrackedVisit {
    visit: Visit;
    /** `visit` as it was last written, or undefined before the first write. */
    storedVisit?: Visit;
    dataStoreId: string;
    /** When the visit's document committed, or null if the visit is a same-document navigation. */
    documentCommittedAt: number | null;
    /** The number of writes under the current URL. */
    writeCount: number;
    /** True after any deletion in the page's Space. */
    mayBeDeleted: boolean;
    /** Set while a write is scheduled. */
    timer?: ReturnType<typeof setTimeout>;
}

/** By page id. */
export const getTrackedVisits = definePerStoreValue(() => new Map<string, TrackedVisit>());

const getRateLimiters = definePerStoreValue(() => [
    createRateLimiter(MAX_VISITS_PER_MINUTE, millisecondsInMinute),
    createRateLimiter(MAX_VISITS_PER_HOUR, millisecondsInHour),
]);

/** Stops tracking a page's visit, and drops its scheduled write. */
export function untrackVisit(pageId: string): AppThunk {
    return dispatch => {
        const trackedVisits = dispatch(getTrackedVisits());
        clearTimeout(trackedVisits.get(pageId)?.timer);
        trackedVisits.delete(pageId);
    };
}

/** Deletes a visit that has been written, with the favicon that only it needed. */
export function revertVisit({ storedVisit, dataStoreId }: TrackedVisit): AppThunk {
    return dispatch => {
        if (!storedVisit) {
            return;
        }
        const hosts = [extractHost(storedVisit.url)];
        dispatch(
            writeForDataStore(dataStoreId, async (transaction, spaceId) => {
                await deleteVisit(transaction, spaceId, storedVisit);
                const deletedFaviconHosts = await deleteUnvisitedFavicons(transaction, spaceId, hosts);
                if (deletedFaviconHosts.length > 0) {
                    dispatch(historyDeleted({ spaceId, deletedFaviconHosts }));
                }
            }),
        );
    };
}

/** Queues a page's scheduled write now, if it has one. */
export function flushVisit(pageId: string): AppThunk {
    return dispatch => {
        const trackedVisit = dispatch(getTrackedVisits()).get(pageId);
        if (trackedVisit?.timer === undefined) {
            return;
        }
        const { visit, storedVisit, dataStoreId, timer } = trackedVisit;
        const acquirePermits = (): boolean =>
            dispatch(getRateLimiters()).every(acquirePermit => acquirePermit(`${pageId} ${visit.site}`, Date.now()));
        if (!storedVisit && !acquirePermits()) {
            dispatch(untrackVisit(pageId));
            return;
        }
        clearTimeout(timer);
        trackedVisit.timer = undefined;
        trackedVisit.storedVisit = visit;
        trackedVisit.writeCount += 1;
        dispatch(
            writeForDataStore(dataStoreId, (transaction, spaceId) =>
                storedVisit
                    ? updateVisit(transaction, spaceId, storedVisit, visit)
                    : writeVisit(transaction, spaceId, visit),
            ),
        );
    };
}

export function flushAllVisits(): AppThunk {
    return dispatch => dispatch(getTrackedVisits()).forEach((_trackedVisit, pageId) => dispatch(flushVisit(pageId)));
}

/** Keeps the time of a write that is already scheduled. */
export function scheduleVisitWrite(pageId: string, delayMs: number): AppThunk {
    return dispatch => {
        const trackedVisit = dispatch(getTrackedVisits()).get(pageId);
        if (trackedVisit) {
            trackedVisit.timer ??= setTimeout(() => dispatch(flushVisit(pageId)), delayMs);
        }
    };
}
