import { PINNED_COLUMN_COUNT } from '../constants/sidebar';
import type { Folder, Tab } from '../types/records';
import type { Container, FolderRowModel, RowLocation, SidebarRowModel } from '../types/sidebar';
import { splitIntoChunks } from './collections';
import { getChildren, type TreeItem } from './folderTree';
import { hasOwnRow, type SpaceContents } from './spaceContents';

const NEW_TAB_ROW: SidebarRowModel = { kind: 'newTab', id: 'newTab' };

/** True if two versions of a tab give the same sidebar rows. */
export function hasSamePlacement(first: Tab, second: Tab): boolean {
    return (
        first.id === second.id &&
        first.state === second.state &&
        first.folderId === second.folderId &&
        first.order === second.order &&
        first.splitGroupId === second.splitGroupId &&
        first.splitIndex === second.splitIndex
    );
}

/** Flattens a Space into the rows of its sidebar. In multi-select, pinned tabs are rows, so that they can be dragged. */
export function buildSidebarRows(contents: SpaceContents, isMultiSelecting: boolean): SidebarRowModel[] {
    const rows: SidebarRowModel[] = [];

    /** Returns the number of pages among `items` and their descendants. */
    function appendItems(items: readonly TreeItem[], location: RowLocation, isVisible: boolean): number {
        let pageCount = items.length;
        // This runs once per tab, where a function call doubles the cost, so the common case makes none.
        items.forEach(item => {
            if ('parentId' in item) {
                pageCount += appendFolder(item, location, isVisible) - 1;
            } else if (isVisible && (item.splitGroupId === null || hasOwnRow(contents, item))) {
                rows.push({ kind: 'tab', id: item.id, location });
            }
        });
        return pageCount;
    }

    function appendFolder({ id, isCollapsed }: Folder, location: RowLocation, isVisible: boolean): number {
        const row: FolderRowModel = { kind: 'folder', id, location, isCollapsed, pageCount: 0 };
        if (isVisible) {
            rows.push(row);
        }
        const childLocation: RowLocation = { container: { kind: 'folder', folderId: id }, depth: location.depth + 1 };
        row.pageCount = appendItems(getChildren(contents, id), childLocation, isVisible && !isCollapsed);
        return row.pageCount;
    }

    function appendSection(container: Container, items: readonly TreeItem[]): void {
        rows.push({ kind: 'heading', id: `heading/${container.kind}`, container });
        if (container.kind === 'today' && !isMultiSelecting) {
            rows.push(NEW_TAB_ROW);
        }
        appendItems(items, { container, depth: 0 }, true);
    }

    if (isMultiSelecting) {
        appendSection({ kind: 'pinned' }, contents.pinnedTabs);
    } else {
        const tileIds = contents.pinnedTabs.filter(tab => hasOwnRow(contents, tab)).map(({ id }) => id);
        splitIntoChunks(tileIds, PINNED_COLUMN_COUNT).forEach((tabIds, index) => {
            rows.push({ kind: 'pinnedTiles', id: `pinnedTiles/${index}`, tabIds });
        });
    }
    if (contents.rootFolders.length > 0) {
        appendSection({ kind: 'folder', folderId: null }, contents.rootFolders);
    }
    appendSection({ kind: 'today' }, contents.todayTabs);
    return rows;
}

export function buildPrivateRows(tabIds: readonly string[]): SidebarRowModel[] {
    const location: RowLocation = { container: { kind: 'today' }, depth: 0 };
    return [NEW_TAB_ROW, ...tabIds.map((id): SidebarRowModel => ({ kind: 'tab', id, location }))];
}
