import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { ThemeColors } from '../../constants/themeTemplates';
import { usePalette } from '../../context/PaletteContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { getSidebarPalette } from '../../theme/palette';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { Space } from '../../types/records';
import { SpaceArtwork } from './SpaceArtwork';

const LINE_WIDTHS = ['70%', '85%', '55%'] as const;
const PREVIEW_SCALE = 0.7;

interface BrowserPreviewProps {
    space: Pick<Space, 'name' | 'iconKind' | 'iconValue'>;
    theme: ThemeColors;
    ref?: Ref<View>;
}

/** A miniature of the sidebar beside a page, in `theme` and the appearance settings. */
export function BrowserPreview({ space, theme, ref }: BrowserPreviewProps): ReactNode {
    const palette = usePalette();
    const { windowBorder, sidebarMaterial, tabCornerRadius, borders, defaultZoom } = useAppSelector(
        state => state.settings,
    );
    const sidebar = getSidebarPalette(palette.isDark, theme.sidebarColor, sidebarMaterial);
    const tabStyle = [
        styles.tab,
        { borderRadius: tabCornerRadius * PREVIEW_SCALE },
        borders && { borderColor: sidebar.border },
    ];

    return (
        <View
            ref={ref}
            collapsable={false}
            accessible
            role="img"
            aria-label="Preview"
            style={[styles.window, { backgroundColor: palette.background, borderColor: palette.border }]}>
            <View style={[styles.sidebar, { backgroundColor: sidebar.chrome }]}>
                <View style={styles.header}>
                    <SpaceArtwork
                        iconKind={space.iconKind}
                        iconValue={space.iconValue}
                        emblemColors={theme.emblemColors}
                        size={44}
                    />
                    <Text numberOfLines={1} allowFontScaling={false} style={[styles.name, { color: sidebar.text }]}>
                        {space.name}
                    </Text>
                </View>
                {LINE_WIDTHS.map((width, index) => (
                    <View key={width} style={[tabStyle, index === 0 && { backgroundColor: sidebar.surface }]}>
                        <View style={[styles.line, { width, backgroundColor: sidebar.secondaryText }]} />
                    </View>
                ))}
            </View>
            <View
                style={[
                    styles.page,
                    { backgroundColor: palette.surface, borderColor: sidebar.background },
                    windowBorder && styles.borderedPage,
                ]}>
                <Text allowFontScaling={false} style={{ color: palette.text, fontSize: defaultZoom * 0.22 }}>
                    Aa
                </Text>
                {LINE_WIDTHS.map(width => (
                    <View key={width} style={[styles.line, { width, backgroundColor: palette.border }]} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    window: {
        flexDirection: 'row',
        flexShrink: 1,
        height: 170,
        borderWidth: StyleSheet.hairlineWidth,
        borderRadius: RADIUS.large,
        overflow: 'hidden',
    },
    sidebar: { flex: 5, gap: SPACING.xs, padding: SPACING.md },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
    name: { flex: 1, fontSize: 15, fontWeight: '700', textAlign: 'left' },
    tab: {
        flexShrink: 1,
        height: 28,
        overflow: 'hidden',
        justifyContent: 'center',
        paddingHorizontal: SPACING.sm,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    line: { height: 5, borderRadius: RADIUS.pill },
    page: { flex: 4, gap: SPACING.md, padding: SPACING.md },
    borderedPage: { borderWidth: 5, borderLeftWidth: 0 },
});
