import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import { formatHost } from '../../utils/url/url';
import { AppText } from '../AppText';
import { ConnectionMark, type ConnectionMarkProps } from './ConnectionMark';

/** The host of `url`, over its parent. It is truncated from the left, so a long subdomain cannot hide the site. */
export function AddressSummary({ url, pageId }: ConnectionMarkProps): ReactNode {
    const host = useMemo(() => formatHost(url), [url]);
    return (
        <View style={styles.summary}>
            <ConnectionMark url={url} pageId={pageId} />
            <AppText
                testID="addressHost"
                variant="label"
                numberOfLines={1}
                ellipsizeMode="head"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.host}>
                {host}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: {
        position: 'absolute',
        inset: 0,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs + 2,
        pointerEvents: 'none',
    },
    host: { flexShrink: 1 },
});
