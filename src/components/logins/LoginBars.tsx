import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectVisibleFillRequest, selectVisibleSaveOffer } from '../../store/logins/loginSelectors';
import { FillBar } from './FillBar';
import { FillCodeBar } from './FillCodeBar';
import { SaveBar } from './SaveBar';

/** One bar above the address bar. The offer to save waits while there is something to fill or the keyboard is open. */
export function LoginBars(): ReactNode {
    const saveOffer = useAppSelector(selectVisibleSaveOffer);
    const fillRequest = useAppSelector(selectVisibleFillRequest);
    const isKeyboardVisible = useKeyboardState(state => state.isVisible);
    const saveBar = saveOffer && !isKeyboardVisible && <SaveBar offer={saveOffer} />;

    if (!fillRequest) {
        return saveBar;
    }
    const fillBar = fillRequest.role && (
        <FillBar key={`${fillRequest.pageId} ${fillRequest.origin}`} request={fillRequest} />
    );
    return fillRequest.acceptsCode ? <FillCodeBar request={fillRequest} fallback={saveBar || fillBar} /> : fillBar;
}
