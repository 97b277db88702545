import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills its parent and ends above the keyboard. Its content pads the bottom inset, which the keyboard may cover. */
export function KeyboardSafeView({ style, ...viewProps }: ViewProps): ReactNode {
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            {...viewProps}
            behavior="padding"
            keyboardVerticalOffset={-bottom}
            style={[styles.view, style]}
        />
    );
}

const styles = StyleSheet.create({
    view: { flex: 1 },
});
