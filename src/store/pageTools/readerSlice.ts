import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { pagesRemoved } from '../pages/pagesSlice';

function removePageId(pageIds: string[], action: PayloadAction<string>): string[] {
    return pageIds.filter(pageId => pageId !== action.payload);
}

/** The ids of the pages that show Reader. */
const readerSlice = createSlice({
    name: 'readerPageIds',
    initialState: [] as string[],
    reducers: {
        readerOpened: (pageIds, action: PayloadAction<string>) => [...removePageId(pageIds, action), action.payload],
        readerClosed: removePageId,
    },
    extraReducers: builder =>
        builder.addCase(pagesRemoved, (pageIds, { payload: removedIds }) =>
            pageIds.filter(id => !removedIds.includes(id)),
        ),
});

export const { readerOpened, readerClosed } = readerSlice.actions;
export const readerReducer = readerSlice.reducer;
