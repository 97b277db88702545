import { createSelector } from '@reduxjs/toolkit';
import { KEYSTROKE_SCAN_ROW_COUNT } from '../../constants/history';
import { readFrequentHistory } from '../../storage/historyQueries';
import type { HistoryEntry } from '../../types/history';
import type { BrowserTab, BrowsingScope } from '../../types/pages';
import { logError } from '../../utils/log';
import { findMatchingTabs, toSearchableTab, type SearchableTab } from '../../utils/tabSearch';
import { splitSearchWords } from '../../utils/textSearch';
import type { AppThunk } from '../core/types';
import { selectTabIdsWithPage } from '../pages/pageSelectors';
import { selectSpaceTabs } from '../tabs/tabSelectors';

/** With an empty query, the one section holds this many rows. */
const MAX_ROW_COUNT = 8;

// With a query, these caps keep the three sections short enough to read at a glance.
const MAX_TAB_ROW_COUNT = 3;
const MAX_HISTORY_ROW_COUNT = 4;

export interface Suggestions {
    openTabs: BrowserTab[];
    historyEntries: HistoryEntry[];
    savedPages: BrowserTab[];
    /** `partial` means that a `full` search may find more entries. */
    historyStatus: 'complete' | 'partial' | 'failed';
}

/** A `keystroke` search has a bounded cost, because it reads only the highest ranked entries. */
export type SearchDepth = 'keystroke' | 'full';

/** A saved page counts as an open tab while it has a page. */
const selectSearchableTabs = createSelector([selectSpaceTabs, selectTabIdsWithPage], (tabs, tabIdsWithPage) => {
    const loadedTabIds = new Set(tabIdsWithPage);
    const openTabs: SearchableTab[] = [];
    const savedPages: SearchableTab[] = [];
    for (const tab of tabs) {
        (tab.state === 'today' || loadedTabIds.has(tab.id) ? openTabs : savedPages).push(toSearchableTab(tab));
    }
    return { openTabs, savedPages };
});

function findPrivateSuggestions(words: string[]): AppThunk<Suggestions> {
    return (_dispatch, getState) => {
        const openTabs = findMatchingTabs(getState().privateTabs.tabs.map(toSearchableTab), words, MAX_ROW_COUNT);
        return { openTabs, historyEntries: [], savedPages: [], historyStatus: 'complete' };
    };
}

function findHistorySuggestions(
    spaceId: string,
    words: string[],
    depth: SearchDepth,
): AppThunk<Promise<Pick<Suggestions, 'historyEntries' | 'historyStatus'>>> {
    return async (_dispatch, _getState, { database }) => {
        const scanRowCount = depth === 'keystroke' && words.length > 0 ? KEYSTROKE_SCAN_ROW_COUNT : undefined;
        try {
            const entries = await readFrequentHistory(database, spaceId, { words, limit: MAX_ROW_COUNT, scanRowCount });
            const isPartial = scanRowCount !== undefined && entries.length < MAX_ROW_COUNT;
            return { historyEntries: entries, historyStatus: isPartial ? 'partial' : 'complete' };
        } catch (error) {
            logError(`Failed to search the history of spaceId=${spaceId}`, error);
            return { historyEntries: [], historyStatus: 'failed' };
        }
    };
}

/** Finds what matches `query` in `scope` and nowhere else. An empty query finds a Space's most used pages. */
export function findSuggestions(
    { spaceId, isPrivate }: BrowsingScope,
    query: string,
    depth: SearchDepth,
): AppThunk<Promise<Suggestions>> {
    return async (dispatch, getState) => {
        const words = splitSearchWords(query);
        if (isPrivate) {
            return dispatch(findPrivateSuggestions(words));
        }
        const history = await dispatch(findHistorySuggestions(spaceId, words, depth));
        if (words.length === 0) {
            return { ...history, openTabs: [], savedPages: [] };
        }
        const searchableTabs = selectSearchableTabs(getState(), spaceId);
        const openTabs = findMatchingTabs(searchableTabs.openTabs, words, MAX_TAB_ROW_COUNT);
        const savedPages = findMatchingTabs(searchableTabs.savedPages, words, MAX_TAB_ROW_COUNT);
        const tabUrls = [...openTabs, ...savedPages].map(({ url }) => url);
        const otherEntries = history.historyEntries.filter(({ url }) => !tabUrls.includes(url));
        return { ...history, openTabs, savedPages, historyEntries: otherEntries.slice(0, MAX_HISTORY_ROW_COUNT) };
    };
}
