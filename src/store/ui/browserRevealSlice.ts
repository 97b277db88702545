import { createSlice } from '@reduxjs/toolkit';

/** True from when a link or a shortcut changes what the browser shows until whatever covers it is told to close. */
const browserRevealSlice = createSlice({
    name: 'isBrowserRevealPending',
    initialState: false,
    reducers: {
        browserRevealRequested: () => true,
        browserRevealed: () => false,
    },
});

export const { browserRevealRequested, browserRevealed } = browserRevealSlice.actions;
export const browserRevealReducer = browserRevealSlice.reducer;
