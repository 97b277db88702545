import { buildSearchUrl } from '../../utils/searchEngines';
import type { EffectContext } from '../core/effectContext';
import { selectSearchEngine } from '../searchEngines/searchEngineSelectors';
import { openUrlInNewTab } from './tabThunks';

/** A longer selection is truncated, so that the encoded query stays within `MAX_URL_LENGTH`. */
const MAX_QUERY_LENGTH = 1000;

/** Searches for a page's selected text in a new tab of that page's Space, with that Space's search engine. */
export function handleWebSearches({ dispatch, getState, onPageEvent }: EffectContext): void {
    onPageEvent('webSearchRequested', async ({ text }, page) => {
        const query = text.trim().slice(0, MAX_QUERY_LENGTH).replace(/\s+/g, ' ');
        if (query !== '') {
            const { template } = selectSearchEngine(getState(), page);
            await dispatch(openUrlInNewTab(buildSearchUrl(template, query), page));
        }
    });
}
