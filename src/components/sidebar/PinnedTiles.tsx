import Columns2 from 'lucide-react-native/icons/columns-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PINNED_COLUMN_COUNT, TILE_ROW_HEIGHT } from '../../constants/sidebar';
import { usePalette } from '../../context/PaletteContext';
import { useItemShape, useSelectAction } from '../../hooks/sidebar/useSidebarItem';
import { useTabRow } from '../../hooks/sidebar/useTabRow';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectTabCaptureStatus } from '../../store/prompts/captureSelectors';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { describeCapture } from '../capture/captureLabels';
import { TapTarget } from '../TapTarget';
import { TabIcon } from './TabIcon';

const TILE_ICON_SIZE = 28;
const TILE_MARGIN = 3;

function PinnedTileView({ tabId }: { tabId: string }): ReactNode {
    const palette = usePalette();
    const shape = useItemShape();
    const selectAction = useSelectAction(tabId);
    const captureStatus = useAppSelector(state => selectTabCaptureStatus(state, tabId));
    const content = useTabRow(tabId);
    if (!content) {
        return null;
    }
    const { tabs, title, label, isCurrent, opensGroup, openTab, closeAction, savedUrlActions } = content;
    const hasNavigatedAway = savedUrlActions.length > 0;
    const hint = hasNavigatedAway ? 'Pinned, and has left its saved page' : 'Pinned';
    return (
        <TapTarget
            label={label}
            aria-valuetext={describeCapture(captureStatus)}
            accessibilityHint={opensGroup ? `${hint}. Opens in Split View` : hint}
            aria-selected={isCurrent}
            screenReaderActions={[selectAction, ...savedUrlActions, ...(closeAction ? [closeAction] : [])]}
            onPress={openTab}
            onLongPress={selectAction.onPress}
            style={[
                styles.tile,
                shape,
                { backgroundColor: palette.surface },
                isCurrent && { borderColor: palette.text },
            ]}>
            <TabIcon tab={tabs[0]} size={TILE_ICON_SIZE} />
            <AppText isCentered numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.title}>
                {title}
            </AppText>
            {opensGroup && (
                <View style={styles.groupBadge}>
                    <Columns2 size={11} strokeWidth={2.5} color={palette.secondaryText} />
                </View>
            )}
            <View style={styles.badge}>
                {hasNavigatedAway && <Undo2 size={11} strokeWidth={2.5} color={palette.text} />}
                {!hasNavigatedAway && closeAction && (
                    <View style={[styles.openDot, { backgroundColor: palette.text }]} />
                )}
            </View>
        </TapTarget>
    );
}

const PinnedTile = memo(PinnedTileView);

interface PinnedTilesProps {
    tabIds: string[];
}

/** One line of pinned pages. A dot marks an open page, and an arrow one that has left its saved URL. */
export function PinnedTiles({ tabIds }: PinnedTilesProps): ReactNode {
    return (
        <View style={styles.row}>
            {tabIds.map(tabId => (
                <View key={tabId} style={styles.cell}>
                    <PinnedTile tabId={tabId} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', height: TILE_ROW_HEIGHT, paddingHorizontal: SPACING.sm - TILE_MARGIN },
    cell: { width: `${100 / PINNED_COLUMN_COUNT}%`, padding: TILE_MARGIN },
    tile: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 5, paddingHorizontal: SPACING.xs },
    title: { alignSelf: 'stretch', fontSize: 11, fontWeight: '500' },
    badge: {
        position: 'absolute',
        top: 4,
        right: 4,
        width: 11,
        height: 11,
        alignItems: 'center',
        justifyContent: 'center',
    },
    groupBadge: { position: 'absolute', top: 4, left: 4 },
    openDot: { width: 5, height: 5, borderRadius: RADIUS.pill },
});
