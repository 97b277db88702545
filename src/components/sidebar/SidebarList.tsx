import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { ROW_HEIGHT, TILE_ROW_HEIGHT } from '../../constants/sidebar';
import { useCurrentRowReveal, useCurrentRowScroll } from '../../hooks/sidebar/useCurrentRowScroll';
import { useSidebarDrag } from '../../hooks/sidebar/useSidebarDrag';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsMultiSelecting } from '../../store/sidebar/sidebarSelectors';
import { selectCurrentTabTree } from '../../store/tabs/spaceContentsSelectors';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import type { SidebarRowModel } from '../../types/sidebar';
import { getRowLocation, isItemRow } from '../../utils/sidebar/sidebarRows';
import type { TabTree } from '../../utils/sidebar/spaceContents';
import { FolderRow } from './FolderRow';
import { PinnedTiles } from './PinnedTiles';
import { SectionHeading } from './SectionHeading';
import { SidebarHint } from './SidebarHint';
import { TabRow } from './TabRow';

/** The list mounts rows for this many screen heights, centered on the visible one. */
const WINDOW_SIZE = 5;
const DRAG_ACTIVATION_DISTANCE = 4;

function renderRow(tree: TabTree, row: SidebarRowModel): ReactElement {
    switch (row.kind) {
        case 'pinnedTiles':
            return <PinnedTiles tabIds={row.tabIds} />;
        case 'heading':
            return <SectionHeading section={row.container.kind} />;
        case 'folder':
            return <FolderRow folderId={row.id} depth={getRowLocation(tree, row).depth} pageCount={row.pageCount} />;
        default:
            return <TabRow tabId={row.id} depth={getRowLocation(tree, row).depth} />;
    }
}

function getRowKey(row: SidebarRowModel): string {
    return row.id;
}

/** A component of its own, so that a tab switch does not render the list. */
function CurrentRowScroller({ revealRow }: { revealRow: (index: number) => void }): ReactNode {
    useCurrentRowReveal(revealRow);
    return null;
}

/** The pinned tiles, the folder tree and Today, as one virtualized list. */
export function SidebarList(): ReactNode {
    const listRef = useRef<FlatList<SidebarRowModel>>(null);
    const { rows, handleReorder } = useSidebarDrag();
    const { scrollProps, revealRow } = useCurrentRowScroll(listRef);
    const tabTree = useAppSelector(selectCurrentTabTree);
    const isMultiSelecting = useAppSelector(selectIsMultiSelecting);
    const firstCheckedId = useAppSelector(state => state.sidebar.checkedIds[0]);

    // Only a vertical pan is a drag; a horizontal one closes the drawer.
    const panGesture = useMemo(
        () =>
            Gesture.Pan()
                .enabled(isMultiSelecting)
                .activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]),
        [isMultiSelecting],
    );

    // Multi-select turns the tiles into rows, which can push the long-pressed row off the screen.
    const revealCheckedRow = useEffectEvent(() => {
        const index = rows.findIndex(({ id }) => id === firstCheckedId);
        const hasPinnedRows = isItemRow(rows[1]);
        if (hasPinnedRows && index !== -1) {
            listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
        }
    });
    useEffect(() => {
        if (isMultiSelecting) {
            revealCheckedRow();
        }
    }, [isMultiSelecting]);

    const tileRowCount = rows.findIndex(row => row.kind !== 'pinnedTiles');
    return (
        <>
            <ReorderableList
                {...scrollProps}
                ref={listRef}
                testID="sidebarList"
                data={rows}
                renderItem={({ item }) => renderRow(tabTree, item)}
                keyExtractor={getRowKey}
                getItemLayout={(_rows, index) => ({
                    index,
                    length: index < tileRowCount ? TILE_ROW_HEIGHT : ROW_HEIGHT,
                    offset: index * ROW_HEIGHT + Math.min(index, tileRowCount) * (TILE_ROW_HEIGHT - ROW_HEIGHT),
                })}
                windowSize={WINDOW_SIZE}
                panGesture={panGesture}
                animationDuration={MOTION_DURATION_MS}
                onReorder={handleReorder}
                ListFooterComponent={SidebarHint}
                contentContainerStyle={styles.content}
            />
            <CurrentRowScroller revealRow={revealRow} />
        </>
    );
}

const styles = StyleSheet.create({
    // Lets the last row scroll clear of a notice.
    content: { paddingBottom: 64 },
});
