import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Presents the Space chooser over whichever screen is open, for as long as a shared link is queued. */
export function SharedLinkPrompt(): ReactNode {
    const navigation = useAppNavigation();
    const hasQueuedLink = useAppSelector(state => state.sharedLinks.length > 0);
    const isHeld = useAppSelector(state => state.browser.isFilePickerOpen);
    const isPresented = useNavigationState(state => state.routes.some(route => route.name === 'ShareIn'));
    // The navigator's mount effect runs after this component's, and discards a navigation that was made before it.
    const [isNavigatorMounted, setIsNavigatorMounted] = useState(false);
    useEffect(() => setIsNavigatorMounted(true), []);

    useEffect(() => {
        if (isNavigatorMounted && hasQueuedLink && !isHeld && !isPresented) {
            Keyboard.dismiss();
            navigation.navigate('ShareIn');
        }
    }, [navigation, isNavigatorMounted, hasQueuedLink, isHeld, isPresented]);
    return null;
}
