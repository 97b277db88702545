import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import type { AddressEditor } from '../../hooks/browser/useAddressEditor';
import type { BrowserMotion } from '../../hooks/browser/useBrowserMotion';
import { useFocusedSideStyle } from '../../hooks/browser/useFocusedSideStyle';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsPeekOpen } from '../../store/pages/pageSelectors';
import { MAX_CONTENT_WIDTH } from '../../theme/tokens';
import type { WindowLayout } from '../../types/layout';
import { LoginBars } from '../logins/LoginBars';
import { NoticeBar } from '../NoticeBar';
import { PageToolPanels } from '../pageTools/PageToolPanels';
import { PaneView } from '../PaneView';
import { PromptBars } from '../prompts/PromptBars';
import { AddressSuggestions } from '../search/AddressSuggestions';
import { NewerPageBar } from '../sync/NewerPageBar';
import { BrowserControls } from './BrowserControls';
import { CollapsibleBar } from './CollapsibleBar';
import { PageLayer } from './PageLayer';
import { PeekActions } from './PeekParts';

interface BrowserContentProps {
    layout: WindowLayout;
    editor: AddressEditor;
    motion: BrowserMotion;
    showsNotices: boolean;
}

/** The pages and the bars beneath them. Only the page layer spans a hinge; the rest stays on the focused side. */
export function BrowserContent({ layout, editor, motion, showsNotices }: BrowserContentProps): ReactNode {
    const palette = usePalette();
    const isPeekOpen = useAppSelector(selectIsPeekOpen);
    const sideStyle = useFocusedSideStyle(layout, isPeekOpen ? MAX_CONTENT_WIDTH : Infinity);
    const { content, controlsPosition } = layout;
    return (
        <PaneView pane={content}>
            <View collapsable={false} style={styles.pageArea}>
                <PageLayer layout={layout} motion={motion} />
                <View style={[styles.overPage, sideStyle]}>
                    {editor.isEditing && (
                        <AddressSuggestions draft={editor.draft} onResultOpened={editor.stopEditing} />
                    )}
                    {showsNotices && !editor.isEditing && <NoticeBar />}
                </View>
            </View>
            <View style={[sideStyle, { paddingBottom: content.insets.bottom, backgroundColor: palette.chrome }]}>
                {!editor.isEditing && (
                    <>
                        {!isPeekOpen && <NewerPageBar />}
                        <PromptBars />
                        {!isPeekOpen && <PageToolPanels />}
                        <LoginBars />
                    </>
                )}
                {isPeekOpen && <PeekActions />}
                {!isPeekOpen && controlsPosition !== 'sidebar' && (
                    <CollapsibleBar isEditing={editor.isEditing} bottomInset={content.insets.bottom}>
                        <BrowserControls
                            editor={editor}
                            motion={motion}
                            availableWidth={sideStyle.width}
                            hasOneRow={controlsPosition === 'oneRowBar'}
                        />
                    </CollapsibleBar>
                )}
            </View>
        </PaneView>
    );
}

const styles = StyleSheet.create({
    pageArea: { flex: 1 },
    overPage: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
});
