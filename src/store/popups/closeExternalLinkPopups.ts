import type { EffectContext } from '../core/effectContext';
import { closeBlankPopup } from './popupThunks';

/**
 * Closes a pop-up that was opened only for a link to another app. It must start after `handleExternalNavigations`,
 * which asks only on behalf of a visible page.
 */
export function closeExternalLinkPopups({ dispatch, onPageEvent }: EffectContext): void {
    onPageEvent('externalNavigation', ({ pageId }) => dispatch(closeBlankPopup(pageId)));
}
