import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useSidebar } from '../../hooks/sidebar/useSidebar';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectOpenTabIds } from '../../store/browsing/openTabSelectors';
import { RADIUS } from '../../theme/tokens';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../AppText';
import { TapTarget } from '../TapTarget';

const MAX_SHOWN_COUNT = 99;

/** Shows the number of open tabs, and opens or hides the sidebar. Absent where the sidebar always shows. */
export function TabCountButton(): ReactNode {
    const palette = usePalette();
    const { isDrawer, isOpen, canClose, openSidebar, closeSidebar } = useSidebar();
    const tabCount = useAppSelector(state => selectOpenTabIds(state).length);
    const hidesSidebar = isOpen && !isDrawer;
    if (!canClose) {
        return null;
    }
    return (
        <TapTarget
            label={hidesSidebar ? 'Hide sidebar' : 'Open sidebar'}
            aria-valuetext={formatCount(tabCount, 'tab')}
            onPress={hidesSidebar ? closeSidebar : openSidebar}
            style={styles.button}>
            <View style={[styles.box, { borderColor: palette.text }]}>
                <AppText allowFontScaling={false} style={styles.count}>
                    {tabCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : tabCount}
                </AppText>
            </View>
        </TapTarget>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
    box: {
        minWidth: 22,
        height: 22,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 2,
        borderWidth: 2,
        borderRadius: RADIUS.small,
    },
    count: { fontSize: 11, fontWeight: '700' },
});
