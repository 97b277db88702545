import type { ChangeOrigin, Tab } from '../../types/records';
import { createKeyedThrottle } from '../../utils/keyedThrottle';
import { applyPageToTab } from '../../utils/records/tabs';
import { isStorableUrl } from '../../utils/url/url';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk, RootState } from '../core/types';
import { selectPage, selectPages } from '../pages/pageSelectors';
import { attemptCommit, type ChangeRule } from '../records/commitChanges';
import { privateTabUpdated } from '../selection/privateTabsSlice';
import { selectPageTab } from './shownPageSelectors';

const WRITE_INTERVAL_MS = 500;

interface TabUpdate {
    tab: Tab;
    origin: ChangeOrigin;
}

/** The write that brings a page's stored tab up to date, or undefined if there is none. */
function selectTabUpdate(state: RootState, pageId: string): TabUpdate | undefined {
    const page = selectPage(state, pageId);
    const storedTab = selectPageTab(state, pageId);
    // After a failed load the tab keeps its last document, which is the one that a restart can restore.
    if (!storedTab || !page?.hasCommitted || page.failure || page.isSuperseded) {
        return undefined;
    }
    const tab = applyPageToTab(storedTab, page);
    if (tab.url === storedTab.url && tab.title === storedTab.title) {
        return undefined;
    }
    // A saved page syncs `savedUrl` and not its current URL. `stampSettledTitles` syncs the titles after the first.
    const hasNewSyncedUrl = tab.state === 'today' && tab.url !== storedTab.url;
    const hasFirstTitle = storedTab.title === '' && tab.title !== '';
    return { tab, origin: hasNewSyncedUrl || hasFirstTitle ? 'user' : 'passive' };
}

/** Resolves true after a commit, during which the page may have changed again. */
export function mirrorPage(pageId: string): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const page = selectPage(getState(), pageId);
        if (page?.isPrivate && page.tabId && isStorableUrl(page.url)) {
            dispatch(privateTabUpdated({ id: page.tabId, url: page.url, title: page.title }));
        }
        const origin = selectTabUpdate(getState(), pageId)?.origin;
        // A commit that was queued for a title must not write a later URL without a stamp.
        const buildChanges: ChangeRule = state => {
            const update = selectTabUpdate(state, pageId);
            return update && update.origin === origin ? { tabs: [update.tab] } : {};
        };
        return origin !== undefined && dispatch(attemptCommit(buildChanges, { origin }));
    };
}

function selectSavedPageIds(state: RootState): string[] {
    return selectPages(state)
        .map(({ id }) => id)
        .filter(pageId => selectPageTab(state, pageId)?.state === 'pinned');
}

/** Copies each page's URL and title to its tab, throttled so that a page cannot flood the database. */
export function mirrorPagesToTabs(context: EffectContext): void {
    const { dispatch, onPageEvent, onStateChange, onBackground, addCleanup } = context;
    const throttle = createKeyedThrottle(WRITE_INTERVAL_MS);

    // A change that arrives during a write is compared with the tab before that write, so each write is checked again.
    function scheduleWrite(pageId: string, field: 'url' | 'title'): void {
        throttle.scheduleTask(`${pageId}/${field}`, async () => {
            if (await dispatch(mirrorPage(pageId))) {
                scheduleWrite(pageId, field);
            }
        });
    }

    // Separate keys let a title that arrives just after its URL through at once.
    onPageEvent('navigationCommitted', ({ pageId }) => scheduleWrite(pageId, 'url'));
    onPageEvent('pageStateChanged', ({ title }, page) => title !== page.title && scheduleWrite(page.id, 'title'));
    // The title of a tab that is no longer saved follows its page again.
    onStateChange(selectSavedPageIds, (pageIds, previousPageIds) =>
        previousPageIds.filter(pageId => !pageIds.includes(pageId)).forEach(pageId => dispatch(mirrorPage(pageId))),
    );
    onBackground(throttle.flushTasks);
    addCleanup(throttle.cancelTasks);
}
