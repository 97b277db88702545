import { useLayoutEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { selectActiveIndex } from '../../store/splitGroups/splitGroupSelectors';
import { selectVisibleTabIds } from '../../store/tabs/tabSelectors';
import { useAppSelector, useAppStore } from '../storeHooks';

/** What the Browser screen's gestures write, and its views follow, on the UI thread. */
export interface BrowserMotion {
    /** The horizontal distance of an edge or address bar swipe in progress. */
    swipeOffset: SharedValue<number>;
    /** The fractional index of the Split View page on screen, where only one fits. */
    carouselProgress: SharedValue<number>;
    /** How far an edge swipe has pulled the drawer in, or null when there is no such swipe. */
    drawerDragDistance: SharedValue<number | null>;
}

export function useBrowserMotion(): BrowserMotion {
    const store = useAppStore();
    const swipeOffset = useSharedValue(0);
    const carouselProgress = useSharedValue(selectActiveIndex(store.getState()));
    const drawerDragDistance = useSharedValue<number | null>(null);
    return useMemo(
        () => ({ swipeOffset, carouselProgress, drawerDragDistance }),
        [swipeOffset, carouselProgress, drawerDragDistance],
    );
}

/** Moves `carouselProgress` to the page on screen, which also changes while the carousel is not mounted. */
export function useCarouselReset({ carouselProgress }: BrowserMotion): void {
    const tabIds = useAppSelector(selectVisibleTabIds);
    const activeIndex = useAppSelector(selectActiveIndex);
    useLayoutEffect(() => carouselProgress.set(activeIndex), [carouselProgress, activeIndex, tabIds]);
}
