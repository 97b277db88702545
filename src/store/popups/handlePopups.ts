import type { EffectContext } from '../effectContext';
import { destroyPage } from '../pages/pageLifecycle';
import { acceptPopup, closePopup } from './popupThunks';

/** Opens and closes the windows that pages request. */
export function handlePopups({ dispatch, onPageEvent }: EffectContext): void {
    onPageEvent('popupRequested', ({ popupPageId, url, hasUserGesture }, opener) =>
        hasUserGesture ? dispatch(acceptPopup(opener, popupPageId, url)) : dispatch(destroyPage(popupPageId)),
    );
    onPageEvent('windowClosed', (_event, page) => page.openerPageId && dispatch(closePopup(page)));
}
