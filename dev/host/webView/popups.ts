import type { PageSession, WindowRequest } from './pageSession';

/** Passes each window that the page opens to the delegate, with the `window.open` call that DevTools reported for it. */
export function observePopups({ page, cdp, openPopup }: PageSession): void {
    let lastRequest: WindowRequest = { url: '', windowName: '', hasUserGesture: false };
    cdp.on('Page.windowOpen', ({ url, windowName, userGesture }) => {
        lastRequest = { url, windowName, hasUserGesture: userGesture };
    });
    page.on('popup', popupPage => openPopup(popupPage, lastRequest));
}
