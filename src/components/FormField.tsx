import { useContext, useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { FocusedFieldContext } from './FormScrollView';

interface FormFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
    label: string;
    error?: string | null;
    hint?: string;
    /** A control inside the field's border. */
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
}

/** A labelled text field, with its error or hint beneath it. */
export function FormField({ label, error, hint, trailing, ...inputProps }: FormFieldProps): ReactNode {
    const palette = usePalette();
    const [isFocused, setIsFocused] = useState(false);
    // Not the accent, which in a red Space would look like an error.
    const validBorderColor = isFocused ? palette.text : palette.border;
    const fieldRef = useRef<View>(null);
    const focusedFieldRef = useContext(FocusedFieldContext);

    useEffect(() => {
        if (isFocused && focusedFieldRef) {
            focusedFieldRef.current = fieldRef.current;
            return () => {
                focusedFieldRef.current = null;
            };
        }
    }, [isFocused, focusedFieldRef]);
    useAnnouncement(error);

    return (
        <View ref={fieldRef} style={styles.field}>
            <AppText aria-hidden variant="overline" tone="secondaryText" style={styles.note}>
                {label}
            </AppText>
            <View
                style={[
                    styles.box,
                    { backgroundColor: palette.surface, borderColor: error ? palette.danger : validBorderColor },
                ]}>
                <TextInput
                    aria-label={label}
                    keyboardAppearance={palette.isDark ? 'dark' : 'light'}
                    placeholderTextColor={palette.secondaryText}
                    {...inputProps}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    style={[styles.input, inputProps.multiline && styles.multilineInput, { color: palette.text }]}
                />
                {trailing}
            </View>
            {error || hint ? (
                <AppText
                    role={error ? 'alert' : undefined}
                    variant="caption"
                    tone={error ? 'danger' : 'secondaryText'}
                    style={styles.note}>
                    {error || hint}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: SPACING.sm },
    note: { paddingHorizontal: SPACING.xs },
    box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.medium },
    input: { flex: 1, minWidth: 0, minHeight: 48, paddingHorizontal: SPACING.md, fontSize: 16 },
    multilineInput: {
        minHeight: 96,
        maxHeight: 200,
        paddingTop: SPACING.md,
        paddingBottom: SPACING.md,
        verticalAlign: 'top',
    },
});
