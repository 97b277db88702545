import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's Back while `isEnabled` and the screen is focused. The handler that was enabled last wins. */
export function useBackHandler(isEnabled: boolean, onBack: () => unknown): void {
    const isFocused = useIsFocused();
    const handleBack = useEffectEvent((): boolean => {
        if (isFocused) {
            onBack();
        }
        return isFocused;
    });
    useEffect(() => {
        if (isEnabled && Platform.OS === 'android') {
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
            return () => subscription.remove();
        }
    }, [isEnabled]);
}
