import type { Page } from '../../types/pages';
import type { ChangeOrigin, Tab } from '../../types/records';
import { createKeyedThrottle } from '../../utils/keyedThrottle';
import { hasFixedTitle, isPrivateTab } from '../../utils/records/tabs';
import { isStorableUrl, stripCredentials } from '../../utils/url/url';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk, RootState } from '../core/types';
import { selectPage } from '../pages/pageSelectors';
import { commitChanges, type ChangeRule } from '../records/commitChanges';
import { privateTabUpdated } from '../selection/privateTabsSlice';
import { selectTab } from '../tabs/tabSelectors';

const WRITE_INTERVAL_MS = 500;

function isRestorable(page: Page | undefined): page is Page {
    return page !== undefined && isStorableUrl(page.url);
}

/** Returns the page's stored tab with the page's URL and title, or undefined if nothing would change. */
function buildMirroredTab(state: RootState, pageId: string, hasNavigated: boolean): Tab | undefined {
    const page = selectPage(state, pageId);
    const tab = page?.tabId ? state.records.tabs.get(page.tabId) : undefined;
    if (!tab || !isRestorable(page)) {
        return undefined;
    }
    const url = stripCredentials(page.url);
    if (url !== tab.url && !hasNavigated) {
        // Sync may have changed the tab's URL; a title change must not write the page's older one back.
        return undefined;
    }
    const keepsTitle = hasFixedTitle(tab) || (page.title === '' && url === tab.url);
    const title = keepsTitle ? tab.title : page.title;
    return url === tab.url && title === tab.title ? undefined : { ...tab, url, title };
}

function commitMirroredTab(pageId: string, hasNewUrl: boolean, origin: ChangeOrigin): AppThunk {
    const buildChanges: ChangeRule = state => {
        const tab = buildMirroredTab(state, pageId, hasNewUrl);
        return tab ? { tabs: [tab] } : {};
    };
    return commitChanges(buildChanges, { origin });
}

export function mirrorPage(pageId: string, hasNavigated: boolean): AppThunk {
    return (dispatch, getState) => {
        const page = selectPage(getState(), pageId);
        const tab = selectTab(getState(), page?.tabId);
        if (!tab || !isRestorable(page)) {
            return;
        }
        if (isPrivateTab(tab)) {
            dispatch(privateTabUpdated({ id: tab.id, url: page.url, title: page.title }));
            return;
        }
        const mirroredTab = buildMirroredTab(getState(), pageId, hasNavigated);
        if (mirroredTab) {
            // A commit that was queued for a title must not write a later URL without a stamp.
            const hasNewUrl = mirroredTab.url !== tab.url;
            // Only a Today tab syncs its current URL; a saved page syncs `savedUrl`.
            const origin = tab.state === 'today' && hasNewUrl ? 'user' : 'passive';
            dispatch(commitMirroredTab(pageId, hasNewUrl, origin));
        }
    };
}

/** Copies each page's URL and title to its tab, throttled so that a page cannot flood the database. */
export function mirrorPagesToTabs({ dispatch, onPageEvent, onBackground, addCleanup }: EffectContext): void {
    const throttle = createKeyedThrottle(WRITE_INTERVAL_MS);

    // Separate keys let a title that arrives just after its URL through at once.
    onPageEvent('navigationCommitted', (_event, page) => {
        throttle.scheduleTask(`${page.id}/url`, () => dispatch(mirrorPage(page.id, true)));
    });
    onPageEvent('pageStateChanged', ({ title }, page) => {
        if (title !== page.title) {
            throttle.scheduleTask(`${page.id}/title`, () => dispatch(mirrorPage(page.id, false)));
        }
    });
    onBackground(throttle.flushTasks);
    addCleanup(throttle.cancelTasks);
}
