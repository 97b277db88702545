import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LaunchFailure = 'unreadableData' | 'newerData' | 'unsupportedEngine';

interface LaunchState {
    status: 'loading' | 'ready' | LaunchFailure;
    hasSystemFindBar: boolean;
}

const initialState: LaunchState = { status: 'loading', hasSystemFindBar: false };

const launchSlice = createSlice({
    name: 'launch',
    initialState,
    reducers: {
        launchStatusChanged(state, action: PayloadAction<LaunchState['status']>) {
            state.status = action.payload;
        },
        engineInitialized(state, action: PayloadAction<{ hasSystemFindBar: boolean }>) {
            state.hasSystemFindBar = action.payload.hasSystemFindBar;
        },
    },
});

export const { launchStatusChanged, engineInitialized } = launchSlice.actions;
export const launchReducer = launchSlice.reducer;
