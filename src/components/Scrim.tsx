import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useBackHandler } from '../hooks/useBackHandler';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { PaneView } from './PaneView';

interface ScrimProps {
    /** Called by Android's Back, the screen reader's escape gesture and, if `closesOnTap`, a tap outside the panel. */
    onClose: () => unknown;
    closesOnTap: boolean;
    contentStyle: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** Dims its parent behind a panel. It is an ordinary view: iOS drops a native modal that follows another too soon. */
export function Scrim({ onClose, closesOnTap, contentStyle, children }: ScrimProps): ReactNode {
    const palette = usePalette();
    const { overlay } = useWindowLayout();
    useBackHandler(true, onClose);
    return (
        // Not `aria-modal`, which React Native reads on a Pressable only.
        <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
            <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={() => closesOnTap && onClose()}
                style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
            />
            <PaneView pane={overlay}>
                <View style={[styles.content, { paddingBottom: overlay.insets.bottom }, contentStyle]}>{children}</View>
            </PaneView>
        </View>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
