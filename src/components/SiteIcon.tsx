import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import type { BrowsingScope } from '../types/pages';
import { formatHost } from '../utils/url';
import { AppText } from './AppText';

interface SiteIconProps extends Partial<Pick<BrowsingScope, 'isPrivate'>> {
    spaceId: string;
    url: string;
    size?: number;
}

/** The monogram of a site. */
export function SiteIcon({ url, size = 28 }: SiteIconProps): ReactNode {
    const palette = usePalette();
    const initial = useMemo(() => formatHost(url).charAt(0).toUpperCase(), [url]);
    return (
        <View
            aria-hidden
            style={[
                styles.tile,
                { width: size, height: size, borderRadius: size * 0.28, backgroundColor: palette.fill },
            ]}>
            <AppText variant="button" allowFontScaling={false} style={{ fontSize: size * 0.5 }}>
                {initial}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});
