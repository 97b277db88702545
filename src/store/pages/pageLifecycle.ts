import { v4 as createUuid } from 'uuid';
import type { Page } from '../../types/pages';
import { logError } from '../../utils/log';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk } from '../core/types';
import { selectDataStoreId, selectPage, selectStorePages } from './pageSelectors';
import { pageAdded, pageCreated, pagesRemoved, pageUpdated } from './pagesSlice';

type PageIdentity = Pick<Page, 'tabId' | 'spaceId' | 'isPrivate' | 'url'> & Partial<Pick<Page, 'isRestoring'>>;

export const INITIAL_PAGE_FIELDS = {
    openerPageId: null,
    isCreated: false,
    isRestoring: false,
    viewGeneration: 0,
    hasCommitted: false,
    isSuperseded: false,
    savedUrlTarget: null,
    title: '',
    canGoBack: false,
    canGoForward: false,
    isLoading: true,
    failure: null,
    captureKinds: [],
    isPlayingAudio: false,
    hasEditedFields: false,
} satisfies Partial<Page>;

const getPendingDestructions = definePerStoreValue(() => new Set<Promise<void>>());

/** Binds a page to its data store in the engine. If that fails, the page shows an error and gets no web view. */
export function createEnginePage({ id, dataStoreId }: Page, url: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        try {
            await services.webEngine.createPage(id, dataStoreId, url);
            dispatch(pageCreated(id));
        } catch {
            dispatch(pageUpdated({ id, isLoading: false, failure: { url, reason: 'storeUnavailable' } }));
        }
    };
}

/** Opens a page in the data store of its scope. Returns its id, or null if that scope has no store any more. */
export function openPage(identity: PageIdentity): AppThunk<string | null> {
    return (dispatch, getState) => {
        const dataStoreId = selectDataStoreId(getState(), identity);
        if (!dataStoreId) {
            return null;
        }
        const page: Page = { ...INITIAL_PAGE_FIELDS, ...identity, id: createUuid(), dataStoreId };
        dispatch(pageAdded(page));
        dispatch(createEnginePage(page, page.url));
        return page.id;
    };
}

/** Removes pages with their back/forward lists, or refuses pending pop-ups. Their tabs, if any, remain. */
export function destroyPages(pageIds: readonly string[]): AppThunk {
    return (dispatch, getState, { services }) => {
        if (pageIds.some(pageId => selectPage(getState(), pageId))) {
            dispatch(pagesRemoved(pageIds));
        }
        const pendingDestructions = dispatch(getPendingDestructions());
        for (const pageId of pageIds) {
            const destruction = services.webEngine
                .destroyPage(pageId)
                .catch(error => logError(`Failed to destroy pageId=${pageId}`, error))
                .finally(() => pendingDestructions.delete(destruction));
            pendingDestructions.add(destruction);
        }
    };
}

/** Erases a data store once its pages are gone. A store that the platform still holds is deleted at the next launch. */
export function wipeDataStore(dataStoreId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const pages = selectStorePages(getState(), dataStoreId);
        dispatch(destroyPages(pages.map(({ id }) => id)));
        await Promise.all(dispatch(getPendingDestructions()));
        await services.webEngine.clearStore(dataStoreId);
        await services.webEngine.deleteStore(dataStoreId);
    };
}
