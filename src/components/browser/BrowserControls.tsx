import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { AddressEditor } from '../../hooks/browser/useAddressEditor';
import type { BrowserMotion } from '../../hooks/browser/useBrowserMotion';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectCurrentPage } from '../../store/pages/pageSelectors';
import { selectVisibleTabIds } from '../../store/tabs/tabSelectors';
import { SPACING } from '../../theme/tokens';
import { AddressBar } from './AddressBar';
import { LoadProgress } from './LoadProgress';
import { HistoryButtons, PageButtons, Toolbar } from './Toolbar';
import { ToolbarCarousel } from './ToolbarCarousel';

const MAX_ROW_WIDTH = 780;

interface BrowserControlsProps {
    editor: AddressEditor;
    motion: BrowserMotion;
    availableWidth: number;
    hasOneRow?: boolean;
}

/** The address bar and the toolbar. The toolbar gives its room to the address field and the keyboard. */
export function BrowserControls({ editor, motion, availableWidth, hasOneRow }: BrowserControlsProps): ReactNode {
    const pageId = useAppSelector(state => selectCurrentPage(state)?.id);
    const tabIds = useAppSelector(selectVisibleTabIds);
    const isKeyboardVisible = useKeyboardState(state => state.isVisible);
    const width = Math.min(availableWidth - 2 * SPACING.md, MAX_ROW_WIDTH);
    const hasInlineButtons = hasOneRow && !editor.isEditing;
    const hasToolbarRow = !hasOneRow && !editor.isEditing && !isKeyboardVisible;
    const toolbar =
        tabIds.length > 1 ? (
            <ToolbarCarousel key={tabIds.join()} tabIds={tabIds} width={width} progress={motion.carouselProgress} />
        ) : (
            <Toolbar />
        );
    return (
        <View>
            <LoadProgress pageId={pageId} />
            <View style={[styles.rows, { width }]}>
                <View style={styles.addressRow}>
                    {hasInlineButtons && <HistoryButtons />}
                    <AddressBar editor={editor} swipeOffset={motion.swipeOffset} />
                    {hasInlineButtons && <PageButtons />}
                </View>
                {hasToolbarRow && toolbar}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    rows: { alignSelf: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
    addressRow: { flexDirection: 'row', alignItems: 'center' },
});
