import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface BrowserState {
    /** The sliding sidebar of a narrow window. A docked one follows `settings.isSidebarCollapsed`. */
    isSidebarOpen: boolean;
    /** A non-http URL that waits for the user's consent to open in another app. */
    pendingExternalUrl: string | null;
    /** The number of mounted screens that must not appear in the app switcher. */
    protectedScreenCount: number;
    /** While true, no sheet may open by itself. */
    isFilePickerOpen: boolean;
}

const initialState: BrowserState = {
    isSidebarOpen: false,
    pendingExternalUrl: null,
    protectedScreenCount: 0,
    isFilePickerOpen: false,
};

const browserSlice = createSlice({
    name: 'browser',
    initialState,
    reducers: {
        sidebarOpened(state) {
            state.isSidebarOpen = true;
        },
        sidebarClosed(state) {
            state.isSidebarOpen = false;
        },
        externalUrlRequested(state, action: PayloadAction<string>) {
            // A page must not replace the URL while the user is reading the question.
            state.pendingExternalUrl ??= action.payload;
        },
        externalUrlAnswered(state) {
            state.pendingExternalUrl = null;
        },
        protectedScreenMounted(state) {
            state.protectedScreenCount += 1;
        },
        protectedScreenUnmounted(state) {
            state.protectedScreenCount -= 1;
        },
        filePickerToggled(state, action: PayloadAction<boolean>) {
            state.isFilePickerOpen = action.payload;
        },
    },
});

export const {
    sidebarOpened,
    sidebarClosed,
    externalUrlRequested,
    externalUrlAnswered,
    protectedScreenMounted,
    protectedScreenUnmounted,
    filePickerToggled,
} = browserSlice.actions;
export const browserReducer = browserSlice.reducer;
