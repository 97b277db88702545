import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectVisibleFillRequest, selectVisibleSaveOffer } from '../../store/logins/loginSelectors';
import { FillBar } from './FillBar';
import { FillCodeBar } from './FillCodeBar';
import { SaveBar } from './SaveBar';

/** One bar above the address bar. Until the keyboard opens, saving comes first: a page can focus a field by itself. */
export function LoginBars(): ReactNode {
    const saveOffer = useAppSelector(selectVisibleSaveOffer);
    const fillRequest = useAppSelector(selectVisibleFillRequest);
    const isKeyboardVisible = useKeyboardState(state => state.isVisible);

    if (saveOffer && !isKeyboardVisible) {
        return <SaveBar offer={saveOffer} />;
    }
    if (!fillRequest) {
        return null;
    }
    const fillBar = fillRequest.role && (
        <FillBar key={`${fillRequest.pageId} ${fillRequest.origin}`} request={fillRequest} />
    );
    return fillRequest.acceptsCode ? <FillCodeBar request={fillRequest} fallback={fillBar} /> : fillBar;
}
