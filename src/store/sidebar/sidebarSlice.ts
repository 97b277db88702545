import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { privateBrowsingShown, privateTabShown } from '../selection/privateTabsSlice';
import { spaceShown, tabShown } from '../selection/selectionSlice';
import { sidebarClosed } from '../ui/browserSlice';

interface SidebarState {
    isMultiSelecting: boolean;
    /** The ids of the checked tabs and folders. The first tab of a Split View group stands for the group. */
    checkedIds: string[];
}

const initialState: SidebarState = { isMultiSelecting: false, checkedIds: [] };

const sidebarSlice = createSlice({
    name: 'sidebar',
    initialState,
    reducers: {
        /** Checks the given items, in addition to any that are checked already. */
        multiSelectStarted: (state, action: PayloadAction<string[]>) => ({
            isMultiSelecting: true,
            checkedIds: [...new Set([...state.checkedIds, ...action.payload])],
        }),
        multiSelectEnded: () => initialState,
        itemToggled(state, { payload: itemId }: PayloadAction<string>) {
            const otherIds = state.checkedIds.filter(id => id !== itemId);
            state.checkedIds = state.checkedIds.includes(itemId) ? otherIds : [...otherIds, itemId];
        },
    },
    extraReducers: builder =>
        builder.addMatcher(
            isAnyOf(sidebarClosed, spaceShown, tabShown, privateBrowsingShown, privateTabShown),
            () => initialState,
        ),
});

export const { multiSelectStarted, multiSelectEnded, itemToggled } = sidebarSlice.actions;
export const sidebarReducer = sidebarSlice.reducer;
