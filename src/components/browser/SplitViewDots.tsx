import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Pagination } from 'react-native-reanimated-carousel';
import { usePalette } from '../../context/PaletteContext';
import { SPACING } from '../../theme/tokens';
import { createAdjustableProps } from './adjustableProps';

const DOT_SHAPE = { width: 7, height: 7, borderRadius: 3.5 };

interface SplitViewDotsProps {
    count: number;
    activeIndex: number;
    progress: SharedValue<number>;
    onChange: (index: number) => void;
}

/** Shows which page of a group is on screen. A screen reader adjusts it in place of swiping the toolbar. */
export function SplitViewDots({ count, activeIndex, progress, onChange }: SplitViewDotsProps): ReactNode {
    const { accent } = usePalette();
    const dotStyle = { ...DOT_SHAPE, backgroundColor: accent, opacity: 0.35 };
    const activeDotStyle = { ...dotStyle, opacity: 1 };
    const changePage = (step: number): void => onChange(activeIndex + step);
    return (
        <View {...createAdjustableProps('Split View', `Page ${activeIndex + 1} of ${count}`, changePage)}>
            <Pagination
                count={count}
                progress={progress}
                containerStyle={styles.dots}
                dotStyle={dotStyle}
                activeDotStyle={activeDotStyle}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    dots: { alignSelf: 'center', gap: SPACING.sm, paddingTop: SPACING.xs + 2 },
});
