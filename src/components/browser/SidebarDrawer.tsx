import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Pressable, StatusBar, StyleSheet } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
    FadeOut,
    SlideOutLeft,
    useAnimatedReaction,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useSidebar } from '../../hooks/sidebar/useSidebar';
import { useSidebarPalette } from '../../hooks/sidebar/useSidebarPalette';
import { useBackHandler } from '../../hooks/useBackHandler';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import type { Pane } from '../../types/layout';
import { getSwipeDirection, SWIPE_ACTIVATION_DISTANCE } from '../../utils/swipe';
import { Sidebar } from '../sidebar/Sidebar';

interface SidebarDrawerProps {
    pane: Pane;
    /** How far an edge swipe has pulled the drawer in. While this is null, the drawer opens fully. */
    dragDistance: SharedValue<number | null>;
}

function createClosingPan(offset: SharedValue<number>, closeSidebar: () => void): PanGesture {
    return Gesture.Pan()
        .withTestId('drawerSwipe')
        .activeOffsetX(-2 * SWIPE_ACTIVATION_DISTANCE)
        .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
        .onEnd(({ translationX, velocityX }) => {
            if (getSwipeDirection(translationX, velocityX) === -1) {
                scheduleOnRN(closeSidebar);
            } else {
                offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
            }
        });
}

/** Slides the sidebar over the page in a narrow window. */
export function SidebarDrawer({ pane, dragDistance }: SidebarDrawerProps): ReactNode {
    const palette = useSidebarPalette();
    const isFocused = useIsFocused();
    const { closeSidebar } = useSidebar();
    const { x, width } = pane.frame;
    const offset = useSharedValue(-width);
    const closingGesture = useMemo(() => createClosingPan(offset, closeSidebar), [offset, closeSidebar]);
    useBackHandler(true, closeSidebar);
    useAnimatedReaction(
        () => dragDistance.get(),
        distance =>
            offset.set(
                distance === null ? withTiming(0, { duration: MOTION_DURATION_MS }) : Math.min(distance - width, 0),
            ),
    );
    const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 + offset.get() / width }));
    const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

    return (
        <>
            {isFocused && <StatusBar animated barStyle={palette.isDark ? 'light-content' : 'dark-content'} />}
            <Animated.View exiting={FadeOut.duration(MOTION_DURATION_MS)} style={styles.scrim}>
                <Animated.View style={[styles.fill, { backgroundColor: palette.scrim }, scrimStyle]} />
            </Animated.View>
            <GestureDetector gesture={closingGesture}>
                <Animated.View
                    exiting={SlideOutLeft.duration(MOTION_DURATION_MS)}
                    onAccessibilityEscape={closeSidebar}
                    style={StyleSheet.absoluteFill}>
                    <Pressable aria-hidden tabIndex={-1} onPress={closeSidebar} style={StyleSheet.absoluteFill} />
                    <Animated.View style={[styles.fill, { marginLeft: x, width }, panelStyle]}>
                        <SafeAreaInsetsContext value={pane.insets}>
                            <Sidebar showsNotices />
                        </SafeAreaInsetsContext>
                    </Animated.View>
                </Animated.View>
            </GestureDetector>
        </>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
