import { useCallback } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDelay, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../theme/tokens';
import { getSwipeDirection, SWIPE_ACTIVATION_DISTANCE } from '../utils/swipe';

const TIMING = { duration: MOTION_DURATION_MS };

interface SheetDrag {
    /** A gesture attaches to one view, so each draggable part of the sheet creates its own. */
    createDragGesture: () => PanGesture;
    dragStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

function createClosingPan(offset: SharedValue<number>, closedOffset: number, onClose: () => unknown): PanGesture {
    const requestClose = (): void => {
        onClose();
        // `onClose` may leave the sheet mounted, for example to ask about unsaved text.
        offset.set(withDelay(MOTION_DURATION_MS, withTiming(0, TIMING)));
    };
    return Gesture.Pan()
        .activeOffsetY(SWIPE_ACTIVATION_DISTANCE)
        .failOffsetY(-SWIPE_ACTIVATION_DISTANCE)
        .failOffsetX([-2 * SWIPE_ACTIVATION_DISTANCE, 2 * SWIPE_ACTIVATION_DISTANCE])
        .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
        .onEnd(({ translationY, velocityY }, wasReleased) => {
            if (wasReleased && getSwipeDirection(translationY, velocityY) === 1) {
                offset.set(withTiming(closedOffset, TIMING, isFinished => isFinished && scheduleOnRN(requestClose)));
            } else {
                offset.set(withTiming(0, TIMING));
            }
        });
}

/** Lets a sheet follow a downward drag, and calls `onClose` once a completed swipe has moved it off screen. */
export function useSheetDrag(onClose: () => unknown): SheetDrag {
    const { height } = useWindowDimensions();
    const offset = useSharedValue(0);
    return {
        createDragGesture: useCallback(() => createClosingPan(offset, height, onClose), [offset, height, onClose]),
        dragStyle: useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateY: offset.get() }] })),
    };
}
