import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { showAdjacentTab } from '../../store/browsing/tabThunks';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import { getSwipeDirection, SWIPE_ACTIVATION_DISTANCE } from '../../utils/swipe';
import { useSidebar } from '../sidebar/useSidebar';
import { useAppDispatch } from '../storeHooks';

/** The new tab starts this far from its position, on the side that the finger came from. */
const ENTRY_DISTANCE = 120;

/** A swipe across the address bar changes the tab, and a swipe up opens the sidebar. Both offsets follow it. */
export function useAddressBarGesture(
    pageOffset: SharedValue<number>,
    barOffset: SharedValue<number>,
    isEnabled: boolean,
): PanGesture {
    const dispatch = useAppDispatch();
    const { openSidebar } = useSidebar();
    return useMemo(() => {
        const changeTab = (offset: -1 | 1): void => {
            if (dispatch(showAdjacentTab(offset))) {
                for (const viewOffset of [pageOffset, barOffset]) {
                    viewOffset.set(offset * ENTRY_DISTANCE);
                    viewOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
                }
            }
        };
        return Gesture.Pan()
            .withTestId('addressBarSwipe')
            .enabled(isEnabled)
            .minDistance(SWIPE_ACTIVATION_DISTANCE)
            .onUpdate(({ translationX, translationY }) => {
                const offset = Math.abs(translationX) > Math.abs(translationY) ? translationX : 0;
                pageOffset.set(offset);
                barOffset.set(offset);
            })
            .onEnd(({ translationX, translationY, velocityX, velocityY }, isCompleted) => {
                const isHorizontal = Math.abs(translationX) > Math.abs(translationY);
                const direction = isHorizontal
                    ? getSwipeDirection(translationX, velocityX)
                    : getSwipeDirection(translationY, velocityY);
                if (isCompleted && isHorizontal && direction !== 0) {
                    scheduleOnRN(changeTab, direction === -1 ? 1 : -1);
                } else if (isCompleted && direction === -1) {
                    scheduleOnRN(openSidebar);
                }
                pageOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
                barOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
            });
    }, [dispatch, openSidebar, pageOffset, barOffset, isEnabled]);
}
