import type { Page } from '../types/pages';

export const MAX_HIDDEN_LIVE_PAGE_COUNT = 6;

/** True if unloading `page` would lose input, media or a pop-up. It is exempt from eviction and auto-archive. */
export function isPageBusy(page: Page, allPages: readonly Page[]): boolean {
    const isOpener = allPages.some(({ openerPageId }) => openerPageId === page.id);
    return isOpener || page.isCapturing || page.isPlayingAudio || page.hasEditedFields;
}

/**
 * Returns the ids of the pages that keep a web view, most recently used first: the visible ones, the first
 * `maxHiddenCount` hidden ones of `livePageIds`, and every busy one.
 */
export function chooseLivePageIds(
    allPages: readonly Page[],
    livePageIds: readonly string[],
    visiblePageIds: readonly string[],
    maxHiddenCount: number,
): string[] {
    // An evicted pop-up has lost `window.opener`, so it no longer keeps its opener alive.
    const livePages = allPages.filter(({ id }) => livePageIds.includes(id));
    const busyPageIds = livePages.filter(page => isPageBusy(page, livePages)).map(({ id }) => id);
    const hiddenPageIds = livePageIds
        .filter(pageId => !visiblePageIds.includes(pageId))
        .filter((pageId, index) => index < maxHiddenCount || busyPageIds.includes(pageId));
    return [...visiblePageIds, ...hiddenPageIds];
}
