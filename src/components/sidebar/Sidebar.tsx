import { memo, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaletteContext, usePalette } from '../../context/PaletteContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsMultiSelecting } from '../../store/sidebar/sidebarSelectors';
import { selectCurrentScope } from '../../store/spaces/spaceSelectors';
import { NoticeBar } from '../NoticeBar';
import { MultiSelectBar, MultiSelectHeader } from './MultiSelectControls';
import { NewTabRow } from './NewTabRow';
import { RecentScopeLists } from './RecentScopeLists';
import { SidebarFooter } from './SidebarFooter';
import { PrivateHeader, SpaceHeader } from './SidebarHeaders';
import { SidebarSurface } from './SidebarSurface';
import { SpaceStrip } from './SpaceStrip';

interface SidebarProps {
    /** The browser's controls, which sit at the bottom of the sidebar on a dual display. */
    controls?: ReactNode;
    /** Pass true where the sidebar covers the page, and with it the page's notices. */
    showsNotices?: boolean;
}

function SidebarView({ controls, showsNotices = false }: SidebarProps): ReactNode {
    const neutralPalette = usePalette();
    const { spaceId, isPrivate } = useAppSelector(selectCurrentScope);
    const isMultiSelecting = useAppSelector(selectIsMultiSelecting);
    // The first render draws only the background, so that a drawer starts to move and a page to load without waiting.
    // Not `useDeferredValue`: each load progress event would restart its render, and leave the sidebar blank.
    const [showsContent, setShowsContent] = useState(false);
    useEffect(() => setShowsContent(true), []);
    if (!showsContent) {
        return <SidebarSurface />;
    }
    const scopeHeader = isPrivate ? <PrivateHeader /> : <SpaceHeader />;
    return (
        <SidebarSurface>
            {isMultiSelecting ? <MultiSelectHeader /> : scopeHeader}
            <View style={styles.body}>
                <RecentScopeLists />
                <PaletteContext value={neutralPalette}>{showsNotices && <NoticeBar />}</PaletteContext>
            </View>
            {!isMultiSelecting && <NewTabRow />}
            {!isMultiSelecting && <SpaceStrip />}
            {isMultiSelecting ? <MultiSelectBar spaceId={spaceId} /> : <SidebarFooter />}
            {controls}
        </SidebarSurface>
    );
}

/** The Space strip, and the pinned pages, folders and Today's tabs of the Space on screen. */
export const Sidebar = memo(SidebarView);

const styles = StyleSheet.create({
    body: { flex: 1 },
});
