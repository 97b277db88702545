import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { useAppSelector, useAppStore } from '../../hooks/storeHooks';
import { selectActiveIndex } from '../../store/splitGroups/splitGroupSelectors';
import { focusSplitPage } from '../../store/splitGroups/splitGroupThunks';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS } from '../../theme/tokens';
import { SWIPE_ACTIVATION_DISTANCE } from '../../utils/swipe';
import { SplitViewDots } from './SplitViewDots';
import { Toolbar } from './Toolbar';

const SNAP_ANIMATION = { type: 'timing', duration: MOTION_DURATION_MS } as const;

/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.2;

interface ToolbarCarouselProps {
    tabIds: string[];
    width: number;
    progress: SharedValue<number>;
}

/** Leaves a touch that hardly moves to the toolbar's buttons. */
function configurePan(gesture: CarouselPanGesture): void {
    gesture.activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE]);
}

/** One toolbar for each page of a Split View group, below its dots. The pages follow `progress` in the page layer. */
export function ToolbarCarousel({ tabIds, width, progress }: ToolbarCarouselProps): ReactNode {
    const { dispatch, getState } = useAppStore();
    const activeIndex = useAppSelector(selectActiveIndex);
    const carouselRef = useRef<CarouselRef>(null);
    const showPage = (index: number): void => dispatch(focusSplitPage(index));

    useEffect(() => {
        if (carouselRef.current?.getCurrentIndex() !== activeIndex) {
            carouselRef.current?.scrollTo({ index: activeIndex, animated: false });
        }
    }, [activeIndex]);

    // Unmounting during a swipe would otherwise leave the pages between two positions.
    useEffect(() => () => progress.set(selectActiveIndex(getState())), [progress, getState]);

    return (
        <View>
            <SplitViewDots count={tabIds.length} activeIndex={activeIndex} progress={progress} onChange={showPage} />
            {/* Its items keep the width that they had on mount. */}
            <Carousel
                key={width}
                ref={carouselRef}
                data={tabIds}
                defaultIndex={activeIndex}
                loop={false}
                snapMode="nearest"
                snapMomentum={FLICK_PROJECTION_SECONDS}
                animation={SNAP_ANIMATION}
                progress={progress}
                style={{ width, height: MIN_TOUCH_SIZE }}
                onConfigurePanGesture={configurePan}
                onSnapToItem={showPage}
                renderItem={() => <Toolbar />}
            />
        </View>
    );
}
