import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { useSheetDispatch } from '../../hooks/useSheetDispatch';
import { showOrOpenUrl } from '../../store/browsing/showOrOpenUrl';
import { selectScopeName } from '../../store/spaces/spaceSelectors';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';
import type { BrowsingScope } from '../../types/pages';
import { AppText } from '../AppText';
import { TapTarget } from '../TapTarget';

interface OpenHereButtonProps {
    url: string;
    scope: BrowsingScope;
}

/** Closes the Space Switcher and opens `url` in the scope of its row. */
export function OpenHereButton({ url, scope }: OpenHereButtonProps): ReactNode {
    const palette = usePalette();
    const closeAndDispatch = useSheetDispatch();
    const scopeName = useAppSelector(state => selectScopeName(state, scope));
    return (
        <TapTarget
            label={`Open this page in ${scopeName}`}
            onPress={() => closeAndDispatch(showOrOpenUrl(url, scope))}
            style={styles.target}>
            <View style={[styles.pill, { backgroundColor: palette.fill }]}>
                <AppText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
                    Open Here
                </AppText>
            </View>
        </TapTarget>
    );
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center', paddingHorizontal: SPACING.xs },
    pill: { paddingHorizontal: 10, paddingVertical: SPACING.sm, borderRadius: RADIUS.medium },
    label: { fontWeight: '600' },
});
