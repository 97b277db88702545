import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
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
    const palette = usePalette();
    return (
        <TapTarget label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
            <Icon size={size} color={palette[tone]} />
        </TapTarget>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
});
