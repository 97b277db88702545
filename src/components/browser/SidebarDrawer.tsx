import { useEffect, useMemo, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePalette } from '../../context/PaletteContext';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useSidebar } from '../../hooks/useSidebar';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS } from '../../theme/tokens';
import { getSwipeDirection, SWIPE_ACTIVATION_DISTANCE } from '../../utils/swipe';
import { Sidebar } from '../sidebar/Sidebar';

const MAX_DRAWER_WIDTH = 340;

/** Slides the sidebar over the page in a narrow window. */
export function SidebarDrawer(): ReactNode {
    const palette = usePalette();
    const { closeSidebar } = useSidebar();
    const width = Math.min(useWindowDimensions().width - MIN_TOUCH_SIZE, MAX_DRAWER_WIDTH);
    const offset = useSharedValue(-width);
    useBackHandler(true, closeSidebar);
    useEffect(() => offset.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offset]);

    const closeGesture = useMemo(
        () =>
            Gesture.Pan()
                .activeOffsetX(-2 * SWIPE_ACTIVATION_DISTANCE)
                .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
                .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
                .onEnd(({ translationX, velocityX }) => {
                    if (getSwipeDirection(translationX, velocityX) === -1) {
                        scheduleOnRN(closeSidebar);
                    } else {
                        offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
                    }
                }),
        [offset, closeSidebar],
    );
    const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

    return (
        <GestureDetector gesture={closeGesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={closeSidebar}
                    style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
                />
                <Animated.View style={[styles.panel, { width }, panelStyle]}>
                    <Sidebar />
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1 },
});
