import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Page } from '../../types/pages';
import type { PageTransfer } from '../../types/records';
import { changesCommitted } from '../records/recordsReducer';
import { pageTransferred } from '../selection/selectionSlice';

interface PagesState {
    pagesById: Record<string, Page | undefined>;
    /** The pages that have a web view, most recently used first. */
    livePageIds: string[];
    /** Separate from `pagesById`, so that load progress invalidates no other selector. */
    progressByPageId: Record<string, number | undefined>;
}

type PageUpdate = Pick<Page, 'id'> & Partial<Omit<Page, 'spaceId' | 'isPrivate' | 'dataStoreId'>>;

const initialState: PagesState = { pagesById: {}, livePageIds: [], progressByPageId: {} };

/** The user asked for the reload, as opposed to the page's own script. The payload is the `pageId`. */
export const reloadRequested = createAction<string>('pages/reloadRequested');

function updatePage(state: PagesState, update: PageUpdate): void {
    const page = state.pagesById[update.id];
    if (page) {
        Object.assign(page, update);
    }
}

function transferPage(state: PagesState, { sourceTabId, tabId }: PageTransfer): void {
    const page = Object.values(state.pagesById).find(candidate => candidate?.tabId === sourceTabId);
    if (page) {
        page.tabId = tabId;
    }
}

const pagesSlice = createSlice({
    name: 'pages',
    initialState,
    reducers: {
        pageAdded(state, { payload: page }: PayloadAction<Page>) {
            state.pagesById[page.id] = page;
            state.livePageIds.unshift(page.id);
        },
        /** The engine knows the page and its view has not mounted yet: the moment to send it per-page settings. */
        pageCreated: (state, { payload: id }: PayloadAction<string>) => updatePage(state, { id, isCreated: true }),
        pageUpdated: (state, action: PayloadAction<PageUpdate>) => updatePage(state, action.payload),
        pagesRemoved(state, { payload: pageIds }: PayloadAction<readonly string[]>) {
            for (const pageId of pageIds) {
                delete state.pagesById[pageId];
                delete state.progressByPageId[pageId];
            }
            state.livePageIds = state.livePageIds.filter(id => id in state.pagesById);
        },
        loadProgressed(state, { payload }: PayloadAction<{ pageId: string; progress: number }>) {
            state.progressByPageId[payload.pageId] = payload.progress;
        },
        /** The system ended the renderer of a page that was not on screen. Its next mount loads it again. */
        pageReclaimed(state, { payload: id }: PayloadAction<string>) {
            const viewGeneration = (state.pagesById[id]?.viewGeneration ?? 0) + 1;
            updatePage(state, { id, viewGeneration, isRestoring: true });
            state.livePageIds = state.livePageIds.filter(pageId => pageId !== id);
        },
        livePagesChanged(state, action: PayloadAction<string[]>) {
            state.livePageIds = action.payload;
        },
    },
    extraReducers: builder =>
        builder
            .addCase(pageTransferred, (state, action) => transferPage(state, action.payload))
            .addCase(changesCommitted, (state, { payload: { changes } }) =>
                changes.pageTransfers?.forEach(transfer => transferPage(state, transfer)),
            ),
});

export const { pageAdded, pageCreated, pageUpdated, pagesRemoved, pageReclaimed, loadProgressed, livePagesChanged } =
    pagesSlice.actions;
export const pagesReducer = pagesSlice.reducer;
