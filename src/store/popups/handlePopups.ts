import {
    AUTOMATIC_POPUP_WINDOW_MS,
    MAX_AUTOMATIC_POPUP_COUNT,
    MAX_BLOCKED_POPUP_COUNT,
    MAX_TOTAL_BLOCKED_POPUP_COUNT,
} from '../../constants/permissions';
import type { PermissionValue } from '../../types/permissions';
import type { PendingPopup } from '../../types/prompts';
import { getDocumentOrigin } from '../../utils/permissions';
import { createRateLimiter } from '../../utils/rateLimiter';
import type { EffectContext } from '../core/effectContext';
import type { RootState } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { selectPageDecision } from '../permissions/permissionSelectors';
import { pendingPopupSet } from './pendingPopupsSlice';
import { selectBlockedPopups, selectPendingPopup } from './popupSelectors';
import { acceptPopup, closePopup, refusePopup } from './popupThunks';

function selectPopupDecision(state: RootState, popup: PendingPopup, hasUserGesture: boolean): PermissionValue {
    const origin = popup.openerOrigin;
    return selectPageDecision(state, popup.openerPageId, {
        kinds: ['popups'],
        origin,
        topOrigin: origin,
        hasUserGesture,
    });
}

/** The first blocked pop-up that is over the total limit, or whose opener has lost its web view or its permission. */
function selectExpiredPopupId(state: RootState): string | undefined {
    const isExpired = (popup: PendingPopup): boolean =>
        !state.pages.livePageIds.includes(popup.openerPageId) || selectPopupDecision(state, popup, false) === 'deny';
    const blockedPopups = state.pendingPopups.filter(popup => popup.isBlocked);
    const isOverLimit = blockedPopups.length > MAX_TOTAL_BLOCKED_POPUP_COUNT;
    return (isOverLimit ? blockedPopups[0] : blockedPopups.find(isExpired))?.popupPageId;
}

/**
 * Opens, blocks and closes the windows that pages request. A blocked window stays pending in the engine, so that it
 * keeps `window.opener` if the user allows it.
 */
export function handlePopups(context: EffectContext): void {
    const { dispatch, getState, services, addCleanup, onDocumentEnded, onPageEvent, onStateChange } = context;
    const acquirePermit = createRateLimiter(MAX_AUTOMATIC_POPUP_COUNT, AUTOMATIC_POPUP_WINDOW_MS);

    function refuseBlockedPopups(openerPageId: string): void {
        selectBlockedPopups(getState(), openerPageId).forEach(({ popupPageId }) => dispatch(refusePopup(popupPageId)));
    }

    onPageEvent('popupRequested', async ({ popupPageId, url, hasUserGesture }, opener) => {
        if (hasUserGesture) {
            // Android has already discarded the window that it held for this opener.
            refuseBlockedPopups(opener.id);
        }
        const openerOrigin = getDocumentOrigin(opener.url);
        const popup = { popupPageId, openerPageId: opener.id, openerOrigin, url, isBlocked: true };
        const decision = selectPopupDecision(getState(), popup, hasUserGesture);
        const rateLimitKey = `${opener.dataStoreId} ${openerOrigin}`;
        if (decision === 'deny') {
            dispatch(refusePopup(popupPageId));
            if (hasUserGesture) {
                dispatch(
                    noticeShown({ message: 'Pop-ups are denied for this site. You can change that in Site Settings.' }),
                );
            }
            return;
        }
        dispatch(pendingPopupSet(popup));
        if (decision === 'allow' && (hasUserGesture || acquirePermit(rateLimitKey, Date.now()))) {
            await dispatch(acceptPopup(popupPageId));
        } else if (selectBlockedPopups(getState(), opener.id).length > MAX_BLOCKED_POPUP_COUNT) {
            dispatch(refusePopup(popupPageId));
        }
    });
    onDocumentEnded(refuseBlockedPopups);
    onPageEvent('windowClosed', (_event, page) => page.openerPageId && dispatch(closePopup(page)));
    onStateChange(selectExpiredPopupId, popupPageId => popupPageId && dispatch(refusePopup(popupPageId)));

    // A pending pop-up has no page yet, so `onPageEvent` drops its events.
    addCleanup(
        services.webEngine.subscribe(({ type, pageId }) => {
            if ((type === 'windowClosed' || type === 'rendererCrashed') && selectPendingPopup(getState(), pageId)) {
                dispatch(refusePopup(pageId));
            }
        }),
    );
}
