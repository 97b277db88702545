import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from '../components/browser/BottomBar';
import { ExternalAppPrompt } from '../components/browser/ExternalAppPrompt';
import { PageLayer } from '../components/browser/PageLayer';
import { SidebarDrawer } from '../components/browser/SidebarDrawer';
import { KeyboardSafeView } from '../components/KeyboardSafeView';
import { LoginBars } from '../components/logins/LoginBars';
import { NoticeBar } from '../components/NoticeBar';
import { PageToolBars } from '../components/pageTools/PageToolBars';
import { PagePrompts } from '../components/prompts/PagePrompts';
import { PromptBars } from '../components/prompts/PromptBars';
import { AddressSuggestions } from '../components/search/AddressSuggestions';
import { Sidebar } from '../components/sidebar/Sidebar';
import { DeletedSpacePrompt } from '../components/sync/DeletedSpacePrompt';
import { usePalette } from '../context/PaletteContext';
import { useAddressEditor } from '../hooks/useAddressEditor';
import { usePageBackHandler } from '../hooks/usePageBackHandler';
import { useSidebar } from '../hooks/useSidebar';

/** The page, the bars beneath it, the sidebar, and the prompts that pages raise. */
export function BrowserScreen(): ReactNode {
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const sidebar = useSidebar();
    const editor = useAddressEditor();
    const swipeOffset = useSharedValue(0);
    const isDrawerOpen = sidebar.isOpen && !sidebar.isDocked;
    usePageBackHandler();

    return (
        <View style={[styles.fill, { backgroundColor: palette.chrome }]}>
            <View collapsable={false} aria-hidden={isDrawerOpen} style={styles.row}>
                {sidebar.isDocked && sidebar.isOpen && (
                    <View style={styles.dockedSidebar}>
                        <Sidebar />
                    </View>
                )}
                <KeyboardSafeView style={{ paddingTop: insets.top }}>
                    <View style={styles.fill}>
                        <PageLayer swipeOffset={swipeOffset} />
                        {editor.isEditing && (
                            <AddressSuggestions query={editor.query} onResultOpened={editor.stopEditing} />
                        )}
                        {!isDrawerOpen && <NoticeBar />}
                    </View>
                    {!editor.isEditing && (
                        <>
                            <PromptBars />
                            <PageToolBars />
                            <LoginBars />
                        </>
                    )}
                    <BottomBar editor={editor} swipeOffset={swipeOffset} />
                </KeyboardSafeView>
            </View>
            {isDrawerOpen && <SidebarDrawer />}
            {isDrawerOpen && <NoticeBar />}
            <PagePrompts />
            <ExternalAppPrompt />
            <DeletedSpacePrompt />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { flex: 1, flexDirection: 'row' },
    dockedSidebar: { width: 300 },
});
