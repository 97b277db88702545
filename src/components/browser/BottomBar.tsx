import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/PaletteContext';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import { AddressBar, type AddressBarProps } from './AddressBar';
import { LoadProgress } from './LoadProgress';
import { Toolbar } from './Toolbar';

/** The address bar and the toolbar, on the Space's tint. The toolbar gives its room to the keyboard. */
export function BottomBar({ editor, swipeOffset }: AddressBarProps): ReactNode {
    const palette = usePalette();
    const { bottom } = useSafeAreaInsets();
    const isKeyboardVisible = useKeyboardState(state => state.isVisible);
    return (
        <View style={{ backgroundColor: palette.chrome, paddingBottom: bottom }}>
            <LoadProgress />
            <View style={styles.content}>
                <AddressBar editor={editor} swipeOffset={swipeOffset} />
                {!editor.isEditing && !isKeyboardVisible && <Toolbar />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    content: {
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        alignSelf: 'center',
        gap: 2,
        paddingHorizontal: SPACING.md,
        paddingTop: SPACING.sm,
        paddingBottom: SPACING.xs,
    },
});
