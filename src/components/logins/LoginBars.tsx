import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectVisibleFillRequest, selectVisibleSaveOffer } from '../../store/logins/loginSelectors';
import { FillBar } from './FillBar';
import { SaveBar } from './SaveBar';

/** The offers to save and to fill a login, above the address bar. The offer to save waits for the keyboard to close. */
export function LoginBars(): ReactNode {
    const saveOffer = useAppSelector(selectVisibleSaveOffer);
    const fillRequest = useAppSelector(selectVisibleFillRequest);
    const isKeyboardVisible = useKeyboardState(state => state.isVisible);
    return (
        <>
            {saveOffer && !isKeyboardVisible && <SaveBar offer={saveOffer} />}
            {fillRequest && <FillBar key={`${fillRequest.pageId} ${fillRequest.origin}`} request={fillRequest} />}
        </>
    );
}
