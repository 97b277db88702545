import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The URLs from other apps that wait for a Space, oldest first and without duplicates. */
const sharedLinksSlice = createSlice({
    name: 'sharedLinks',
    initialState: [] as string[],
    reducers: {
        sharedLinkQueued: (urls, { payload: url }: PayloadAction<string>) =>
            urls.includes(url) ? urls : [...urls, url],
        sharedLinkRemoved: (urls, action: PayloadAction<string>) => urls.filter(url => url !== action.payload),
    },
});

export const { sharedLinkQueued, sharedLinkRemoved } = sharedLinksSlice.actions;
export const sharedLinksReducer = sharedLinksSlice.reducer;
