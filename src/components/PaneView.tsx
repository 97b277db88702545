import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { Pane } from '../types/layout';
import { KeyboardSafeView } from './KeyboardSafeView';

interface PaneViewProps extends Pick<ViewProps, 'style' | 'children'> {
    pane: Pane;
}

/** Confines its children to `pane`, above the keyboard, and gives them its insets. Its parent must fill the window. */
export function PaneView({ pane, style, children }: PaneViewProps): ReactNode {
    const { x: left, y: top, width, height } = pane.frame;
    return (
        <SafeAreaInsetsContext value={pane.insets}>
            <KeyboardSafeView
                collapsable={false}
                pointerEvents="box-none"
                style={[styles.pane, { left, top, width, height }, style]}>
                {children}
            </KeyboardSafeView>
        </SafeAreaInsetsContext>
    );
}

const styles = StyleSheet.create({
    pane: { position: 'absolute' },
});
