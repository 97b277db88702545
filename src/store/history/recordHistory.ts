import type { EngineEventOf } from '../../types/engineEvents';
import type { Visit } from '../../types/history';
import type { Page } from '../../types/pages';
import { isStorableUrl, stripCredentials } from '../../utils/url/url';
import { extractSite } from '../../utils/url/urlHost';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk } from '../core/types';
import { selectPage } from '../pages/pageSelectors';
import { pagesRemoved } from '../pages/pagesSlice';
import { historyDeleted } from './historyReducer';
import {
    flushAllVisits,
    flushVisit,
    getTrackedVisits,
    revertVisit,
    scheduleVisitWrite,
    untrackVisit,
    type TrackedVisit,
} from './trackedVisits';

type Commit = EngineEventOf<'navigationCommitted'>;

/** A document that replaces itself within this time, without a tap, is a client-side redirect. */
const REDIRECT_TIMEOUT_MS = 4000;

/** A document is written after this time, if it has not loaded with a title by then. */
const LOAD_TIMEOUT_MS = 2000;

/** A URL or title that a script sets is written after this time, unless the page has navigated again. */
const SCRIPT_CHANGE_DELAY_MS = 500;

/** A map or a feed can call `replaceState` on every frame. */
const REPLACEMENT_THROTTLE_MS = 2000;

/** Later title changes are ignored, since a clock or an unread count in a title never stops. */
const MAX_WRITES_PER_URL = 10;

function createVisit(url: string, title: string): Visit {
    return { url, title, site: extractSite(url), visitedAt: Date.now() };
}

/** A reload is a visit only if the user asked for it, and its page has no visit to continue. */
function isVisitCommit({ navigationType, initiator, isReplacement }: Commit, page: Page): boolean {
    if (navigationType === 'sameDocument') {
        return !isReplacement;
    }
    const isUserReload = navigationType === 'reload' && initiator !== 'page';
    return !page.isRestoring && (navigationType === 'newDocument' || isUserReload);
}

function startVisit(url: string, commit: Commit, { id, title, dataStoreId }: Page): AppThunk {
    return dispatch => {
        const isSameDocument = commit.navigationType === 'sameDocument';
        dispatch(getTrackedVisits()).set(id, {
            visit: createVisit(url, isSameDocument ? title : ''),
            dataStoreId,
            documentCommittedAt: isSameDocument ? null : Date.now(),
            writeCount: 0,
            mayBeDeleted: false,
        });
        dispatch(scheduleVisitWrite(id, isSameDocument ? SCRIPT_CHANGE_DELAY_MS : LOAD_TIMEOUT_MS));
    };
}

/** Ends the visit that `commit` leaves. An unwritten title is dropped, because it may be the next page's. */
function endVisit(trackedVisit: TrackedVisit, { pageId, navigationType, initiator }: Commit): AppThunk {
    return dispatch => {
        const { visit, storedVisit, documentCommittedAt } = trackedVisit;
        const isNewDocument = documentCommittedAt !== null && Date.now() - documentCommittedAt < REDIRECT_TIMEOUT_MS;
        const isRedirect = isNewDocument && navigationType !== 'sameDocument' && initiator === 'page';
        const isRapidPushState = !storedVisit && documentCommittedAt === null && navigationType === 'sameDocument';
        if (isRedirect) {
            dispatch(revertVisit(trackedVisit));
        } else if (!isRapidPushState && visit.url !== storedVisit?.url) {
            dispatch(flushVisit(pageId));
        }
        dispatch(untrackVisit(pageId));
    };
}

/** True if `commit` stays on the URL of its page, unless the user is loading a page that may have been deleted. */
function isSameVisit(commit: Commit, url: string | null, page: Page, trackedVisit: TrackedVisit | undefined): boolean {
    if (commit.navigationType === 'sameDocument') {
        return commit.url === page.url;
    }
    return url === trackedVisit?.visit.url && (!trackedVisit.mayBeDeleted || commit.initiator === 'page');
}

function trackNavigation(commit: Commit, page: Page): AppThunk {
    return dispatch => {
        const trackedVisit = dispatch(getTrackedVisits()).get(page.id);
        const url = isStorableUrl(commit.url) ? stripCredentials(commit.url) : null;
        if (isSameVisit(commit, url, page, trackedVisit)) {
            return;
        }
        if (trackedVisit && commit.isReplacement) {
            trackedVisit.visit = createVisit(url ?? trackedVisit.visit.url, page.title);
            trackedVisit.writeCount = 0;
            dispatch(scheduleVisitWrite(page.id, REPLACEMENT_THROTTLE_MS));
            return;
        }
        if (trackedVisit) {
            dispatch(endVisit(trackedVisit, commit));
        }
        if (url && isVisitCommit(commit, page)) {
            dispatch(startVisit(url, commit, page));
        }
    };
}

function markVisitsAsPossiblyDeleted(spaceId: string): AppThunk {
    return (dispatch, getState) =>
        dispatch(getTrackedVisits()).forEach((trackedVisit, pageId) => {
            trackedVisit.mayBeDeleted ||= selectPage(getState(), pageId)?.spaceId === spaceId;
        });
}

function trackTitleAndLoad(pageId: string): AppThunk {
    return (dispatch, getState) => {
        const page = selectPage(getState(), pageId);
        const trackedVisit = dispatch(getTrackedVisits()).get(pageId);
        if (!trackedVisit || !page?.title || page.failure || trackedVisit.writeCount >= MAX_WRITES_PER_URL) {
            return;
        }
        if (page.title !== trackedVisit.visit.title) {
            trackedVisit.visit = { ...trackedVisit.visit, title: page.title };
            dispatch(scheduleVisitWrite(pageId, SCRIPT_CHANGE_DELAY_MS));
        }
        if (!trackedVisit.storedVisit && trackedVisit.documentCommittedAt !== null && !page.isLoading) {
            dispatch(flushVisit(pageId));
        }
    };
}

/** Records the visits of every page that is not private, in the history of that page's own Space. */
export function recordHistory({ dispatch, onPageEvent, onAction, onBackground, addCleanup }: EffectContext): void {
    onPageEvent('navigationCommitted', (event, page) => page.isPrivate || dispatch(trackNavigation(event, page)));
    onPageEvent('pageStateChanged', (_event, page) => dispatch(trackTitleAndLoad(page.id)));
    onAction(pagesRemoved, pageIds => {
        for (const pageId of pageIds) {
            dispatch(flushVisit(pageId));
            dispatch(untrackVisit(pageId));
        }
    });
    onAction(historyDeleted, ({ spaceId }) => dispatch(markVisitsAsPossiblyDeleted(spaceId)));
    onBackground(() => dispatch(flushAllVisits()));
    addCleanup(() => dispatch(getTrackedVisits()).forEach(({ timer }) => clearTimeout(timer)));
}
