import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface FindResult {
    matchCount: number;
    /** Zero-based. */
    activeMatchIndex: number;
}

/** The find or zoom bar. At most one is open, for the page that owns the address bar. */
interface OpenToolPanel {
    kind: 'find' | 'zoom';
    pageId: string;
    query: string;
    findResult: FindResult | null;
}

const toolPanelSlice = createSlice({
    name: 'pageToolPanel',
    initialState: null as OpenToolPanel | null,
    reducers: {
        toolPanelOpened: (_state, action: PayloadAction<Pick<OpenToolPanel, 'kind' | 'pageId'>>) => ({
            ...action.payload,
            query: '',
            findResult: null,
        }),
        toolPanelClosed: () => null,
        findQueryChanged: (state, action: PayloadAction<string>) => state && { ...state, query: action.payload },
        findResultReceived(state, { payload: { pageId, ...result } }: PayloadAction<FindResult & { pageId: string }>) {
            if (state?.pageId === pageId) {
                state.findResult = result;
            }
        },
    },
});

export const { toolPanelOpened, toolPanelClosed, findQueryChanged, findResultReceived } = toolPanelSlice.actions;
export const toolPanelReducer = toolPanelSlice.reducer;
