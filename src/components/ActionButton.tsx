import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useServices } from '../context/ServicesContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

const VARIANT_COLORS = {
    primary: { background: 'accent', tone: 'textOnAccent' },
    secondary: { background: 'fill', tone: 'text' },
    destructive: { background: 'fill', tone: 'danger' },
    plain: { background: null, tone: 'accent' },
} as const;

export interface ActionButtonProps {
    label: string;
    onPress: () => unknown;
    variant?: keyof typeof VARIANT_COLORS;
    icon?: LucideIcon;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** The text button. While a promise returned by `onPress` is pending, it shows a spinner and ignores taps. */
export function ActionButton({
    label,
    onPress,
    variant = 'primary',
    icon: Icon,
    isDisabled,
    style,
}: ActionButtonProps): ReactNode {
    const palette = usePalette();
    const { haptics } = useServices();
    const [isPending, setIsPending] = useState(false);
    const { background, tone } = VARIANT_COLORS[variant];

    const handlePress = (): void => {
        haptics.playFeedback('selection');
        const result = onPress();
        if (result instanceof Promise) {
            setIsPending(true);
            result.finally(() => setIsPending(false));
        }
    };

    return (
        <TapTarget
            label={label}
            aria-busy={isPending}
            disabled={isDisabled || isPending}
            onPress={handlePress}
            style={[styles.button, background && { backgroundColor: palette[background] }, style]}>
            {isPending ? <ActivityIndicator color={palette[tone]} /> : Icon && <Icon size={18} color={palette[tone]} />}
            <AppText variant="button" tone={tone} isCentered style={styles.label}>
                {label}
            </AppText>
        </TapTarget>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.medium,
    },
    label: { flexShrink: 1 },
});
