import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectCurrentPage, selectCurrentUrl } from '../../store/pages/pageSelectors';
import { selectCurrentColor, selectCurrentScope, selectScopeName } from '../../store/spaces/spaceSelectors';
import { getTextColor } from '../../theme/color';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';
import { formatHost } from '../../utils/url/url';
import { AppText } from '../AppText';
import { TapTarget } from '../TapTarget';
import { ConnectionMark } from './ConnectionMark';
import { LoadProgress } from './LoadProgress';

/** The touch target reaches this far into the bottom inset, so that the bar itself can be lower than 44. */
const MAX_INSET_OVERLAP = 14;

const TEXT_PROPS = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

interface CollapsedBarProps {
    bottomInset: number;
    onPress: () => unknown;
}

/** One line with the Space's name and the page's host. */
export function CollapsedBar({ bottomInset, onPress }: CollapsedBarProps): ReactNode {
    const pageId = useAppSelector(state => selectCurrentPage(state)?.id);
    const url = useAppSelector(selectCurrentUrl) ?? '';
    const scopeName = useAppSelector(state => selectScopeName(state, selectCurrentScope(state)));
    const color = useAppSelector(selectCurrentColor);
    const overlap = Math.min(bottomInset, MAX_INSET_OVERLAP);
    return (
        <TapTarget
            label="Show toolbar"
            onPress={onPress}
            style={[styles.bar, { marginBottom: -overlap, paddingBottom: overlap }]}>
            <LoadProgress pageId={pageId} />
            <View style={[styles.chip, { backgroundColor: color }]}>
                <AppText {...TEXT_PROPS} ellipsizeMode="middle" style={[styles.text, { color: getTextColor(color) }]}>
                    {scopeName}
                </AppText>
            </View>
            <ConnectionMark url={url} />
            <AppText {...TEXT_PROPS} testID="addressHost" ellipsizeMode="head" style={styles.text}>
                {formatHost(url)}
            </AppText>
        </TapTarget>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: SPACING.lg,
    },
    chip: { maxWidth: '38%', paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.small },
    text: { flexShrink: 1, fontWeight: '600' },
});
