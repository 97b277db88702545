import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Page } from '../../types/pages';
import { addCommitToChain, type RedirectChain } from '../../utils/url/redirectChain';
import type { EffectContext } from '../core/effectContext';
import type { RootState } from '../core/types';
import { pagesRemoved } from './pagesSlice';

const redirectChainsSlice = createSlice({
    name: 'redirectChains',
    initialState: {} as Record<string, RedirectChain | undefined>,
    reducers: {
        chainChanged(chainByPageId, { payload }: PayloadAction<{ pageId: string; chain: RedirectChain }>) {
            chainByPageId[payload.pageId] = payload.chain;
        },
    },
    extraReducers: builder =>
        builder.addCase(pagesRemoved, (chainByPageId, { payload: pageIds }) => {
            pageIds.forEach(pageId => delete chainByPageId[pageId]);
        }),
});

export const redirectChainsReducer = redirectChainsSlice.reducer;

/** The URL that the user asked `page` for, before any server or client redirect. */
export function selectRequestedUrl(state: RootState, page: Page): string {
    const chain = state.redirectChains[page.id];
    return chain ? (page.failure?.url ?? chain.requestedUrl) : page.url;
}

export function trackRedirectChains({ dispatch, getState, onPageEvent }: EffectContext): void {
    onPageEvent('navigationCommitted', (commit, { id: pageId }) => {
        const chain = addCommitToChain(getState().redirectChains[pageId], commit, Date.now());
        dispatch(redirectChainsSlice.actions.chainChanged({ pageId, chain }));
    });
}
