import { useEffect, useState } from 'react';
import { findSuggestions, type SearchDepth, type Suggestions } from '../store/history/suggestions';
import type { BrowsingScope } from '../types/pages';
import { useAppDispatch, useAppSelector } from './storeHooks';

/** A keystroke searches only the highest ranked history. A partial result starts a full search after this delay. */
const FULL_SEARCH_DEBOUNCE_MS = 250;

/**
 * Returns the suggestions for `query`, or undefined until `scope` has its first. While a query runs, the results of
 * the previous one stay. A query that has been replaced never delivers its results.
 */
export function useSuggestions({ spaceId, isPrivate }: BrowsingScope, query: string): Suggestions | undefined {
    const dispatch = useAppDispatch();
    const deletionCount = useAppSelector(state => state.history.deletionCount);
    const [result, setResult] = useState<BrowsingScope & { suggestions: Suggestions }>();

    useEffect(() => {
        let isReplaced = false;
        let debounceTimer: ReturnType<typeof setTimeout> | undefined;
        const runSearch = async (depth: SearchDepth): Promise<void> => {
            const suggestions = await dispatch(findSuggestions({ spaceId, isPrivate }, query, depth));
            if (isReplaced) {
                return;
            }
            setResult({ spaceId, isPrivate, suggestions });
            if (suggestions.historyStatus === 'partial') {
                debounceTimer = setTimeout(() => runSearch('full'), FULL_SEARCH_DEBOUNCE_MS);
            }
        };
        runSearch('keystroke');
        return () => {
            isReplaced = true;
            clearTimeout(debounceTimer);
        };
    }, [dispatch, spaceId, isPrivate, query, deletionCount]);

    return result?.spaceId === spaceId && result.isPrivate === isPrivate ? result.suggestions : undefined;
}
