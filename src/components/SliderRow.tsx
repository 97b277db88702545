import Slider from '@react-native-community/slider';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../context/PaletteContext';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

/** Not `transparent`, whose value of 0 means "unset" on Android. */
const CLEAR_COLOR = '#FFFFFF00';

const TRACK_HEIGHT = 10;

interface SliderRowProps {
    title: string;
    value: number;
    /** Follows the number on screen, for example `%`. */
    unit?: string;
    minimumValue: number;
    maximumValue: number;
    step: number;
    /** Replaces the plain track with a gradient through these colors. */
    trackColors?: string[];
    onValueChange: (value: number) => void;
}

function GradientTrack({ colors }: { colors: string[] }): ReactNode {
    const gradientId = useId();
    return (
        <Svg width="100%" height={TRACK_HEIGHT} style={styles.gradient}>
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
                    {colors.map((color, index) => (
                        <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
                    ))}
                </LinearGradient>
            </Defs>
            <Rect width="100%" height={TRACK_HEIGHT} rx={TRACK_HEIGHT / 2} fill={`url(#${gradientId})`} />
        </Svg>
    );
}

/** A row with a slider and its current value. */
export function SliderRow({ title, unit = '', trackColors, ...sliderProps }: SliderRowProps): ReactNode {
    const palette = usePalette();
    return (
        <View style={styles.row}>
            <View style={styles.labels}>
                <AppText variant="label" style={styles.title}>
                    {title}
                </AppText>
                <AppText tone="secondaryText">{`${sliderProps.value}${unit}`}</AppText>
            </View>
            <View>
                {trackColors && <GradientTrack colors={trackColors} />}
                <Slider
                    {...sliderProps}
                    accessibilityLabel={title}
                    tapToSeek
                    minimumTrackTintColor={trackColors ? CLEAR_COLOR : palette.accent}
                    maximumTrackTintColor={trackColors ? CLEAR_COLOR : palette.border}
                    thumbTintColor={trackColors ? palette.text : palette.accent}
                    style={styles.slider}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
    labels: { flexDirection: 'row', gap: SPACING.sm },
    title: { flex: 1 },
    gradient: { position: 'absolute', top: (MIN_TOUCH_SIZE - TRACK_HEIGHT) / 2 },
    slider: { height: MIN_TOUCH_SIZE },
});
