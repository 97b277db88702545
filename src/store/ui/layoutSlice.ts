import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fold } from '../../types/device';
import type { BrowsingScope } from '../../types/pages';

/** A link that the user long-pressed, and the scope of its page. */
export interface PressedLink extends BrowsingScope {
    pageId: string;
    url: string;
    text: string;
    /** The image inside the link, if there is one. */
    imageUrl: string | null;
}

/** An image outside any link that the user long-pressed. */
export interface PressedImage {
    pageId: string;
    url: string;
}

type LinkMenuState = { step: 'actions' | 'spaces'; link: PressedLink } | { step: 'image'; image: PressedImage };

interface LayoutState {
    fold: Fold | null;
    /** False until the Browser screen finds room for columns, so that a phone loads one page of a group at launch. */
    showsColumns: boolean;
    linkMenu: LinkMenuState | null;
}

const initialState: LayoutState = { fold: null, showsColumns: false, linkMenu: null };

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
        linkMenuOpened(state, action: PayloadAction<LinkMenuState>) {
            // A page must not replace the link while the user is reading the menu.
            state.linkMenu ??= action.payload;
        },
        linkMenuClosed(state) {
            state.linkMenu = null;
        },
    },
});

export const { foldChanged, columnVisibilityChanged, linkMenuOpened, linkMenuClosed } = layoutSlice.actions;
export const layoutReducer = layoutSlice.reducer;
