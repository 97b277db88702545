import type { EffectContext } from '../core/effectContext';
import { selectPage } from '../pages/pageSelectors';
import { pagesRemoved } from '../pages/pagesSlice';
import { updateTabs } from '../tabs/updateTabs';
import { selectPageTab } from './shownPageSelectors';

const TITLE_DEBOUNCE_MS = 2000;
const MAX_STAMP_COUNT_PER_URL = 3;

interface TitleState {
    url: string;
    stampedTitle: string;
    stampCount: number;
    timer?: ReturnType<typeof setTimeout>;
}

/**
 * Queues a Today tab for sync when its page's title has stopped changing, as after "Loading…". The count is limited,
 * because a clock or an unread count in a title never stops.
 */
export function stampSettledTitles({ dispatch, getState, onAction, onPageEvent, addCleanup }: EffectContext): void {
    const titleStates = new Map<string, TitleState>();

    function stampTitle(pageId: string, titleState: TitleState): void {
        const tab = selectPageTab(getState(), pageId);
        const hasPageTitle = tab?.state === 'today' && tab.title === selectPage(getState(), pageId)?.title;
        if (hasPageTitle && tab.title !== titleState.stampedTitle && titleState.stampCount < MAX_STAMP_COUNT_PER_URL) {
            titleState.stampedTitle = tab.title;
            titleState.stampCount += 1;
            dispatch(updateTabs([tab.id], storedTab => storedTab));
        }
    }

    function removeTitleState(pageId: string): void {
        clearTimeout(titleStates.get(pageId)?.timer);
        titleStates.delete(pageId);
    }

    onPageEvent('pageStateChanged', ({ pageId, title }, { url, title: previousTitle }) => {
        const tab = selectPageTab(getState(), pageId);
        if (!tab || title === '' || title === previousTitle) {
            return;
        }
        const previousState = titleStates.get(pageId);
        // `mirrorPagesToTabs` stamps the first title of a URL.
        const stampedTitle = (tab.url === url && tab.title) || title;
        const titleState: TitleState =
            previousState?.url === url ? previousState : { url, stampedTitle, stampCount: 0 };
        clearTimeout(previousState?.timer);
        titleState.timer = setTimeout(() => stampTitle(pageId, titleState), TITLE_DEBOUNCE_MS);
        titleStates.set(pageId, titleState);
    });
    onAction(pagesRemoved, pageIds => pageIds.forEach(removeTitleState));
    addCleanup(() => [...titleStates.keys()].forEach(removeTitleState));
}
