import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { PrivateTab } from '../../types/pages';
import { spaceShown, tabShown } from './selectionSlice';

/** Nothing in this slice is ever written to storage. */
interface PrivateTabsState {
    isShown: boolean;
    /** Newest first. */
    tabs: PrivateTab[];
    selectedTabId: string | null;
    /** Null while there is no private tab. */
    dataStoreId: string | null;
}

const initialState: PrivateTabsState = { isShown: false, tabs: [], selectedTabId: null, dataStoreId: null };

const privateTabsSlice = createSlice({
    name: 'privateTabs',
    initialState,
    reducers: {
        privateBrowsingShown(state) {
            state.isShown = true;
        },
        privateTabShown(state, action: PayloadAction<string>) {
            state.isShown = true;
            state.selectedTabId = action.payload;
        },
        privateTabAdded(state, action: PayloadAction<{ tab: PrivateTab; dataStoreId: string }>) {
            state.tabs.unshift(action.payload.tab);
            state.dataStoreId = action.payload.dataStoreId;
        },
        privateTabUpdated(state, action: PayloadAction<Pick<PrivateTab, 'id'> & Partial<PrivateTab>>) {
            const tab = state.tabs.find(({ id }) => id === action.payload.id);
            if (tab) {
                Object.assign(tab, action.payload);
            }
        },
        privateTabsClosed(state, action: PayloadAction<string[]>) {
            state.tabs = state.tabs.filter(({ id }) => !action.payload.includes(id));
            if (!state.tabs.some(({ id }) => id === state.selectedTabId)) {
                state.selectedTabId = state.tabs[0]?.id ?? null;
            }
            if (state.tabs.length === 0) {
                state.dataStoreId = null;
            }
        },
    },
    extraReducers: builder =>
        builder.addMatcher(isAnyOf(spaceShown, tabShown), state => {
            state.isShown = false;
        }),
});

export const { privateBrowsingShown, privateTabShown, privateTabAdded, privateTabUpdated, privateTabsClosed } =
    privateTabsSlice.actions;
export const privateTabsReducer = privateTabsSlice.reducer;
