import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import { getSwipeDirection, SWIPE_ACTIVATION_DISTANCE } from '../../utils/swipe';
import { useSidebar } from '../sidebar/useSidebar';
import type { BrowserMotion } from './useBrowserMotion';
import { usePageHistory } from './usePageHistory';

type Edge = 'left' | 'right';

/** Android's own Back gesture takes the outer 24 to 40 dp, so the zone there extends past it. */
const EDGE_ZONE_WIDTH = Platform.OS === 'android' ? 56 : 24;

const DIRECTION_BY_EDGE = { left: 1, right: -1 } as const;

function createEdgePan(edge: Edge): PanGesture {
    return Gesture.Pan()
        .withTestId(`${edge}EdgeSwipe`)
        .hitSlop(edge === 'left' ? { left: 0, width: EDGE_ZONE_WIDTH } : { right: 0, width: EDGE_ZONE_WIDTH })
        .activeOffsetX(DIRECTION_BY_EDGE[edge] * SWIPE_ACTIVATION_DISTANCE)
        .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE]);
}

function createPagePan(edge: Edge, swipeOffset: SharedValue<number>, onSwiped: () => void): PanGesture {
    const direction = DIRECTION_BY_EDGE[edge];
    return createEdgePan(edge)
        .onUpdate(({ translationX }) => {
            'worklet';
            swipeOffset.set(translationX * direction > 0 ? translationX : 0);
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
            'worklet';
            if (isCompleted && getSwipeDirection(translationX, velocityX) === direction) {
                scheduleOnRN(onSwiped);
            }
            swipeOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
        });
}

/** Mounts the drawer as the swipe starts, so that it can follow the finger. */
function createDrawerPan(
    dragDistance: SharedValue<number | null>,
    openSidebar: () => void,
    closeSidebar: () => void,
): PanGesture {
    const cancelOpening = (): void => {
        closeSidebar();
        dragDistance.set(null);
    };
    return createEdgePan('left')
        .onStart(() => {
            'worklet';
            dragDistance.set(0);
            scheduleOnRN(openSidebar);
        })
        .onUpdate(({ translationX }) => {
            'worklet';
            dragDistance.set(translationX);
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
            'worklet';
            if (isCompleted && getSwipeDirection(translationX, velocityX) === 1) {
                dragDistance.set(null);
            } else {
                scheduleOnRN(cancelOpening);
            }
        });
}

/** From the left edge: back, or the sidebar when there is no back entry. From the right edge: forward. */
export function useEdgeSwipeGesture(motion: BrowserMotion, isEnabled: boolean): ComposedGesture {
    const { canGoBack, canGoForward, goBack, goForward } = usePageHistory();
    const { isDrawer, isOpen, openSidebar, closeSidebar } = useSidebar();
    const isSidebarBesidePage = isOpen && !isDrawer;
    const isLeftEnabled = isEnabled && (canGoBack || !isSidebarBesidePage);
    const isRightEnabled = isEnabled && canGoForward;
    return useMemo(() => {
        const leftPan =
            isDrawer && !canGoBack
                ? createDrawerPan(motion.drawerDragDistance, openSidebar, closeSidebar)
                : createPagePan('left', motion.swipeOffset, canGoBack ? goBack : openSidebar);
        const rightPan = createPagePan('right', motion.swipeOffset, goForward);
        return Gesture.Race(leftPan.enabled(isLeftEnabled), rightPan.enabled(isRightEnabled));
    }, [motion, isDrawer, isLeftEnabled, isRightEnabled, canGoBack, goBack, goForward, openSidebar, closeSidebar]);
}
