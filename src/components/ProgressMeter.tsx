import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../context/PaletteContext';

interface ProgressMeterProps {
    /** The accessibility label. */
    label: string;
    /** From 0 to 1. */
    progress: number;
    height?: number;
}

/** A horizontal bar that fills with the accent color. */
export function ProgressMeter({ label, progress, height = 6 }: ProgressMeterProps): ReactNode {
    const palette = usePalette();
    const percent = Math.round(progress * 100);
    const shape = { height, borderRadius: height / 2 };
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[shape, { backgroundColor: palette.fill }]}>
            <View style={[shape, { width: `${percent}%`, backgroundColor: palette.accent }]} />
        </View>
    );
}
