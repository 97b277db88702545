import { useLayoutEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { navigateBack, selectCanGoBack } from '../../store/popups/pageHistory';
import { useAppStore } from '../storeHooks';
import { useAppNavigation } from '../useAppNavigation';

/** Makes Android's Back go back in the page. It registers once, before any overlay, so every overlay comes first. */
export function usePageBackHandler(): void {
    const store = useAppStore();
    const navigation = useAppNavigation();
    useLayoutEffect(() => {
        const handleBack = (): boolean => {
            const canGoBack = navigation.isFocused() && selectCanGoBack(store.getState());
            if (canGoBack) {
                store.dispatch(navigateBack());
            }
            return canGoBack;
        };
        if (Platform.OS === 'android') {
            return BackHandler.addEventListener('hardwareBackPress', handleBack).remove;
        }
    }, [store, navigation]);
}
