import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { selectDisplayedSpace } from '../store/spaces/spaceSelectors';
import type { Space } from '../types/records';
import { useAppSelector } from './storeHooks';
import { useAppNavigation } from './useAppNavigation';

/** Returns the Space that a screen is about, and closes the screen once that Space is deleted. */
export function useRouteSpace(spaceId: string): Space | undefined {
    const navigation = useAppNavigation();
    const space = useAppSelector(state => selectDisplayedSpace(state, spaceId));
    const shouldClose = useIsFocused() && !space;
    useEffect(() => {
        if (shouldClose) {
            navigation.goBack();
        }
    }, [navigation, shouldClose]);
    return space;
}
