import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { RowGroup } from '../RowGroup';
import { TapTarget } from '../TapTarget';

export interface GridAction {
    title: string;
    /** The accessibility label; defaults to `title`. */
    label?: string;
    icon: LucideIcon;
    isDisabled?: boolean;
    /** Shows a spinner in place of the icon. */
    isPending?: boolean;
    onPress: () => unknown;
}

interface ActionGridProps {
    actions: GridAction[];
}

/** Above this font scale, a one-word caption no longer fits a quarter of a small phone. */
const MAX_FOUR_COLUMN_FONT_SCALE = 1.15;

/** Captioned icons on one surface, four to a row, or two with large text. */
export function ActionGrid({ actions }: ActionGridProps): ReactNode {
    const { text: color } = usePalette();
    const width = useWindowDimensions().fontScale > MAX_FOUR_COLUMN_FONT_SCALE ? '50%' : '25%';
    return (
        <RowGroup>
            <View style={styles.grid}>
                {actions.map(({ title, label = title, icon: Icon, isDisabled, isPending, onPress }) => (
                    <TapTarget
                        key={title}
                        label={label}
                        aria-busy={isPending}
                        disabled={isDisabled || isPending}
                        onPress={() => onPress()}
                        style={[styles.cell, { width }]}>
                        {isPending ? (
                            <ActivityIndicator color={color} style={styles.spinner} />
                        ) : (
                            <Icon size={22} color={color} />
                        )}
                        <AppText variant="label" isCentered style={styles.caption}>
                            {title}
                        </AppText>
                    </TapTarget>
                ))}
            </View>
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACING.xs },
    cell: { alignItems: 'center', gap: 6, paddingHorizontal: 2, paddingVertical: SPACING.sm },
    spinner: { height: 22 },
    caption: { fontSize: 12 },
});
