import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { TapTarget } from '../TapTarget';

interface BarButtonProps {
    title: string;
    isDisabled?: boolean;
    onPress: () => unknown;
}

/** A text button that grows with the font size no further than the rest of a bar. */
export function BarButton({ title, isDisabled, onPress }: BarButtonProps): ReactNode {
    return (
        <TapTarget label={title} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
            <AppText variant="button" tone="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {title}
            </AppText>
        </TapTarget>
    );
}

const styles = StyleSheet.create({
    button: { justifyContent: 'center', paddingHorizontal: SPACING.md },
});
