import type { Page } from '../types/pages';

export const MAX_HIDDEN_LIVE_PAGE_COUNT = 6;
const MAX_LIVE_PAGE_COUNT = 12;

/** True if unloading `page` would end a capture, audio or the link to its pop-up. */
function isPageInUse(page: Page, allPages: readonly Page[]): boolean {
    return (
        page.captureKinds.length > 0 ||
        page.isPlayingAudio ||
        allPages.some(({ openerPageId }) => openerPageId === page.id)
    );
}

/** False under an error page, such as the one for a form that was not sent. */
export function showsEditedFields(page: Page): boolean {
    return page.hasEditedFields && page.failure === null;
}

/** True if unloading `page` would lose input, media or a pop-up. */
export function isPageBusy(page: Page, allPages: readonly Page[]): boolean {
    return page.hasEditedFields || isPageInUse(page, allPages);
}

/**
 * Returns the ids of the pages that keep a web view, most recently used first. The visible ones and those in use
 * always do. Within `MAX_LIVE_PAGE_COUNT`, so do the first `maxHiddenCount` hidden ones and those with edited fields.
 */
export function chooseLivePageIds(
    allPages: readonly Page[],
    livePageIds: readonly string[],
    visiblePageIds: readonly string[],
    maxHiddenCount: number,
): string[] {
    // An evicted pop-up has lost `window.opener`, so it no longer keeps its opener alive.
    const livePages = allPages.filter(({ id }) => livePageIds.includes(id));
    const usedPageIds = livePages.filter(page => isPageInUse(page, livePages)).map(({ id }) => id);
    const editedPageIds = livePages.filter(page => page.hasEditedFields).map(({ id }) => id);
    const hiddenPageIds = livePageIds.filter(pageId => !visiblePageIds.includes(pageId));

    const keptPageIds = new Set([...visiblePageIds, ...usedPageIds]);
    hiddenPageIds.forEach((pageId, index) => {
        if (keptPageIds.size < MAX_LIVE_PAGE_COUNT && (index < maxHiddenCount || editedPageIds.includes(pageId))) {
            keptPageIds.add(pageId);
        }
    });
    return [...visiblePageIds, ...hiddenPageIds.filter(pageId => keptPageIds.has(pageId))];
}
