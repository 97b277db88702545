import type { PendingPopup } from '../../types/prompts';
import type { RootState } from '../core/types';
import { selectIsPageVisible } from '../pages/pageSelectors';

export function selectPendingPopup(state: RootState, popupPageId: string): PendingPopup | undefined {
    return state.pendingPopups.find(popup => popup.popupPageId === popupPageId);
}

/** The pop-up that the "Pop-up blocked" bar offers. */
export function selectVisibleBlockedPopup(state: RootState): PendingPopup | undefined {
    return state.pendingPopups.find(popup => popup.isBlocked && selectIsPageVisible(state, popup.openerPageId));
}
