import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TranslationRun } from '../../types/pageTools';
import { pagesRemoved } from '../pages/pagesSlice';

/** The latest run of each page, by `pageId`. */
type TranslationsState = Record<string, TranslationRun | undefined>;

type RunUpdate = Pick<TranslationRun, 'id' | 'pageId'> & Partial<Pick<TranslationRun, 'status' | 'progress'>>;

const translationsSlice = createSlice({
    name: 'translations',
    initialState: {} as TranslationsState,
    reducers: {
        translationStarted(state, { payload: run }: PayloadAction<TranslationRun>) {
            state[run.pageId] = run;
        },
        /** Ignored for a run that was cancelled or replaced. */
        translationUpdated(state, { payload: update }: PayloadAction<RunUpdate>) {
            const run = state[update.pageId];
            if (run?.id === update.id) {
                Object.assign(run, update);
            }
        },
        translationRemoved(state, { payload: pageId }: PayloadAction<string>) {
            delete state[pageId];
        },
    },
    extraReducers: builder =>
        builder.addCase(pagesRemoved, (state, { payload: pageIds }) => {
            pageIds.forEach(pageId => delete state[pageId]);
        }),
});

export const { translationStarted, translationUpdated, translationRemoved } = translationsSlice.actions;
export const translationsReducer = translationsSlice.reducer;
