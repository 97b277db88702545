import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface FindResult {
    matchCount: number;
    /** Zero-based. */
    activeMatchIndex: number;
}

/** The find or zoom bar. At most one is open, for the page that owns the address bar. */
interface OpenToolBar {
    kind: 'find' | 'zoom';
    pageId: string;
    query: string;
    findResult: FindResult | null;
}

const toolBarSlice = createSlice({
    name: 'pageToolBar',
    initialState: null as OpenToolBar | null,
    reducers: {
        toolBarOpened: (_state, action: PayloadAction<Pick<OpenToolBar, 'kind' | 'pageId'>>) => ({
            ...action.payload,
            query: '',
            findResult: null,
        }),
        toolBarClosed: () => null,
        findQueryChanged: (state, action: PayloadAction<string>) => state && { ...state, query: action.payload },
        findResultReceived(state, { payload: { pageId, ...result } }: PayloadAction<FindResult & { pageId: string }>) {
            if (state?.pageId === pageId) {
                state.findResult = result;
            }
        },
    },
});

export const { toolBarOpened, toolBarClosed, findQueryChanged, findResultReceived } = toolBarSlice.actions;
export const toolBarReducer = toolBarSlice.reducer;
