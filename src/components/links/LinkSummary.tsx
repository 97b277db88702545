import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { formatHost, stripCredentials } from '../../utils/url/url';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';

interface LinkSummaryProps {
    url: string;
}

/** A link's host, above its whole address. */
export function LinkSummary({ url }: LinkSummaryProps): ReactNode {
    return (
        <View style={styles.link}>
            <IconBadge icon={Link} size={38} />
            <View style={styles.texts}>
                <AppText variant="button" numberOfLines={1} ellipsizeMode="head">
                    {formatHost(url)}
                </AppText>
                <AppText variant="caption" tone="secondaryText" numberOfLines={2}>
                    {stripCredentials(url)}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    texts: { flex: 1, gap: 2 },
});
