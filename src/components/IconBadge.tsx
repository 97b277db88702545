import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import type { TextTone } from '../theme/palette';

interface IconBadgeProps {
    icon: LucideIcon;
    tone?: TextTone;
    size?: number;
}

/** An icon on a rounded square. */
export function IconBadge({ icon: Icon, tone = 'text', size = 32 }: IconBadgeProps): ReactNode {
    const palette = usePalette();
    return (
        <View
            style={[
                styles.badge,
                { width: size, height: size, borderRadius: size * 0.28, backgroundColor: palette.fill },
            ]}>
            <Icon size={size * 0.53} color={palette[tone]} />
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { alignItems: 'center', justifyContent: 'center' },
});
