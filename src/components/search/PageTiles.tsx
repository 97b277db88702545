import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import type { HistoryEntry } from '../../types/history';
import type { Tab } from '../../types/records';
import { formatPageTitle } from '../../utils/records/tabs';
import { extractHost } from '../../utils/url/urlHost';
import { AppText } from '../AppText';
import { GroupHeading } from '../GroupHeading';
import { SiteIcon } from '../SiteIcon';
import { TapTarget } from '../TapTarget';

interface PageTilesProps<Page> {
    title: string;
    spaceId: string;
    pages: readonly Page[];
    onOpenPage: (page: Page) => unknown;
}

/** A titled grid of one Space's pages. Renders nothing without pages. */
export function PageTiles<Page extends Tab | HistoryEntry>({
    title,
    spaceId,
    pages,
    onOpenPage,
}: PageTilesProps<Page>): ReactNode {
    if (pages.length === 0) {
        return null;
    }
    return (
        <View>
            <GroupHeading title={title} />
            <View style={styles.tiles}>
                {pages.map(page => (
                    <TapTarget
                        key={page.id}
                        label={`Open ${formatPageTitle(page)}`}
                        accessibilityHint={extractHost(page.url)}
                        onPress={() => onOpenPage(page)}
                        style={styles.tile}>
                        <SiteIcon spaceId={spaceId} url={page.url} size={48} />
                        <AppText variant="caption" isCentered numberOfLines={1} style={styles.tileTitle}>
                            {formatPageTitle(page)}
                        </AppText>
                    </TapTarget>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap' },
    tile: {
        width: '25%',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.xs,
        paddingVertical: SPACING.sm,
    },
    tileTitle: { maxWidth: '100%' },
});
