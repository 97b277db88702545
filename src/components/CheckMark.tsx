import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { RADIUS } from '../theme/tokens';

interface CheckMarkProps {
    isChecked: boolean;
}

/** The circle that marks a row in a multiple selection. */
export function CheckMark({ isChecked }: CheckMarkProps): ReactNode {
    const { accent, secondaryText, textOnAccent } = usePalette();
    const colors = isChecked ? { backgroundColor: accent, borderColor: accent } : { borderColor: secondaryText };
    return (
        <View style={[styles.circle, colors]}>
            {isChecked && <Check size={14} strokeWidth={3} color={textOnAccent} />}
        </View>
    );
}

const styles = StyleSheet.create({
    circle: {
        width: 22,
        height: 22,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1.5,
        borderRadius: RADIUS.pill,
    },
});
