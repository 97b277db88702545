import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PendingPopup } from '../../types/prompts';

function omitPopup(popups: PendingPopup[], popupPageId: string): PendingPopup[] {
    return popups.filter(popup => popup.popupPageId !== popupPageId);
}

const pendingPopupsSlice = createSlice({
    name: 'pendingPopups',
    initialState: [] as PendingPopup[],
    reducers: {
        pendingPopupSet: (state, { payload }: PayloadAction<PendingPopup>) => [
            ...omitPopup(state, payload.popupPageId),
            payload,
        ],
        pendingPopupRemoved: (state, action: PayloadAction<string>) => omitPopup(state, action.payload),
    },
});

export const { pendingPopupSet, pendingPopupRemoved } = pendingPopupsSlice.actions;
export const pendingPopupsReducer = pendingPopupsSlice.reducer;
