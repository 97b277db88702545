import { useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { usePalette } from '../context/PaletteContext';
import type { TextTone } from '../theme/palette';
import { TEXT_VARIANTS, type TextVariant } from '../theme/tokens';

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    tone?: TextTone;
    isCentered?: boolean;
    ref?: Ref<Text>;
}

/** All of the app's text. A right-to-left title keeps its direction but stays aligned with its neighbors. */
export function AppText({ variant = 'body', tone = 'text', isCentered, style, ...textProps }: AppTextProps): ReactNode {
    const color = usePalette()[tone];
    const maxFontScale = useContext(MaxFontScaleContext);
    return (
        <Text
            maxFontSizeMultiplier={maxFontScale}
            {...textProps}
            style={[TEXT_VARIANTS[variant], { color }, isCentered ? styles.center : styles.left, style]}
        />
    );
}

const styles = StyleSheet.create({
    center: { textAlign: 'center' },
    left: { textAlign: 'left' },
});
