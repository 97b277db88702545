import { findIntentFallbackUrl } from '../../utils/url/navigationPolicy';
import { stripCredentials } from '../../utils/url/url';
import { openUrl } from '../browsing/openAddress';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { externalUrlAnswered } from '../ui/browserSlice';

const NO_APP_MESSAGE = 'No app on this device can open that link.';

/** Opens a new tab, so that a frame's link never replaces the page around it. */
export function openIntentFallback(fallbackUrl: string): AppThunk<Promise<void>> {
    return dispatch => {
        dispatch(externalUrlAnswered());
        return dispatch(openUrl(fallbackUrl, 'newTab'));
    };
}

/** Opens a non-http URL that the user has confirmed. Without an app for it, an `intent:` URL opens its web fallback. */
export function openInExternalApp(url: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        dispatch(externalUrlAnswered());
        try {
            await services.externalApps.openUrl(url);
        } catch {
            const fallbackUrl = findIntentFallbackUrl(url);
            if (fallbackUrl) {
                await dispatch(openIntentFallback(fallbackUrl));
            } else {
                dispatch(noticeShown({ message: NO_APP_MESSAGE }));
            }
        }
    };
}

/** Opens an http(s) URL in the app that claims it, which a tap on a link never does. */
export function openAppLink(url: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        const isOpened = await services.externalApps.openAppLink(stripCredentials(url)).catch(() => false);
        if (!isOpened) {
            dispatch(noticeShown({ message: NO_APP_MESSAGE }));
        }
    };
}
