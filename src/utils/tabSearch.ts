import type { BrowserTab } from '../types/pages';
import { isPrivateTab } from './records/tabs';
import { buildPageSearchText } from './textSearch';

export interface SearchableTab {
    tab: BrowserTab;
    searchText: string;
    lastVisitedAt: number;
}

/** Memoizes `toSearchableTab`. A changed tab is a new object, so after a commit only that tab is normalized again. */
const searchableTabByTab = new WeakMap<BrowserTab, SearchableTab>();

export function toSearchableTab(tab: BrowserTab): SearchableTab {
    let searchableTab = searchableTabByTab.get(tab);
    if (!searchableTab) {
        const lastVisitedAt = isPrivateTab(tab) ? 0 : tab.lastVisitedAt;
        searchableTab = { tab, searchText: buildPageSearchText(tab.title, tab.url), lastVisitedAt };
        searchableTabByTab.set(tab, searchableTab);
    }
    return searchableTab;
}

/** Returns the `limit` most recently visited tabs that contain each of `words`. Ties keep their order. */
export function findMatchingTabs(
    tabs: readonly SearchableTab[],
    words: readonly string[],
    limit: number,
): BrowserTab[] {
    const matches = words.reduce((rest, word) => rest.filter(({ searchText }) => searchText.includes(word)), tabs);
    // A short query matches thousands of tabs, so this keeps the best few instead of sorting them all.
    const bestMatches: SearchableTab[] = [];
    for (const match of matches) {
        let index = bestMatches.length;
        while (index > 0 && bestMatches[index - 1].lastVisitedAt < match.lastVisitedAt) {
            index -= 1;
        }
        if (index < limit) {
            bestMatches.splice(index, 0, match);
            bestMatches.splice(limit);
        }
    }
    return bestMatches.map(({ tab }) => tab);
}
