import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectCurrentSplitGroup } from '../store/splitGroups/splitGroupSelectors';
import type { WindowLayout } from '../types/layout';
import { computeWindowLayout } from '../utils/windowLayout';
import { useAppSelector } from './storeHooks';

/** The layout of the window. Read its frames outside any `PaneView`, which replaces the safe-area insets. */
export function useWindowLayout(): WindowLayout {
    // On iOS, `useWindowDimensions` misses a resize that happens while the app is inactive.
    const size = useSafeAreaFrame();
    const insets = useSafeAreaInsets();
    const fold = useAppSelector(state => state.layout.fold);
    // A dialog of the launch screen has no current Space.
    const hasSplitView = useAppSelector(
        state => state.launch.status === 'ready' && selectCurrentSplitGroup(state) !== undefined,
    );
    const isSidebarOpen = useAppSelector(state => state.browser.isSidebarOpen);
    const isSidebarCollapsed = useAppSelector(state => state.settings.isSidebarCollapsed);
    return useMemo(
        () => computeWindowLayout({ size, insets, fold, hasSplitView, isSidebarOpen, isSidebarCollapsed }),
        [size, insets, fold, hasSplitView, isSidebarOpen, isSidebarCollapsed],
    );
}
