import { v4 as createUuid } from 'uuid';
import { UNSTAMPED_FIELDS } from '../constants/records';
import type { BrowserTab, PrivateTab } from '../types/pages';
import type { Tab } from '../types/records';
import { formatHost, stripCredentials } from './url';

export function isPrivateTab(tab: BrowserTab): tab is PrivateTab {
    return 'isPrivate' in tab;
}

/** Returns the title for display, or the host where the page has none. */
export function formatPageTitle({ title, url }: { title: string; url: string }): string {
    return title || formatHost(url);
}

export function createTodayTab(spaceId: string, url: string, order: number, now: number): Tab {
    return {
        ...UNSTAMPED_FIELDS,
        id: createUuid(),
        spaceId,
        url: stripCredentials(url),
        title: '',
        hasCustomTitle: false,
        savedUrl: null,
        state: 'today',
        folderId: null,
        splitGroupId: null,
        splitIndex: null,
        order,
        zoom: null,
        lastVisitedAt: now,
        archivedAt: null,
        isAutoArchived: false,
    };
}

/** A saved page is archived under its `savedUrl`. */
export function toArchivedTab(tab: Tab, now: number): Tab {
    return { ...tab, state: 'archived', url: tab.savedUrl ?? tab.url, savedUrl: null, folderId: null, archivedAt: now };
}
