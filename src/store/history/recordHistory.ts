import type { EngineEventOf } from '../../types/engineEvents';
import type { Visit } from '../../types/history';
import type { Page } from '../../types/pages';
import { isStorableUrl, stripCredentials } from '../../utils/url/url';
import { extractSite } from '../../utils/url/urlHost';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk } from '../core/types';
import { selectPage } from '../pages/pageSelectors';
import { pagesRemoved } from '../pages/pagesSlice';
import { flushAllVisits, flushVisit, getTrackedVisits, scheduleVisitWrite, untrackVisit } from './trackedVisits';

/** A document that is replaced within this time, before it has loaded with a title, is a client-side redirect. */
const REDIRECT_TIMEOUT_MS = 2000;

/** A URL or title that a script sets is written after this time, unless the page has navigated again. */
const SCRIPT_CHANGE_DELAY_MS = 500;

const MAX_WRITES_PER_VISIT = 10;

function createVisit(url: string, title: string): Visit {
    return { url, title, site: extractSite(url), visitedAt: Date.now() };
}

function trackNavigation(event: EngineEventOf<'navigationCommitted'>, page: Page): AppThunk {
    return dispatch => {
        const trackedVisits = dispatch(getTrackedVisits());
        const isSameDocument = event.navigationType === 'sameDocument';
        const url = isStorableUrl(event.url) ? stripCredentials(event.url) : null;
        if (url === trackedVisits.get(page.id)?.visit.url || (isSameDocument && event.url === page.url)) {
            // A reload, or a `replaceState` that keeps the URL, continues the same visit.
            return;
        }
        dispatch(untrackVisit(page.id));
        const isVisit = isSameDocument || (event.navigationType === 'newDocument' && !page.isRestoring);
        if (url && isVisit) {
            const visit = createVisit(url, isSameDocument ? page.title : '');
            trackedVisits.set(page.id, { visit, dataStoreId: page.dataStoreId, isSameDocument, writeCount: 0 });
            dispatch(scheduleVisitWrite(page.id, isSameDocument ? SCRIPT_CHANGE_DELAY_MS : REDIRECT_TIMEOUT_MS));
        }
    };
}

function trackTitleAndLoad(pageId: string): AppThunk {
    return (dispatch, getState) => {
        const page = selectPage(getState(), pageId);
        const trackedVisit = dispatch(getTrackedVisits()).get(pageId);
        if (!trackedVisit || !page?.title || page.failure || trackedVisit.writeCount >= MAX_WRITES_PER_VISIT) {
            return;
        }
        if (page.title !== trackedVisit.visit.title) {
            trackedVisit.visit = { ...trackedVisit.visit, title: page.title };
            dispatch(scheduleVisitWrite(pageId, SCRIPT_CHANGE_DELAY_MS));
        }
        if (trackedVisit.writeCount === 0 && !trackedVisit.isSameDocument && !page.isLoading) {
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
    onBackground(() => dispatch(flushAllVisits()));
    addCleanup(() => dispatch(getTrackedVisits()).forEach(({ timer }) => clearTimeout(timer)));
}
