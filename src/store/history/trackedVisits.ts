import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { writeVisit, writeVisitTitle } from '../../storage/historyVisits';
import type { Visit } from '../../types/history';
import { createRateLimiter } from '../../utils/rateLimiter';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk } from '../core/types';
import { writeForDataStore } from './historyQueue';

// Per page and site, so that a page that leaves a looping site is recorded again at once.
const MAX_VISITS_PER_MINUTE = 30;
const MAX_VISITS_PER_HOUR = 300;

/** The visit that a page is on. */
export interface TrackedVisit {
    visit: Visit;
    dataStoreId: string;
    isSameDocument: boolean;
    /** The first write stores the visit, and later ones its title. */
    writeCount: number;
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

/** Queues a page's scheduled write now, if it has one. */
export function flushVisit(pageId: string): AppThunk {
    return dispatch => {
        const trackedVisit = dispatch(getTrackedVisits()).get(pageId);
        if (trackedVisit?.timer === undefined) {
            return;
        }
        const { visit, dataStoreId, writeCount, timer } = trackedVisit;
        const acquirePermits = (): boolean =>
            dispatch(getRateLimiters()).every(acquirePermit => acquirePermit(`${pageId} ${visit.site}`, Date.now()));
        if (writeCount === 0 && !acquirePermits()) {
            dispatch(untrackVisit(pageId));
            return;
        }
        clearTimeout(timer);
        trackedVisit.timer = undefined;
        trackedVisit.writeCount += 1;
        const writeRows = writeCount === 0 ? writeVisit : writeVisitTitle;
        dispatch(writeForDataStore(dataStoreId, (transaction, spaceId) => writeRows(transaction, spaceId, visit)));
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
