import { PINNED_COLUMN_COUNT } from '../../constants/sidebar';
import type { Folder } from '../../types/records';
import type {
    Container,
    FolderRowModel,
    ItemRowModel,
    RowLocation,
    SidebarRowModel,
    TabPlacement,
    TabRowModel,
} from '../../types/sidebar';
import { splitIntoChunks } from '../collections';
import { getChildren, getFolder, getParentFolder, listAncestorIds } from './folderTree';
import { getRowTabs, hasOwnRow, type TabTree } from './spaceContents';

function createHeading(container: Container): SidebarRowModel {
    return { kind: 'heading', id: `heading/${container.kind}`, container };
}

function buildFolderRows(tree: TabTree): SidebarRowModel[] {
    const folderRows = [createHeading({ kind: 'folder', folderId: null })];

    /** Returns the number of pages in the folder and its subfolders. */
    function appendFolder({ id, isCollapsed }: Folder, isVisible: boolean): number {
        const row: FolderRowModel = { kind: 'folder', id, isCollapsed, pageCount: 0 };
        if (isVisible) {
            folderRows.push(row);
        }
        const showsChildren = isVisible && !isCollapsed;
        row.pageCount = getChildren(tree, id).reduce((pageCount, item) => {
            if ('parentId' in item) {
                return pageCount + appendFolder(item, showsChildren);
            }
            if (showsChildren) {
                folderRows.push(item);
            }
            return pageCount + 1;
        }, 0);
        return row.pageCount;
    }

    tree.rootFolders.forEach(folder => appendFolder(folder, true));
    return folderRows;
}

function buildTileRows(contents: TabTree): SidebarRowModel[] {
    const tileIds = contents.pinnedTabs.map(({ id }) => id);
    return splitIntoChunks(tileIds, PINNED_COLUMN_COUNT).map((tabIds, index) => ({
        kind: 'pinnedTiles',
        id: `pinnedTiles/${index}`,
        tabIds,
    }));
}

/** Flattens a Space into the rows of its sidebar. In multi-select, pinned tabs are rows, so they can be dragged. */
export function buildSidebarRows(contents: TabTree, isMultiSelecting: boolean): SidebarRowModel[] {
    const pinnedRows = isMultiSelecting
        ? [createHeading({ kind: 'pinned' }), ...contents.pinnedTabs]
        : buildTileRows(contents);
    const rows = pinnedRows.concat(
        contents.rootFolders.length > 0 ? buildFolderRows(contents) : [],
        createHeading({ kind: 'today' }),
        contents.todayTabs,
    );
    const mergedRows = new Set<SidebarRowModel>(
        [...contents.membersByGroupId.values()].flat().filter(tab => !hasOwnRow(contents, tab)),
    );
    return mergedRows.size > 0 ? rows.filter(row => !mergedRows.has(row)) : rows;
}

export function buildPrivateRows(tabIds: readonly string[]): SidebarRowModel[] {
    return tabIds.map((id): TabRowModel => ({ id, state: 'today', folderId: null }));
}

export function isItemRow(row: SidebarRowModel | undefined): row is ItemRowModel {
    return row !== undefined && (row.kind === undefined || row.kind === 'folder');
}

/** Returns where `tree` shows a row, which differs from its stored parent if that had to be repaired. */
export function getRowLocation(tree: TabTree, row: ItemRowModel): RowLocation {
    if (row.kind !== 'folder' && (row.state === 'today' || !getFolder(tree, row.folderId))) {
        return { container: { kind: row.state === 'today' ? 'today' : 'pinned' }, depth: 0 };
    }
    const getParentId = (id: string): string | null => getParentFolder(tree, id)?.id ?? null;
    const countFolders = (id: string | null): number => (id === null ? 0 : countFolders(getParentId(id)) + 1);
    const folderId = row.kind === 'folder' ? getParentId(row.id) : row.folderId;
    return { container: { kind: 'folder', folderId }, depth: countFolders(folderId) };
}

/** Returns the index of the row of `tab`, or of the collapsed folder that hides it. It is -1 for a pinned tile. */
export function findTabRowIndex(tree: TabTree, rows: readonly SidebarRowModel[], tab: TabPlacement): number {
    const folderIds = tab.folderId === null ? [] : [tab.folderId, ...listAncestorIds(tree, tab.folderId)];
    const rowIds = [getRowTabs(tree, tab)[0].id, ...folderIds];
    return Math.max(...rowIds.map(rowId => rows.findIndex(({ id }) => id === rowId)));
}
