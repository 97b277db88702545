import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_SELECTION } from '../../constants/settings';
import type { ChangeSet, PageTransfer } from '../../types/records';
import type { Selection } from '../../types/settings';
import { changesCommitted } from '../records/recordsReducer';

interface SpaceTab {
    spaceId: string;
    /** Null selects the new-tab page. */
    tabId: string | null;
}

function setSpaceTab(state: Selection, { spaceId, tabId }: SpaceTab): void {
    if (tabId === null) {
        delete state.tabIdBySpaceId[spaceId];
    } else {
        state.tabIdBySpaceId[spaceId] = tabId;
    }
}

function transferSelection(state: Selection, transfer: PageTransfer): void {
    if (state.tabIdBySpaceId[transfer.spaceId] === transfer.sourceTabId) {
        setSpaceTab(state, transfer);
    }
}

function removeDeletedSpaces(state: Selection, { spaces = [] }: ChangeSet): void {
    for (const space of spaces.filter(({ deleted }) => deleted)) {
        delete state.tabIdBySpaceId[space.id];
    }
}

const selectionSlice = createSlice({
    name: 'selection',
    initialState: EMPTY_SELECTION,
    reducers: {
        selectionLoaded: (_state, action: PayloadAction<Selection>) => action.payload,
        /** Shows a Space with the tab that it remembers, leaving Private Browsing. */
        spaceShown(state, action: PayloadAction<string>) {
            state.spaceId = action.payload;
        },
        /** Shows a tab and its Space in one step, so that the Space's previous tab does not load in between. */
        tabShown(state, action: PayloadAction<SpaceTab>) {
            state.spaceId = action.payload.spaceId;
            setSpaceTab(state, action.payload);
        },
        /** Changes the tab that a Space remembers, without changing the Space on screen. */
        spaceTabSelected: (state, action: PayloadAction<SpaceTab>) => setSpaceTab(state, action.payload),
        /** Gives a tab's live page and selection to another in one step, so that neither tab gets a new page. */
        pageTransferred: (state, action: PayloadAction<PageTransfer>) => transferSelection(state, action.payload),
    },
    extraReducers: builder =>
        builder.addCase(changesCommitted, (state, { payload: { changes } }) => {
            removeDeletedSpaces(state, changes);
            changes.pageTransfers?.forEach(transfer => transferSelection(state, transfer));
        }),
});

export const { selectionLoaded, spaceShown, tabShown, spaceTabSelected, pageTransferred } = selectionSlice.actions;
export const selectionReducer = selectionSlice.reducer;
