import { memo, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Image, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { loadFavicon, retainFavicon, selectFavicon } from '../store/history/faviconCache';
import { FAVICON_BACKGROUND, getMonogramColors } from '../theme/siteIconColors';
import type { BrowsingScope } from '../types/pages';
import { createSiteMonogram } from '../utils/favicons';
import { extractHost } from '../utils/url/urlHost';

interface SiteIconProps extends Partial<Pick<BrowsingScope, 'isPrivate'>> {
    spaceId: string;
    url: string;
    size?: number;
}

/** A private tab gets no favicon: one would reveal that its Space has visited the site. */
function useFavicon(spaceId: string, host: string, isPrivate: boolean): string | undefined {
    const dispatch = useAppDispatch();
    const dataUri = useAppSelector(state => (isPrivate ? undefined : selectFavicon(state, spaceId, host)));
    useEffect(() => dispatch(retainFavicon(spaceId, host)), [dispatch, spaceId, host]);
    useEffect(() => {
        if (!isPrivate && !dataUri) {
            dispatch(loadFavicon(spaceId, host));
        }
    }, [dispatch, spaceId, host, isPrivate, dataUri]);
    return dataUri;
}

function SiteIconTile({ spaceId, url, isPrivate = false, size = 28 }: SiteIconProps): ReactNode {
    // Not the palette's `isDark`: a dark tint looks muddy on the saturated sidebar of light mode.
    const isDark = useColorScheme() === 'dark' || isPrivate;
    const host = extractHost(url);
    const dataUri = useFavicon(spaceId, host, isPrivate);
    const [undecodableUri, setUndecodableUri] = useState<string>();
    const { initial, hue } = useMemo(() => createSiteMonogram(host), [host]);
    const shape = { width: size, height: size, borderRadius: size * 0.28 };

    if (dataUri && dataUri !== undecodableUri) {
        return (
            <View aria-hidden style={[styles.tile, styles.faviconTile, shape]}>
                <Image
                    testID="favicon"
                    source={{ uri: dataUri }}
                    fadeDuration={0}
                    onError={() => setUndecodableUri(dataUri)}
                    style={{ width: size * 0.78, height: size * 0.78, borderRadius: size * 0.17 }}
                />
            </View>
        );
    }
    const { backgroundColor, color } = getMonogramColors(hue, isDark);
    return (
        <View aria-hidden style={[styles.tile, shape, { backgroundColor }]}>
            <Text allowFontScaling={false} style={[styles.initial, { color, fontSize: size * 0.5 }]}>
                {initial}
            </Text>
        </View>
    );
}

/** The favicon that a Space has stored for a site, or else the site's monogram. */
export const SiteIcon = memo(SiteIconTile);

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
    faviconTile: { backgroundColor: FAVICON_BACKGROUND },
    initial: { fontWeight: '700', includeFontPadding: false },
});
