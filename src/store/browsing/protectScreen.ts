import type { EffectContext } from '../core/effectContext';
import { selectIsPrivateShown } from '../spaces/spaceSelectors';

/** Hides Private Browsing and the protected screens from the app switcher, and what is typed there from the keyboard. */
export function protectScreen({ onStateChange, services }: EffectContext): void {
    onStateChange(
        state => selectIsPrivateShown(state) || state.browser.protectedScreenCount > 0,
        isProtected => {
            services.screenPrivacy.setProtected(isProtected);
            services.screenPrivacy.setKeyboardPrivate(isProtected);
        },
    );
}
