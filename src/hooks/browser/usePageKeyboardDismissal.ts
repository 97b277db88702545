import { useEffect } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useServices } from '../../context/ServicesContext';
import { selectVisiblePageIds } from '../../store/pages/pageSelectors';
import { useAppStore } from '../storeHooks';

const BLUR_SCRIPT = 'document.activeElement?.blur(); ""';

/**
 * Closes the keyboard of a page's field when `isPageCovered` becomes true. `Keyboard.dismiss` reaches only a
 * `TextInput`, and so does `KeyboardController.dismiss` on Android.
 */
export function usePageKeyboardDismissal(isPageCovered: boolean): void {
    const store = useAppStore();
    const { webEngine } = useServices();

    useEffect(() => {
        if (isPageCovered && KeyboardController.isVisible()) {
            for (const pageId of selectVisiblePageIds(store.getState())) {
                // The script fails in a page that has no document, and therefore no focused field.
                webEngine.runContentScript(pageId, BLUR_SCRIPT).catch(() => null);
            }
        }
    }, [store, webEngine, isPageCovered]);
}
