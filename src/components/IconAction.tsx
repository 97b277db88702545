import type { LucideIcon } from 'lucide-react-native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import type { TextTone } from '../theme/palette';
import { TapTarget } from './TapTarget';

interface IconActionProps {
    icon: LucideIcon;
    /** The accessibility label. */
    label: string;
    onPress: () => unknown;
    tone?: TextTone;
    size?: number;
    isDisabled?: boolean;
}

/** A button that shows only an icon. */
export function IconAction({
    icon: Icon,
    label,
    onPress,
    tone = 'text',
    size = 22,
    isDisabled,
}: IconActionProps): ReactNode {
    const color = usePalette()[tone];
    // An icon is eight or more components, which is most of a button.
    const icon = useMemo(() => <Icon size={size} color={color} />, [Icon, size, color]);
    return (
        <TapTarget label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
            {icon}
        </TapTarget>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
});
