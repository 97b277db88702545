import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { RADIUS } from '../theme/tokens';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

export interface Segment<Value> {
    value: Value;
    label: string;
}

interface SegmentedControlProps<Value> {
    /** The accessibility label of the group. */
    label: string;
    segments: readonly Segment<Value>[];
    value: Value;
    onValueChange: (value: Value) => unknown;
}

/** A choice of one among a few short options. */
export function SegmentedControl<Value>({
    label,
    segments,
    value,
    onValueChange,
}: SegmentedControlProps<Value>): ReactNode {
    const palette = usePalette();
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: palette.fill }]}>
            {segments.map(segment => {
                const isSelected = segment.value === value;
                return (
                    <TapTarget
                        key={segment.label}
                        label={segment.label}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onValueChange(segment.value)}
                        style={[
                            styles.segment,
                            { borderColor: palette.fill },
                            isSelected && { backgroundColor: palette.accent },
                        ]}>
                        <AppText
                            variant="caption"
                            tone={isSelected ? 'textOnAccent' : 'text'}
                            isCentered
                            style={styles.label}>
                            {segment.label}
                        </AppText>
                    </TapTarget>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.medium },
    segment: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: 2,
        borderWidth: 3,
        borderRadius: RADIUS.medium,
    },
    label: { fontWeight: '600' },
});
