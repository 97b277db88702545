import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { usePalette } from '../../context/PaletteContext';
import { useFocusedSideStyle } from '../../hooks/browser/useFocusedSideStyle';
import { usePageFrameStyle, type PageArrangement } from '../../hooks/browser/usePageFrameStyle';
import { usePeekControls } from '../../hooks/browser/usePeekControls';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useSheetDrag } from '../../hooks/useSheetDrag';
import { selectIsPageVisible, selectIsPeekOpen, selectPage } from '../../store/pages/pageSelectors';
import { focusSplitPage } from '../../store/splitGroups/splitGroupThunks';
import { selectVisibleTabIds } from '../../store/tabs/tabSelectors';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADIUS, SPACING } from '../../theme/tokens';
import type { WindowLayout } from '../../types/layout';
import { SheetHandle } from '../SheetHandle';
import { ColumnHeader } from './ColumnHeader';
import { PageContent } from './PageContent';
import { PeekBackdrop, PeekHeader } from './PeekParts';

interface PageSlotProps {
    pageId: string;
    layout: WindowLayout;
    arrangement: PageArrangement;
}

function PageSlotView({ pageId, layout, arrangement }: PageSlotProps): ReactNode {
    const dispatch = useAppDispatch();
    const palette = usePalette();
    const peek = usePeekControls();
    const tabId = useAppSelector(state => selectPage(state, pageId)?.tabId);
    const index = useAppSelector(state => selectVisibleTabIds(state).indexOf(tabId ?? ''));
    const isPeek = tabId === null;
    const isInteractive = useAppSelector(
        state => isPeek || (selectIsPageVisible(state, pageId) && !selectIsPeekOpen(state)),
    );
    const frameStyle = usePageFrameStyle(index, arrangement);
    const sheetStyle = useFocusedSideStyle(layout, MAX_CONTENT_WIDTH);
    const { createDragGesture, dragStyle } = useSheetDrag(peek.requestClose);
    const columnCount = arrangement.showsColumns ? arrangement.columnWidths.length : 1;
    const isColumn = columnCount > 1 && index !== -1;

    /** Returns false, which leaves the touch to the page. */
    const handleTouchStart = (): boolean => {
        dispatch(focusSplitPage(index));
        return false;
    };

    // `collapsable={false}` keeps each native parent fixed; flattening one would move, and so destroy, the web view.
    return (
        <Animated.View
            collapsable={false}
            testID={`pageSlot-${pageId}`}
            aria-hidden={!isInteractive}
            onAccessibilityEscape={isPeek ? peek.requestClose : undefined}
            style={[
                styles.slot,
                !isInteractive && styles.inert,
                !isPeek && index === -1 && styles.hidden,
                isColumn && index > 0 && styles.afterDivider,
                isColumn && index < columnCount - 1 && styles.beforeDivider,
                frameStyle,
            ]}>
            {isPeek && <PeekBackdrop />}
            <Animated.View
                collapsable={false}
                entering={isPeek ? FadeInDown.duration(MOTION_DURATION_MS) : undefined}
                style={styles.frame}>
                <Animated.View
                    collapsable={false}
                    style={[
                        styles.panel,
                        { backgroundColor: palette.surface },
                        isColumn && styles.column,
                        isPeek && [styles.sheet, sheetStyle],
                        dragStyle,
                    ]}>
                    {isPeek && (
                        <SheetHandle createDragGesture={createDragGesture}>
                            <PeekHeader pageId={pageId} />
                        </SheetHandle>
                    )}
                    {isColumn && (
                        <ColumnHeader
                            pageId={pageId}
                            index={index}
                            hasSidebarButton={index === 0 && layout.controlsPosition === 'sidebar'}
                        />
                    )}
                    <PageContent
                        pageId={pageId}
                        onStartShouldSetResponderCapture={isColumn ? handleTouchStart : undefined}
                    />
                </Animated.View>
            </Animated.View>
        </Animated.View>
    );
}

/**
 * One live page: alone, as a column, or as the Peek sheet. Its web view has the same ancestors in all three. A hidden
 * page is transparent, because `display: 'none'` unmounts a web view on iOS.
 */
export const PageSlot = memo(PageSlotView);

const styles = StyleSheet.create({
    slot: { position: 'absolute', top: 0, bottom: 0, left: 0, width: '100%' },
    inert: { pointerEvents: 'none' },
    hidden: { opacity: 0 },
    afterDivider: { paddingLeft: SPACING.xs },
    beforeDivider: { paddingRight: SPACING.xs },
    frame: { flex: 1, pointerEvents: 'box-none' },
    panel: { flex: 1, overflow: 'hidden' },
    column: { borderRadius: RADIUS.medium },
    sheet: {
        marginTop: SPACING.xxl + SPACING.sm,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
    },
});
