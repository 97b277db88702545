import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { TapTarget } from '../TapTarget';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

interface FillChipProps {
    /** The accessibility label. */
    label: string;
    title: string;
    detail?: string;
    icon?: LucideIcon;
    onPress: () => unknown;
}

/** One choice in the fill bar. */
export function FillChip({ label, title, detail, icon: Icon, onPress }: FillChipProps): ReactNode {
    const palette = usePalette();
    return (
        <TapTarget label={label} onPress={() => onPress()} style={[styles.chip, { backgroundColor: palette.fill }]}>
            {Icon && <Icon size={18} color={palette.accent} />}
            <View style={styles.texts}>
                <AppText {...LINE_PROPS} variant="label" ellipsizeMode="middle">
                    {title}
                </AppText>
                {detail ? (
                    <AppText {...LINE_PROPS} variant="caption" tone="secondaryText" ellipsizeMode="head">
                        {detail}
                    </AppText>
                ) : null}
            </View>
        </TapTarget>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        // Leaves the start of the next chip in view on a small phone.
        maxWidth: 216,
        paddingHorizontal: SPACING.md,
        borderRadius: RADIUS.medium,
    },
    texts: { flexShrink: 1 },
});
