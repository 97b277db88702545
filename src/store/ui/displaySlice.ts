import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DisplayState {
    /** Such a window gets desktop sites, and keeps its bottom bar whole. */
    isTabletWindow: boolean;
    isBarCollapsed: boolean;
}

const initialState: DisplayState = { isTabletWindow: false, isBarCollapsed: false };

const displaySlice = createSlice({
    name: 'display',
    initialState,
    reducers: {
        tabletWindowChanged(state, action: PayloadAction<boolean>) {
            state.isTabletWindow = action.payload;
        },
        barCollapseChanged(state, action: PayloadAction<boolean>) {
            state.isBarCollapsed = action.payload;
        },
    },
});

export const { tabletWindowChanged, barCollapseChanged } = displaySlice.actions;
export const displayReducer = displaySlice.reducer;
