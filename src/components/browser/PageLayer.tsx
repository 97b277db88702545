import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useAppSelector } from '../../hooks/storeHooks';
import { useEdgeSwipeGesture } from '../../hooks/useEdgeSwipeGesture';
import { selectMountedPageIds } from '../../store/pages/pageSelectors';
import { selectCurrentTabId } from '../../store/tabs/tabSelectors';
import { NewTabPage } from './NewTabPage';
import { PageSlot } from './PageSlot';

interface PageLayerProps {
    /** The horizontal distance of a swipe in progress. */
    swipeOffset: SharedValue<number>;
}

/** Every live web view of every Space, under one parent: a change of parent would remount and reload them. */
export function PageLayer({ swipeOffset }: PageLayerProps): ReactNode {
    const pageIds = useAppSelector(selectMountedPageIds);
    const hasTab = useAppSelector(state => selectCurrentTabId(state) !== undefined);
    const edgeSwipeGesture = useEdgeSwipeGesture(swipeOffset);
    const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: swipeOffset.get() }] }));

    return (
        <GestureDetector gesture={edgeSwipeGesture}>
            <View collapsable={false} style={styles.layer}>
                <Animated.View collapsable={false} style={[styles.layer, swipeStyle]}>
                    {pageIds.map(pageId => (
                        <PageSlot key={pageId} pageId={pageId} />
                    ))}
                    {!hasTab && <NewTabPage />}
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    layer: { flex: 1, overflow: 'hidden' },
});
