import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSuggestions } from '../../hooks/useSuggestions';
import { openUrl } from '../../store/browsing/openAddress';
import { selectCurrentScope } from '../../store/spaces/spaceSelectors';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { HistoryEntry } from '../../types/history';
import { formatPageTitle } from '../../utils/records/tabs';
import { AppText } from '../AppText';
import { SiteIcon } from '../SiteIcon';
import { TapTarget } from '../TapTarget';

const SEARCH_LABEL = 'Search tabs, history or the web';

interface PageTileProps {
    spaceId: string;
    entry: HistoryEntry;
}

function PageTile({ spaceId, entry }: PageTileProps): ReactNode {
    const dispatch = useAppDispatch();
    const title = formatPageTitle(entry);
    return (
        <TapTarget
            label={`Open ${title}`}
            accessibilityHint={entry.site}
            onPress={() => dispatch(openUrl(entry.url, 'currentTab'))}
            style={styles.tile}>
            <SiteIcon spaceId={spaceId} url={entry.url} size={48} />
            <AppText variant="caption" isCentered numberOfLines={1} style={styles.tileTitle}>
                {title}
            </AppText>
        </TapTarget>
    );
}

/** The button that opens New Tab Search, and the current Space's most used pages, on the new-tab page. */
export function MostUsedPages(): ReactNode {
    const navigation = useAppNavigation();
    const palette = usePalette();
    const scope = useAppSelector(selectCurrentScope);
    const entries = useSuggestions(scope, '')?.historyEntries;
    return (
        <View style={styles.column}>
            <TapTarget
                label={SEARCH_LABEL}
                onPress={() => navigation.navigate('NewTabSearch')}
                style={[styles.searchButton, { backgroundColor: palette.surface, borderColor: palette.border }]}>
                <Search size={18} color={palette.accent} />
                <AppText tone="secondaryText" style={styles.searchLabel}>
                    {SEARCH_LABEL}
                </AppText>
            </TapTarget>
            <View style={styles.tiles}>
                {entries?.map(entry => (
                    <PageTile key={entry.id} spaceId={scope.spaceId} entry={entry} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    column: { width: '100%', maxWidth: 440, gap: SPACING.lg },
    searchButton: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        minHeight: 50,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderWidth: StyleSheet.hairlineWidth,
        borderRadius: RADIUS.large,
    },
    searchLabel: { flex: 1 },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
    tile: {
        width: '25%',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.xs,
        paddingVertical: SPACING.sm,
    },
    tileTitle: { maxWidth: '100%' },
});
