import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaletteContext } from '../../context/PaletteContext';
import { useSidebarPalette } from '../../hooks/sidebar/useSidebarPalette';
import { useSafeAreaPadding } from '../../hooks/useSafeAreaPadding';

/** The sidebar's background, safe areas and palette. */
export function SidebarSurface({ children }: PropsWithChildren): ReactNode {
    const palette = useSidebarPalette();
    const safeAreaPadding = useSafeAreaPadding();
    return (
        <PaletteContext value={palette}>
            <View style={[safeAreaPadding, styles.surface, { backgroundColor: palette.chrome }]}>{children}</View>
        </PaletteContext>
    );
}

const styles = StyleSheet.create({
    surface: { flex: 1 },
});
