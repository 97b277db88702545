import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../constants/settings';
import type { Settings } from '../../types/settings';

const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({ ...state, ...action.payload }),
        /** Keeps the two values that the app needs even on a full disk. */
        settingsReverted: ({ isSidebarCollapsed, serverClockOffsetMs }, action: PayloadAction<Settings>) => ({
            ...action.payload,
            isSidebarCollapsed,
            serverClockOffsetMs,
        }),
    },
});

export const { settingsChanged, settingsReverted } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
