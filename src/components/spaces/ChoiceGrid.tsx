import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { TapTarget } from '../TapTarget';

export interface GridChoice {
    label: string;
    picture: ReactNode;
    isSelected: boolean;
    onPress: () => void;
}

interface ChoiceGridProps {
    choices: GridChoice[];
    showsLabels?: boolean;
}

/** A choice of one among round pictures, five to a row, or three under large labels. */
export function ChoiceGrid({ choices, showsLabels }: ChoiceGridProps): ReactNode {
    const palette = usePalette();
    const hasLargeLabels = useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE && showsLabels;
    return (
        <View role="radiogroup" style={styles.grid}>
            {choices.map(({ label, picture, isSelected, onPress }) => (
                <TapTarget
                    key={label}
                    label={label}
                    role="radio"
                    aria-checked={isSelected}
                    onPress={onPress}
                    style={[styles.choice, hasLargeLabels && styles.wideChoice]}>
                    <View style={[styles.ring, isSelected && { borderColor: palette.accent }]}>{picture}</View>
                    {showsLabels && (
                        <AppText
                            variant="caption"
                            tone={isSelected ? 'text' : 'secondaryText'}
                            numberOfLines={1}
                            adjustsFontSizeToFit>
                            {label}
                        </AppText>
                    )}
                </TapTarget>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
    choice: { width: '19.9%', alignItems: 'center' },
    wideChoice: { width: '33.3%' },
    ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
});
