import type { EffectContext } from '../core/effectContext';
import { selectIsPrivateShown } from '../spaces/spaceSelectors';

/** Covers the app in the app switcher while it shows Private Browsing or a protected screen. */
export function protectScreen({ onStateChange, services }: EffectContext): void {
    onStateChange(
        state => selectIsPrivateShown(state) || state.browser.protectedScreenCount > 0,
        isProtected => services.screenPrivacy.setProtected(isProtected),
    );
}
