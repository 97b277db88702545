import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { Pane } from '../types/layout';
import { getFrameMargins } from '../utils/windowLayout';
import { KeyboardSafeView } from './KeyboardSafeView';

interface PaneViewProps extends Pick<ViewProps, 'style' | 'children'> {
    pane: Pane;
}

/** Confines its children to `pane`, above the keyboard, and gives them its insets. Its parent must fill the window. */
export function PaneView({ pane, style, children }: PaneViewProps): ReactNode {
    const margins = getFrameMargins(pane.frame, useWindowDimensions());
    return (
        <SafeAreaInsetsContext value={pane.insets}>
            <KeyboardSafeView collapsable={false} pointerEvents="box-none" style={[styles.pane, margins, style]}>
                {children}
            </KeyboardSafeView>
        </SafeAreaInsetsContext>
    );
}

const styles = StyleSheet.create({
    pane: { position: 'absolute' },
});
