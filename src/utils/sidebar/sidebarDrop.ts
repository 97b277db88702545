import type { Container, ContainerPosition, FolderRowModel, ItemRowModel, SidebarRowModel } from '../../types/sidebar';
import { getRowLocation, isItemRow } from './sidebarRows';
import type { TabTree } from './spaceContents';

function getDepth(tree: TabTree, row: SidebarRowModel | undefined): number {
    return isItemRow(row) ? getRowLocation(tree, row).depth : 0;
}

function getPositionAfter(tree: TabTree, row: ItemRowModel): ContainerPosition {
    return { ...getRowLocation(tree, row).container, afterId: row.id };
}

function getPositionInside(row: FolderRowModel): ContainerPosition {
    return { kind: 'folder', folderId: row.id, afterId: null };
}

/** Returns `itemIds` together with the ids of the rows that are nested under them. */
function collectMovedIds(
    tree: TabTree,
    rows: readonly SidebarRowModel[],
    itemIds: readonly string[],
): Set<string | null> {
    const movedIds = new Set<string | null>(itemIds);
    for (const row of rows.filter(isItemRow)) {
        const { container } = getRowLocation(tree, row);
        if (container.kind === 'folder' && movedIds.has(container.folderId)) {
            movedIds.add(row.id);
        }
    }
    return movedIds;
}

/** A tab enters the folder above it if that is expanded, or is at the root, where a tab cannot be its sibling. */
function findTabPosition(tree: TabTree, previousRow: ItemRowModel): ContainerPosition {
    return previousRow.kind === 'folder' && (!previousRow.isCollapsed || getDepth(tree, previousRow) === 0)
        ? getPositionInside(previousRow)
        : getPositionAfter(tree, previousRow);
}

/** Where several folders end, a gap belongs to more than one depth. A folder takes the one nearest to its own. */
function findFolderPosition(
    tree: TabTree,
    itemRowsAbove: ItemRowModel[],
    ownDepth: number,
    nextDepth: number,
): ContainerPosition {
    const previousRow = itemRowsAbove[itemRowsAbove.length - 1];
    const depth = Math.max(ownDepth, nextDepth);
    if (previousRow.kind === 'folder' && !previousRow.isCollapsed && depth > getDepth(tree, previousRow)) {
        return getPositionInside(previousRow);
    }
    const candidateRows = itemRowsAbove.filter(row => getDepth(tree, row) <= depth);
    return getPositionAfter(tree, candidateRows[candidateRows.length - 1]);
}

/** Returns where `itemIds` go when the row at `fromIndex`, which is one of them, is dropped at `toIndex`. */
export function findDropPosition(
    tree: TabTree,
    rows: readonly SidebarRowModel[],
    itemIds: readonly string[],
    fromIndex: number,
    toIndex: number,
): ContainerPosition {
    const draggedRow = rows[fromIndex];
    const movedIds = collectMovedIds(tree, rows, itemIds);
    const gapIndex = toIndex > fromIndex ? toIndex + 1 : toIndex;
    const rowsAbove = rows.slice(0, gapIndex).filter(({ id }) => !movedIds.has(id));
    const nextRow = rows.slice(gapIndex).find(({ id }) => !movedIds.has(id));
    const previousRow: SidebarRowModel | undefined = rowsAbove[rowsAbove.length - 1];
    const section = rowsAbove.filter(row => row.kind === 'heading').pop()?.container ?? { kind: 'pinned' };

    if (draggedRow.kind === 'folder' && section.kind !== 'folder') {
        return { ...section, afterId: section.kind === 'pinned' ? null : undefined };
    }
    if (!isItemRow(previousRow)) {
        // The root of the folder tree holds no tabs; the nearest position for one is the end of Pinned.
        return draggedRow.kind !== 'folder' && section.kind === 'folder'
            ? { kind: 'pinned' }
            : { ...section, afterId: null };
    }
    return draggedRow.kind === 'folder'
        ? findFolderPosition(tree, rowsAbove.filter(isItemRow), getDepth(tree, draggedRow), getDepth(tree, nextRow))
        : findTabPosition(tree, previousRow);
}

function getContainerKey(container: Container): string | null {
    return container.kind === 'folder' ? container.folderId : container.kind;
}

/** Returns the position one sibling before (-1) or after (1) an item, or null at the end of its list. */
export function findAdjacentPosition(
    tree: TabTree,
    rows: readonly SidebarRowModel[],
    itemId: string,
    offset: -1 | 1,
): ContainerPosition | null {
    const itemRows = rows.filter(isItemRow).map(row => ({ id: row.id, ...getRowLocation(tree, row) }));
    const container = itemRows.find(({ id }) => id === itemId)?.container;
    if (!container) {
        return null;
    }
    const siblingIds = itemRows
        .filter(row => getContainerKey(row.container) === getContainerKey(container))
        .map(({ id }) => id);
    const index = siblingIds.indexOf(itemId) + offset;
    if (index < 0 || index >= siblingIds.length) {
        return null;
    }
    return { ...container, afterId: siblingIds.filter(id => id !== itemId)[index - 1] ?? null };
}
