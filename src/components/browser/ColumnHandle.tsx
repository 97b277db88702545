import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePalette } from '../../context/PaletteContext';
import type { PageArrangement } from '../../hooks/browser/usePageFrameStyle';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectCurrentSplitGroup } from '../../store/splitGroups/splitGroupSelectors';
import { resizeColumns } from '../../store/splitGroups/splitGroupThunks';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { getColumnSpan, moveColumnDivider } from '../../utils/records/columnWidths';
import { createAdjustableProps } from './adjustableProps';

/** The fraction of the page area that one screen reader adjustment moves the divider by. */
const ADJUSTMENT_STEP = 0.05;

const HANDLE_HEIGHT = 2 * MIN_TOUCH_SIZE;

interface ColumnHandleProps {
    /** The index of the column on the handle's left. */
    index: number;
    arrangement: PageArrangement;
}

/** The grip between two columns. A drag resizes them on the UI thread, and is stored once, when it ends. */
export function ColumnHandle({ index, arrangement }: ColumnHandleProps): ReactNode {
    const dispatch = useAppDispatch();
    const palette = usePalette();
    const groupId = useAppSelector(state => selectCurrentSplitGroup(state)?.id ?? '');
    const { width, columnWidths, draggedWidths } = arrangement;

    const moveDivider = useCallback(
        async (delta: number) => {
            const widths = moveColumnDivider(columnWidths, index, delta);
            const hasMoved = widths[index] !== columnWidths[index];
            if (!hasMoved || !(await dispatch(resizeColumns(groupId, widths)))) {
                draggedWidths.set(null);
            }
        },
        [dispatch, groupId, index, columnWidths, draggedWidths],
    );
    const gesture = useMemo(
        () =>
            Gesture.Pan()
                .withTestId(`columnHandle-${index}`)
                .minDistance(1)
                .onUpdate(({ translationX }) =>
                    draggedWidths.set(moveColumnDivider(columnWidths, index, translationX / width)),
                )
                .onEnd(({ translationX }) => scheduleOnRN(moveDivider, translationX / width)),
        [index, width, columnWidths, draggedWidths, moveDivider],
    );
    const positionStyle = useAnimatedStyle(() => ({
        left: `${getColumnSpan(draggedWidths.get() ?? columnWidths, index, null).end * 100}%`,
    }));

    const label = `Width of column ${index + 1}`;
    const valueText = `${Math.round(columnWidths[index] * 100)}%`;
    return (
        <GestureDetector gesture={gesture}>
            <Animated.View
                {...createAdjustableProps(label, valueText, step => moveDivider(step * ADJUSTMENT_STEP))}
                style={[styles.handle, positionStyle]}>
                <View style={[styles.grip, { backgroundColor: palette.accent, borderColor: palette.chrome }]} />
            </Animated.View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    handle: {
        position: 'absolute',
        top: '50%',
        alignItems: 'center',
        justifyContent: 'center',
        width: MIN_TOUCH_SIZE,
        height: HANDLE_HEIGHT,
        marginTop: -HANDLE_HEIGHT / 2,
        marginLeft: -MIN_TOUCH_SIZE / 2,
    },
    grip: { width: 12, height: 56, borderWidth: 3, borderRadius: RADIUS.pill },
});
