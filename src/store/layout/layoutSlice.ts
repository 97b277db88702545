import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fold } from '../../types/device';
import type { BrowsingScope } from '../../types/pages';

/** A link that the user long-pressed, and the scope of its page. */
export interface PressedLink extends BrowsingScope {
    url: string;
    text: string;
}

interface LayoutState {
    fold: Fold | null;
    /** False until the Browser screen finds room for columns, so that a phone loads one page of a group at launch. */
    showsColumns: boolean;
    /** The link whose menu is open. */
    pressedLink: PressedLink | null;
}

const initialState: LayoutState = { fold: null, showsColumns: false, pressedLink: null };

const layoutSlice = createSlice({
    name: 'layout',
    initialState,
    reducers: {
        foldChanged(state, action: PayloadAction<Fold | null>) {
            state.fold = action.payload;
        },
        columnVisibilityChanged(state, action: PayloadAction<boolean>) {
            state.showsColumns = action.payload;
        },
        linkMenuOpened(state, action: PayloadAction<PressedLink>) {
            // A page must not replace the link while the user is reading the menu.
            state.pressedLink ??= action.payload;
        },
        linkMenuClosed(state) {
            state.pressedLink = null;
        },
    },
});

export const { foldChanged, columnVisibilityChanged, linkMenuOpened, linkMenuClosed } = layoutSlice.actions;
export const layoutReducer = layoutSlice.reducer;
