import { MAX_URL_LENGTH } from '../../constants/pageLimits';
import type { Page } from '../../types/pages';
import { showsEditedFields } from '../../utils/livePages';
import { buildSearchUrl } from '../../utils/searchEngines';
import { classifyAddressInput, LONG_ADDRESS_MESSAGE } from '../../utils/url/addressInput';
import { decideNavigation } from '../../utils/url/navigationPolicy';
import type { AppThunk, RootState } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { loadUrlInPage } from '../pages/pageNavigation';
import { selectCurrentPage } from '../pages/pageSelectors';
import { selectTargetSearchEngine } from '../searchEngines/searchEngineSelectors';
import { selectCurrentScope } from '../spaces/spaceSelectors';
import { externalUrlRequested } from '../ui/browserSlice';
import { selectPageTab } from './shownPageSelectors';
import { openUrlInNewTab } from './tabThunks';

/** `currentTab` opens a new tab when the new-tab page, a saved page or a page with edited fields is on screen. */
export type OpenTarget = 'currentTab' | 'newTab';

function selectIsPageReplaceable(state: RootState, page: Page): boolean {
    return !showsEditedFields(page) && selectPageTab(state, page.id)?.state !== 'pinned';
}

/** Opens a URL of any scheme that the user chose, in the Space on screen. */
export function openUrl(url: string, target: OpenTarget): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const decision = decideNavigation(url);
        const page = selectCurrentPage(getState());
        if (decision.kind === 'refuse') {
            dispatch(noticeShown({ message: "Atoll doesn't open that kind of address." }));
        } else if (decision.url.length > MAX_URL_LENGTH) {
            dispatch(noticeShown({ message: LONG_ADDRESS_MESSAGE }));
        } else if (decision.kind === 'askToOpenApp') {
            dispatch(externalUrlRequested(decision.url));
        } else if (page && target === 'currentTab' && selectIsPageReplaceable(getState(), page)) {
            dispatch(loadUrlInPage(page.id, decision.url));
        } else {
            await dispatch(openUrlInNewTab(decision.url, selectCurrentScope(getState())));
        }
    };
}

export function searchWeb(query: string, target: OpenTarget): AppThunk<Promise<void>> {
    return (dispatch, getState) => {
        const { template } = selectTargetSearchEngine(getState(), target);
        return dispatch(openUrl(buildSearchUrl(template, query), target));
    };
}

/** Opens typed text as an address or a search. */
export function submitAddressInput(text: string, target: OpenTarget): AppThunk<Promise<void>> {
    return async dispatch => {
        const input = classifyAddressInput(text);
        if (input.kind !== 'search') {
            await dispatch(openUrl(input.url, target));
        } else if (input.query !== '') {
            await dispatch(searchWeb(input.query, target));
        }
    };
}
