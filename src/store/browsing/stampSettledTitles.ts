import type { EffectContext } from '../core/effectContext';
import { selectPage } from '../pages/pageSelectors';
import { pagesRemoved } from '../pages/pagesSlice';
import { updateTabs } from '../tabs/updateTabs';
import { mirrorPage } from './mirrorPagesToTabs';
import { selectPageTab } from './shownPageSelectors';

const TITLE_DEBOUNCE_MS = 2000;
const MAX_TITLE_DELAY_MS = 10_000;
const MAX_STAMP_COUNT_PER_URL = 3;

interface TitleState {
    url: string;
    stampedTitle: string;
    stampCount: number;
    /** When the title is stamped even if it is still changing. Null while no change is pending. */
    deadline: number | null;
    timer?: ReturnType<typeof setTimeout>;
}

/**
 * Queues a Today tab for sync when its page's title has stopped changing, as after "Loading…". The count is limited,
 * because a clock or an unread count in a title never stops.
 */
export function stampSettledTitles(context: EffectContext): void {
    const { dispatch, getState, onAction, onPageEvent, addCleanup } = context;
    const titleStates = new Map<string, TitleState>();

    async function stampTitle(pageId: string, titleState: TitleState): Promise<void> {
        titleState.deadline = null;
        // The write of a title that is still changing may be throttled.
        await dispatch(mirrorPage(pageId));
        const tab = selectPageTab(getState(), pageId);
        const hasPageTitle =
            tab?.state === 'today' && !tab.hasCustomTitle && !selectPage(getState(), pageId)?.isSuperseded;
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
            previousState?.url === url ? previousState : { url, stampedTitle, stampCount: 0, deadline: null };
        clearTimeout(previousState?.timer);
        titleState.deadline ??= Date.now() + MAX_TITLE_DELAY_MS;
        const delayMs = Math.min(TITLE_DEBOUNCE_MS, titleState.deadline - Date.now());
        titleState.timer = setTimeout(() => stampTitle(pageId, titleState), delayMs);
        titleStates.set(pageId, titleState);
    });
    onAction(pagesRemoved, pageIds => pageIds.forEach(removeTitleState));
    addCleanup(() => [...titleStates.keys()].forEach(removeTitleState));
}
