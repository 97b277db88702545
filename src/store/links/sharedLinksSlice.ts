import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { WaitingLink } from '../../types/links';

/** The links from other apps that wait for a Space, oldest first and without duplicates. */
const sharedLinksSlice = createSlice({
    name: 'sharedLinks',
    initialState: [] as WaitingLink[],
    reducers: {
        sharedLinkQueued: (links, { payload: link }: PayloadAction<WaitingLink>) =>
            links.some(({ url }) => url === link.url) ? links : [...links, link],
        sharedLinkRemoved: (links, action: PayloadAction<string>) => links.filter(({ url }) => url !== action.payload),
    },
});

export const { sharedLinkQueued, sharedLinkRemoved } = sharedLinksSlice.actions;
export const sharedLinksReducer = sharedLinksSlice.reducer;
