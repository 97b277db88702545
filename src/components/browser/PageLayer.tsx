import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { usePalette } from '../../context/PaletteContext';
import type { BrowserMotion } from '../../hooks/browser/useBrowserMotion';
import { useEdgeSwipeGesture } from '../../hooks/browser/useEdgeSwipeGesture';
import type { PageArrangement } from '../../hooks/browser/usePageFrameStyle';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsPeekOpen, selectMountedPageIds } from '../../store/pages/pageSelectors';
import { selectCurrentColor } from '../../store/spaces/spaceSelectors';
import { selectColumnWidths } from '../../store/splitGroups/splitGroupSelectors';
import { selectCurrentTabId } from '../../store/tabs/tabSelectors';
import { RADIUS } from '../../theme/tokens';
import type { WindowLayout } from '../../types/layout';
import { ColumnHandle } from './ColumnHandle';
import { NewTabPage } from './NewTabPage';
import { PageSlot } from './PageSlot';

const WINDOW_BORDER_WIDTH = 5;

interface PageLayerProps {
    layout: WindowLayout;
    motion: BrowserMotion;
}

/** Every live web view of every Space, under one parent: a change of parent would remount and reload them. */
export function PageLayer({ layout, motion }: PageLayerProps): ReactNode {
    const palette = usePalette();
    const pageIds = useAppSelector(selectMountedPageIds);
    const hasTab = useAppSelector(state => selectCurrentTabId(state) !== undefined);
    const isPeekOpen = useAppSelector(selectIsPeekOpen);
    const hasBorder = useAppSelector(state => state.settings.windowBorder) && !isPeekOpen;
    const spaceColor = useAppSelector(selectCurrentColor);
    const columnWidths = useAppSelector(selectColumnWidths);
    const { swipeOffset, carouselProgress } = motion;
    const { hinge, showsColumns } = layout;
    const borderWidth = hasBorder ? WINDOW_BORDER_WIDTH : 0;
    const width = layout.content.frame.width - 2 * borderWidth;
    const handleCount = showsColumns && !hinge && !isPeekOpen ? columnWidths.length - 1 : 0;

    const draggedWidths = useSharedValue<number[] | null>(null);
    useEffect(() => draggedWidths.set(null), [draggedWidths, columnWidths]);
    const arrangement = useMemo<PageArrangement>(() => {
        const hingeSpan = hinge && {
            start: (hinge.start - borderWidth) / width,
            end: (hinge.end - borderWidth) / width,
        };
        return { width, showsColumns, hingeSpan, columnWidths, draggedWidths, carouselProgress };
    }, [width, borderWidth, showsColumns, hinge, columnWidths, draggedWidths, carouselProgress]);

    const edgeSwipeGesture = useEdgeSwipeGesture(motion, !isPeekOpen);
    const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: swipeOffset.get() }] }));

    return (
        <GestureDetector gesture={edgeSwipeGesture}>
            <View
                collapsable={false}
                testID="pageLayer"
                style={[
                    styles.layer,
                    { padding: borderWidth, backgroundColor: hasBorder ? spaceColor : palette.chrome },
                ]}>
                <Animated.View collapsable={false} style={[styles.layer, hasBorder && styles.rounded, swipeStyle]}>
                    {pageIds.map(pageId => (
                        <PageSlot key={pageId} pageId={pageId} layout={layout} arrangement={arrangement} />
                    ))}
                    {Array.from({ length: handleCount }, (_, index) => (
                        <ColumnHandle key={index} index={index} arrangement={arrangement} />
                    ))}
                    {!hasTab && <NewTabPage />}
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    layer: { flex: 1, overflow: 'hidden' },
    rounded: { borderRadius: RADIUS.medium },
});
