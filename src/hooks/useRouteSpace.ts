import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { selectCurrentSpaceId, selectDisplayedSpace } from '../store/spaces/spaceSelectors';
import type { BrowsingScope } from '../types/pages';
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

/** `useRouteSpace` for a scope; returns whether it exists. A private tab outlives the Space that it was opened from. */
export function useRouteScope({ spaceId, isPrivate }: BrowsingScope): boolean {
    const currentSpaceId = useAppSelector(selectCurrentSpaceId);
    return useRouteSpace(isPrivate ? currentSpaceId : spaceId) !== undefined;
}
