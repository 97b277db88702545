import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrowserContent } from '../components/browser/BrowserContent';
import { BrowserControls } from '../components/browser/BrowserControls';
import { ExternalAppPrompt } from '../components/browser/ExternalAppPrompt';
import { LinkMenu } from '../components/browser/LinkMenu';
import { SidebarDrawer } from '../components/browser/SidebarDrawer';
import { TotpLinkMenu } from '../components/logins/TotpLinkMenu';
import { SharedLinkPrompt } from '../components/pageTools/SharedLinkPrompt';
import { PaneView } from '../components/PaneView';
import { PagePrompts } from '../components/prompts/PagePrompts';
import { Sidebar } from '../components/sidebar/Sidebar';
import { DeletedSpacePrompt } from '../components/sync/DeletedSpacePrompt';
import { usePalette } from '../context/PaletteContext';
import { useAddressEditor, type AddressEditor } from '../hooks/browser/useAddressEditor';
import { useBrowserMotion, useCarouselReset, type BrowserMotion } from '../hooks/browser/useBrowserMotion';
import { useBrowserReveal } from '../hooks/browser/useBrowserReveal';
import { usePageBackHandler } from '../hooks/browser/usePageBackHandler';
import { usePageKeyboardDismissal } from '../hooks/browser/usePageKeyboardDismissal';
import { useTabletWindowReporting } from '../hooks/browser/useTabletWindowReporting';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useUnconfirmedDeletion } from '../hooks/useUnconfirmedDeletion';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { selectIsPeekOpen } from '../store/pages/pageSelectors';
import { selectVisiblePrompt } from '../store/prompts/promptSelectors';
import { selectCurrentScope } from '../store/spaces/spaceSelectors';
import { selectCurrentTabId } from '../store/tabs/tabSelectors';
import { sidebarClosed } from '../store/ui/browserSlice';
import { columnVisibilityChanged } from '../store/ui/layoutSlice';
import type { WindowLayout } from '../types/layout';

/** Tells the store whether columns fit, and keeps a docked sidebar from turning into an open drawer. */
function useLayoutReporting({ showsColumns, sidebarMode }: WindowLayout): void {
    const dispatch = useAppDispatch();
    useLayoutEffect(() => {
        dispatch(columnVisibilityChanged(showsColumns));
    }, [dispatch, showsColumns]);
    useLayoutEffect(
        () => () => {
            dispatch(sidebarClosed());
        },
        [dispatch, sidebarMode],
    );
}

/** A sidebar beside the page stays usable during editing. Text typed for one tab or Space must not go to another. */
function useEditingReset(editor: AddressEditor): void {
    const isPeekOpen = useAppSelector(selectIsPeekOpen);
    const scope = useAppSelector(selectCurrentScope);
    const tabId = useAppSelector(selectCurrentTabId);
    const stopEditing = useEffectEvent(() => editor.isEditing && editor.stopEditing());
    useEffect(() => {
        stopEditing();
    }, [scope, tabId, isPeekOpen]);
}

/** A component of its own, so that a tab switch does not render the whole screen. */
function TabSwitchEffects({ editor, motion }: { editor: AddressEditor; motion: BrowserMotion }): ReactNode {
    useEditingReset(editor);
    useCarouselReset(motion);
    return null;
}

/** The pages, the sidebar, and the menus and prompts that pages raise. */
export function BrowserScreen(): ReactNode {
    const palette = usePalette();
    const isFocused = useIsFocused();
    const layout = useWindowLayout();
    const editor = useAddressEditor();
    const motion = useBrowserMotion();
    const isPeekOpen = useAppSelector(selectIsPeekOpen);
    const isLinkMenuOpen = useAppSelector(state => state.layout.linkMenu !== null || state.totpLink !== null);
    const hasPagePrompt = useAppSelector(
        state => selectVisiblePrompt(state) !== undefined || state.browser.pendingExternalUrl !== null,
    );
    const { deletion, postponeDeletion } = useUnconfirmedDeletion();
    const { sidebar, sidebarMode, isSidebarShown } = layout;
    const isDrawerOpen = isSidebarShown && sidebarMode === 'drawer';
    usePageBackHandler();
    usePageKeyboardDismissal(!isFocused || isDrawerOpen || isLinkMenuOpen);
    useLayoutReporting(layout);
    useTabletWindowReporting(layout);
    useBrowserReveal(editor.stopEditing);

    const sidebarControls = layout.controlsPosition === 'sidebar' && !isPeekOpen && (
        <BrowserControls editor={editor} motion={motion} availableWidth={sidebar.frame.width - sidebar.insets.left} />
    );
    return (
        <View style={[styles.fill, { backgroundColor: palette.chrome }]}>
            {/* Android has no modal views for accessibility, so whatever an overlay covers is hidden explicitly. */}
            <View collapsable={false} aria-hidden={hasPagePrompt || deletion !== undefined} style={styles.fill}>
                <View
                    collapsable={false}
                    aria-hidden={isDrawerOpen || isLinkMenuOpen}
                    style={[styles.fill, isPeekOpen && { backgroundColor: palette.scrim }]}>
                    {isSidebarShown && !isDrawerOpen && (
                        <PaneView pane={sidebar} style={styles.sidebar}>
                            <Sidebar controls={sidebarControls} />
                        </PaneView>
                    )}
                    <BrowserContent layout={layout} editor={editor} motion={motion} showsNotices={!isDrawerOpen} />
                </View>
                {isDrawerOpen && <SidebarDrawer pane={sidebar} dragDistance={motion.drawerDragDistance} />}
                <LinkMenu />
                <TotpLinkMenu />
            </View>
            <PagePrompts />
            <ExternalAppPrompt />
            {deletion && <DeletedSpacePrompt deletion={deletion} onPostpone={postponeDeletion} />}
            <SharedLinkPrompt />
            <TabSwitchEffects editor={editor} motion={motion} />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    sidebar: { overflow: 'hidden' },
});
