import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSuggestions } from '../../hooks/useSuggestions';
import { openUrl } from '../../store/browsing/openAddress';
import { showTab } from '../../store/browsing/tabThunks';
import { selectCurrentScope } from '../../store/spaces/spaceSelectors';
import { selectFirstPins } from '../../store/tabs/pinSelectors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { TapTarget } from '../TapTarget';
import { PageTiles } from './PageTiles';

const SEARCH_LABEL = 'Search tabs, history or the web';

/** The button that opens New Tab Search, and the current Space's pins and most used pages, on the new-tab page. */
export function MostUsedPages(): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const palette = usePalette();
    const scope = useAppSelector(selectCurrentScope);
    const pins = useAppSelector(selectFirstPins);
    const entries = useSuggestions(scope, '')?.historyEntries ?? [];
    const otherEntries = entries.filter(entry => pins.every(pin => pin.url !== entry.url));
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
            <PageTiles
                title="Pinned"
                spaceId={scope.spaceId}
                pages={pins}
                onOpenPage={({ id }) => dispatch(showTab(id))}
            />
            <PageTiles
                title="Most used"
                spaceId={scope.spaceId}
                pages={otherEntries}
                onOpenPage={({ url }) => dispatch(openUrl(url, 'currentTab'))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    column: { gap: SPACING.sm },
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
});
