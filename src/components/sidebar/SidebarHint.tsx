import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import type { RootState } from '../../store/core/types';
import { selectIsMultiSelecting } from '../../store/sidebar/sidebarSelectors';
import { selectIsPrivateShown } from '../../store/spaces/spaceSelectors';
import { selectCurrentTabTree } from '../../store/tabs/spaceContentsSelectors';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

function selectHint(state: RootState): string | null {
    if (selectIsPrivateShown(state)) {
        return 'Private tabs leave no history. Their cookies and website data are erased when the last one closes.';
    }
    const { pinnedTabs, rootFolders, todayTabs } = selectCurrentTabTree(state);
    if (selectIsMultiSelecting(state) || pinnedTabs.length + rootFolders.length > 0) {
        return null;
    }
    return todayTabs.length === 0
        ? 'Tabs you open in this Space appear here.'
        : 'Touch and hold a tab to pin it or save it to a folder.';
}

/** The note beneath the list, in Private Browsing and in a Space that has nothing saved yet. */
export function SidebarHint(): ReactNode {
    const hint = useAppSelector(selectHint);
    return hint === null ? null : (
        <AppText variant="caption" tone="secondaryText" style={styles.hint}>
            {hint}
        </AppText>
    );
}

const styles = StyleSheet.create({
    hint: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
