import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import {
    useWindowDimensions,
    type FlatList,
    type FlatListProps,
    type LayoutChangeEvent,
    type ViewToken,
} from 'react-native';
import { ROW_HEIGHT, TILE_ROW_HEIGHT } from '../../constants/sidebar';
import type { RootState } from '../../store/core/types';
import { selectTabPage } from '../../store/pages/pageSelectors';
import { selectCurrentRowIndex, selectSidebarRows } from '../../store/sidebar/sidebarSelectors';
import { selectCurrentTabId } from '../../store/tabs/tabSelectors';
import type { SidebarRowModel } from '../../types/sidebar';
import { useAppSelector, useAppStore } from '../storeHooks';

/** An upper bound on the height of the sidebar's bars and the system's, since the list has no layout before it mounts. */
const SIDEBAR_BARS_HEIGHT = 340;

const INITIAL_ROW_COUNT = 16;

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 90 };

type ScrollProps = Pick<
    FlatListProps<SidebarRowModel>,
    'initialNumToRender' | 'initialScrollIndex' | 'onLayout' | 'viewabilityConfig' | 'onViewableItemsChanged'
>;

/** Centers a current row that is past the first batch. The rows above the result are blank in the first frames. */
function selectInitialScrollIndex(state: RootState, windowHeight: number): number | undefined {
    const index = selectCurrentRowIndex(state);
    if (index < INITIAL_ROW_COUNT) {
        return undefined;
    }
    const listHeight = Math.max(windowHeight - SIDEBAR_BARS_HEIGHT, TILE_ROW_HEIGHT);
    const rowCount = Math.min(Math.floor(listHeight / ROW_HEIGHT), INITIAL_ROW_COUNT);
    return Math.min(index - Math.floor(rowCount / 2), selectSidebarRows(state).length - rowCount);
}

function selectCurrentRowEndOffset(state: RootState): number {
    return selectSidebarRows(state)
        .slice(0, selectCurrentRowIndex(state) + 1)
        .reduce((offset, row) => offset + (row.kind === 'pinnedTiles' ? TILE_ROW_HEIGHT : ROW_HEIGHT), 0);
}

interface RowScroll {
    /** These open the list at the current tab. */
    scrollProps: ScrollProps;
    /** Scrolls to a row unless it is in view. */
    revealRow: (index: number) => void;
}

export function useCurrentRowScroll(listRef: RefObject<FlatList<SidebarRowModel> | null>): RowScroll {
    const store = useAppStore();
    const { height } = useWindowDimensions();
    const [initialScrollIndex] = useState(() => selectInitialScrollIndex(store.getState(), height));
    const viewableRows = useRef<ViewToken[]>([]);
    const onViewableItemsChanged = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
        viewableRows.current = viewableItems;
    }, []);
    const revealRow = (index: number): void => {
        if (!viewableRows.current.some(row => row.index === index)) {
            listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
        }
    };
    const isPositioned = useRef(initialScrollIndex !== undefined);
    const onLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
        const state = store.getState();
        if (!isPositioned.current && selectCurrentRowEndOffset(state) > nativeEvent.layout.height) {
            listRef.current?.scrollToIndex({ index: selectCurrentRowIndex(state), viewPosition: 0.5, animated: false });
        }
        isPositioned.current = true;
    };

    return {
        scrollProps: {
            initialNumToRender: INITIAL_ROW_COUNT,
            initialScrollIndex,
            onLayout,
            viewabilityConfig: VIEWABILITY_CONFIG,
            onViewableItemsChanged,
        },
        revealRow,
    };
}

/** Calls `revealRow` with the row of each tab that becomes current. The caller renders at every tab switch. */
export function useCurrentRowReveal(revealRow: RowScroll['revealRow']): void {
    const store = useAppStore();
    const tabId = useAppSelector(selectCurrentTabId);
    const previousTabId = useRef(tabId);
    useEffect(() => {
        if (tabId === previousTabId.current) {
            return;
        }
        // Closing the current tab shows another, and the list must not move while the user closes the next row.
        const wasClosed =
            previousTabId.current !== undefined && !selectTabPage(store.getState(), previousTabId.current);
        previousTabId.current = tabId;
        if (tabId && !wasClosed) {
            revealRow(selectCurrentRowIndex(store.getState()));
        }
    }, [store, revealRow, tabId]);
}
