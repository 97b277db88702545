import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { TapTarget } from '../TapTarget';

export interface BarAction {
    title: string;
    /** The accessibility label; defaults to `title`. */
    label?: string;
    icon: LucideIcon;
    isDisabled?: boolean;
    onPress: () => unknown;
}

interface SidebarActionBarProps {
    actions: BarAction[];
}

/** The row of captioned icons at the foot of the sidebar. */
export function SidebarActionBar({ actions }: SidebarActionBarProps): ReactNode {
    const palette = usePalette();
    return (
        <View style={[styles.bar, { borderColor: palette.border }]}>
            {actions.map(({ title, label = title, icon: Icon, isDisabled, onPress }) => (
                <TapTarget
                    key={title}
                    label={label}
                    disabled={isDisabled}
                    onPress={() => onPress()}
                    style={styles.action}>
                    <Icon size={20} color={palette.text} />
                    <AppText
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                        style={styles.title}>
                        {title}
                    </AppText>
                </TapTarget>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', paddingHorizontal: SPACING.sm, borderTopWidth: StyleSheet.hairlineWidth },
    action: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingTop: 10, paddingBottom: SPACING.sm },
    title: { fontSize: 11, fontWeight: '600' },
});
