import { useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { leavePeek } from '../../store/browsing/peekThunks';
import { browserRevealed } from '../../store/ui/browserRevealSlice';
import { sidebarClosed } from '../../store/ui/browserSlice';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useAppNavigation } from '../useAppNavigation';

/** Closes whatever covers the page after a link from another app or a shortcut has opened. */
export function useBrowserReveal(stopEditing: () => void): void {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const isPending = useAppSelector(
        state => state.isBrowserRevealPending && state.sharedLinks.length === 0 && !state.browser.isFilePickerOpen,
    );
    // The chooser closes first, because a form beneath it may ask before it closes.
    const isChooserOpen = useNavigationState(state => state.routes.some(route => route.name === 'ShareIn'));
    const isCovered = useNavigationState(state => state.index > 0);

    const revealBrowser = useEffectEvent(() => {
        dispatch(browserRevealed());
        dispatch(sidebarClosed());
        dispatch(leavePeek());
        stopEditing();
        if (isCovered) {
            navigation.popToTop();
        }
    });
    useEffect(() => {
        if (isPending && !isChooserOpen) {
            revealBrowser();
        }
    }, [isPending, isChooserOpen]);
}
