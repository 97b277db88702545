import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { IconAction } from './IconAction';
import { VERBATIM_INPUT_PROPS } from './inputProps';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
    /** The placeholder and the accessibility label. */
    label: string;
    /** Pass false inside a list, which has the margin already. */
    hasPageMargin?: boolean;
    /** Drawn over the input. */
    overlay?: ReactNode;
    value: string;
    onChangeText: (text: string) => void;
    /** Defaults to `onChangeText` with an empty string. */
    onClear?: () => void;
}

/** The query field above a list. */
export function SearchField({
    label,
    hasPageMargin = true,
    overlay,
    onClear,
    ...inputProps
}: SearchFieldProps): ReactNode {
    const palette = usePalette();
    return (
        <View style={[styles.box, hasPageMargin && styles.pageMargin, { backgroundColor: palette.fill }]}>
            <Search size={18} color={palette.secondaryText} />
            <View style={styles.inputFrame}>
                <TextInput
                    {...VERBATIM_INPUT_PROPS}
                    aria-label={label}
                    placeholder={label}
                    placeholderTextColor={palette.secondaryText}
                    keyboardAppearance={palette.isDark ? 'dark' : 'light'}
                    enterKeyHint="search"
                    {...inputProps}
                    style={[styles.input, { color: palette.text }]}
                />
                {overlay}
            </View>
            {inputProps.value !== '' && (
                <IconAction
                    icon={X}
                    label="Clear text"
                    size={18}
                    tone="secondaryText"
                    onPress={onClear ?? (() => inputProps.onChangeText(''))}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        marginBottom: SPACING.sm,
        paddingLeft: SPACING.md,
        borderRadius: RADIUS.medium,
    },
    pageMargin: { marginHorizontal: SPACING.lg },
    inputFrame: { flex: 1 },
    input: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm, fontSize: 16 },
});
