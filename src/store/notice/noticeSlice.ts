import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppRoute } from '../../types/routes';

/** A short message at the bottom of the screen. A new one replaces the current one. */
export interface Notice {
    message: string;
    /** Shows a spinner, and keeps the notice until the operation replaces it with its result. */
    isInProgress?: boolean;
    action?: { label: string; onPress: () => unknown };
    /** An action that opens a screen. A notice has either this or `action`. */
    link?: { label: string; route: AppRoute };
}

const noticeSlice = createSlice({
    name: 'notice',
    initialState: null as Notice | null,
    reducers: {
        noticeShown: (_state, action: PayloadAction<Notice>) => action.payload,
        noticeDismissed: () => null,
    },
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
export const noticeReducer = noticeSlice.reducer;
