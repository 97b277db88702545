import { v4 as createUuid } from 'uuid';
import { MAX_TITLE_LENGTH } from '../../constants/pageLimits';
import { EMPTY_TAB_FIELDS, UNSTAMPED_FIELDS } from '../../constants/records';
import type { BrowserTab, Page, PrivateTab } from '../../types/pages';
import type { Tab } from '../../types/records';
import { formatHost, isStorableUrl, parseUrl, stripCredentials } from '../url/url';

export function isPrivateTab(tab: BrowserTab): tab is PrivateTab {
    return 'isPrivate' in tab;
}

/** Returns the title for display, or the host where the page has none. */
export function formatPageTitle({ title, url }: { title: string; url: string }): string {
    return title || formatHost(url);
}

export function createTodayTab(spaceId: string, url: string, order: number, now: number): Tab {
    // In V8, a literal that starts with a spread and then adds fields allocates new hidden classes for every object.
    return {
        id: createUuid(),
        ...UNSTAMPED_FIELDS,
        ...EMPTY_TAB_FIELDS,
        spaceId,
        url: stripCredentials(url),
        order,
        lastVisitedAt: now,
    };
}

/** A saved page is archived under its `savedUrl`. */
export function toArchivedTab(tab: Tab, now: number): Tab {
    return {
        ...tab,
        state: 'archived',
        url: tab.savedUrl ?? tab.url,
        savedUrl: null,
        folderId: null,
        archivedAt: now,
    };
}

export function isSavedTab(tab: BrowserTab): tab is Tab & { state: 'pinned' } {
    return !isPrivateTab(tab) && tab.state === 'pinned';
}

/** True for a saved page that is in no folder. */
export function isPinnedTab(tab: BrowserTab): boolean {
    return isSavedTab(tab) && tab.folderId === null;
}

/** An imported `savedUrl` may not be in the normalized form that the engine commits. */
export function matchesSavedUrl(url: string, savedUrl: string): boolean {
    return url === savedUrl || url === parseUrl(savedUrl)?.href;
}

/** True if a saved page has navigated away. */
export function hasLeftSavedUrl(tab: BrowserTab): boolean {
    return isSavedTab(tab) && tab.savedUrl !== null && !matchesSavedUrl(tab.url, tab.savedUrl);
}

/** True if the page's own title must not replace the tab's: the user chose it, or saved the page under it. */
export function hasFixedTitle(tab: Tab): boolean {
    return tab.hasCustomTitle || (tab.state === 'pinned' && tab.title !== '');
}

/**
 * Returns `tab` with the URL that `page` shows, or failed to load, and with its title unless that is fixed. The target
 * of a redirect from `savedUrl` counts as `savedUrl`.
 */
export function applyPageToTab(tab: Tab, page: Page): Tab {
    const { failure, savedUrlTarget } = page;
    const pageUrl = failure?.url ?? page.url;
    if (!isStorableUrl(pageUrl)) {
        return tab;
    }
    const isAtTarget = savedUrlTarget?.url === pageUrl && savedUrlTarget.savedUrl === tab.savedUrl;
    const url = isAtTarget ? savedUrlTarget.savedUrl : stripCredentials(pageUrl);
    const pageTitle = failure ? '' : page.title;
    const keepsTitle = hasFixedTitle(tab) || hasLeftSavedUrl({ ...tab, url }) || (pageTitle === '' && url === tab.url);
    return { ...tab, url, title: keepsTitle ? tab.title : pageTitle };
}

/** An empty `title` clears `hasCustomTitle`, so that the page sets it again. */
export function toRenamedTab(tab: Tab, title: string): Tab {
    const trimmedTitle = title.trim().slice(0, MAX_TITLE_LENGTH);
    return { ...tab, title: trimmedTitle, hasCustomTitle: trimmedTitle !== '' };
}

export function toUngroupedTab(tab: Tab): Tab {
    return { ...tab, splitGroupId: null, splitIndex: null };
}
