import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useSafeAreaPadding } from '../hooks/useSafeAreaPadding';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';

/** The background, safe areas and content width of a screen that has no header and needs no navigator. */
export function BareScreen({ children }: PropsWithChildren): ReactNode {
    const palette = usePalette();
    const safeAreaPadding = useSafeAreaPadding();
    return (
        <View style={[styles.screen, safeAreaPadding, { backgroundColor: palette.background }]}>
            <View style={styles.column}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
