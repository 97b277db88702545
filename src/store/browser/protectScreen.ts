import type { EffectContext } from '../effectContext';

/** Covers the app in the app switcher while it shows Private Browsing or a protected screen. */
export function protectScreen({ onStateChange, services }: EffectContext): void {
    onStateChange(
        state => state.privateTabs.isShown || state.browser.protectedScreenCount > 0,
        isProtected => services.screenPrivacy.setProtected(isProtected),
    );
}
