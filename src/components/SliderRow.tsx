import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface SliderRowProps {
    title: string;
    value: number;
    /** Follows the number on screen, for example `%`. */
    unit?: string;
    minimumValue: number;
    maximumValue: number;
    step: number;
    onValueChange: (value: number) => void;
}

/** A row with a slider and its current value. */
export function SliderRow({ title, unit = '', ...sliderProps }: SliderRowProps): ReactNode {
    const palette = usePalette();
    return (
        <View style={styles.row}>
            <View style={styles.labels}>
                <AppText variant="label" style={styles.title}>
                    {title}
                </AppText>
                <AppText tone="secondaryText">{`${sliderProps.value}${unit}`}</AppText>
            </View>
            <Slider
                {...sliderProps}
                accessibilityLabel={title}
                tapToSeek
                minimumTrackTintColor={palette.accent}
                maximumTrackTintColor={palette.border}
                thumbTintColor={palette.accent}
                style={styles.slider}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
    labels: { flexDirection: 'row', gap: SPACING.sm },
    title: { flex: 1 },
    slider: { height: MIN_TOUCH_SIZE },
});
