import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { RADIUS, SPACING } from '../../theme/tokens';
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

/** A choice of one among round pictures, five to a row. */
export function ChoiceGrid({ choices, showsLabels }: ChoiceGridProps): ReactNode {
    const palette = usePalette();
    return (
        <View role="radiogroup" style={styles.grid}>
            {choices.map(({ label, picture, isSelected, onPress }) => (
                <TapTarget
                    key={label}
                    label={label}
                    role="radio"
                    aria-checked={isSelected}
                    onPress={onPress}
                    style={styles.choice}>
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
    ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
});
