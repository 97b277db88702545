import type { PendingPopup } from '../../types/prompts';
import { createListSelector } from '../core/createListSelector';
import type { RootState } from '../core/types';
import { selectVisiblePageIds } from '../pages/pageSelectors';

export function selectPendingPopup(state: RootState, popupPageId: string): PendingPopup | undefined {
    return state.pendingPopups.find(popup => popup.popupPageId === popupPageId);
}

export function selectBlockedPopups(state: RootState, openerPageId: string): PendingPopup[] {
    return state.pendingPopups.filter(popup => popup.isBlocked && popup.openerPageId === openerPageId);
}

/** The pop-ups that the "Pop-up blocked" bar offers: those of one visible page, oldest first. */
export const selectVisibleBlockedPopups = createListSelector(
    [(state: RootState) => state.pendingPopups, selectVisiblePageIds],
    (popups, visiblePageIds): PendingPopup[] => {
        const visiblePopups = popups.filter(popup => popup.isBlocked && visiblePageIds.includes(popup.openerPageId));
        return visiblePopups.filter(popup => popup.openerPageId === visiblePopups[0].openerPageId);
    },
);
