import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { getCompletionSuffix, type DraftState } from '../../utils/addressDraft';
import { TapTarget } from '../TapTarget';

interface InlineCompletionProps extends Pick<TextProps, 'maxFontSizeMultiplier'> {
    state: DraftState;
    /** The left padding of the input. */
    inset: number;
    onAccept: (text: string) => void;
}

/**
 * Draws the rest of the completed host over a text input that fills the same parent. It is not part of the input's
 * value, because rewriting that on each keystroke races with fast typing and with an IME's composition.
 */
export function InlineCompletion({ state, inset, onAccept, ...textProps }: InlineCompletionProps): ReactNode {
    const palette = usePalette();
    const suffix = getCompletionSuffix(state);
    if (suffix === '') {
        return null;
    }
    const completedText = state.text + suffix;
    return (
        <View style={[styles.overlay, { paddingLeft: inset }]}>
            <View aria-hidden style={styles.spacer}>
                <Text {...textProps} numberOfLines={1} style={styles.text}>
                    {state.text}
                </Text>
            </View>
            <TapTarget
                label={`Complete to ${completedText}`}
                onPress={() => onAccept(completedText)}
                style={styles.suffix}>
                <Text
                    {...textProps}
                    numberOfLines={1}
                    style={[styles.text, { color: palette.secondaryText, backgroundColor: palette.fill }]}>
                    {suffix}
                </Text>
            </TapTarget>
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: {
        position: 'absolute',
        inset: 0,
        flexDirection: 'row',
        alignItems: 'center',
        overflow: 'hidden',
        pointerEvents: 'box-none',
    },
    spacer: { opacity: 0, pointerEvents: 'none' },
    suffix: { flexShrink: 1, alignItems: 'flex-start', justifyContent: 'center', marginLeft: 2 },
    text: { maxWidth: '100%', fontSize: 16 },
});
