import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Download } from '../../types/prompts';

/** The accepted downloads that are running or wait for the save sheet, oldest first. Never stored. */
const downloadsSlice = createSlice({
    name: 'downloads',
    initialState: [] as Download[],
    reducers: {
        downloadStarted: (state, action: PayloadAction<Download>) => [...state, action.payload],
        downloadCompleted: (state, { payload }: PayloadAction<Pick<Download, 'requestId' | 'filePath'>>) =>
            state.map(download => (download.requestId === payload.requestId ? { ...download, ...payload } : download)),
        downloadRemoved: (state, action: PayloadAction<string>) =>
            state.filter(({ requestId }) => requestId !== action.payload),
    },
});

export const { downloadStarted, downloadCompleted, downloadRemoved } = downloadsSlice.actions;
export const downloadsReducer = downloadsSlice.reducer;
