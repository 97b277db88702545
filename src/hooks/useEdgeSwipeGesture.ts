import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../theme/tokens';
import { getSwipeDirection, SWIPE_ACTIVATION_DISTANCE } from '../utils/swipe';
import { usePageHistory } from './usePageHistory';
import { useSidebar } from './useSidebar';

/** Android's own Back gesture takes the outer 24 to 40 dp, so the zone there extends past it. */
const EDGE_ZONE_WIDTH = Platform.OS === 'android' ? 56 : 24;

function createEdgePan(edge: 'left' | 'right', swipeOffset: SharedValue<number>, onSwiped: () => void): PanGesture {
    const direction = edge === 'left' ? 1 : -1;
    return Gesture.Pan()
        .withTestId(`${edge}EdgeSwipe`)
        .hitSlop(edge === 'left' ? { left: 0, width: EDGE_ZONE_WIDTH } : { right: 0, width: EDGE_ZONE_WIDTH })
        .activeOffsetX(direction * SWIPE_ACTIVATION_DISTANCE)
        .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => swipeOffset.set(translationX * direction > 0 ? translationX : 0))
        .onEnd(({ translationX, velocityX }, isCompleted) => {
            if (isCompleted && getSwipeDirection(translationX, velocityX) === direction) {
                scheduleOnRN(onSwiped);
            }
            swipeOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
        });
}

/** From the left edge: back, or the sidebar when there is no back entry. From the right edge: forward. */
export function useEdgeSwipeGesture(swipeOffset: SharedValue<number>): ComposedGesture {
    const { canGoBack, canGoForward, goBack, goForward } = usePageHistory();
    const { openSidebar } = useSidebar();
    return useMemo(
        () =>
            Gesture.Race(
                createEdgePan('left', swipeOffset, canGoBack ? goBack : openSidebar),
                createEdgePan('right', swipeOffset, goForward).enabled(canGoForward),
            ),
        [swipeOffset, canGoBack, canGoForward, goBack, goForward, openSidebar],
    );
}
