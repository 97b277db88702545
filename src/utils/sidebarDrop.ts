import type { ContainerPosition, FolderRowModel, ItemRowModel, SidebarRowModel } from '../types/sidebar';

export function isItemRow(row: SidebarRowModel | undefined): row is ItemRowModel {
    return row?.kind === 'tab' || row?.kind === 'folder';
}

function getDepth(row: SidebarRowModel | undefined): number {
    return isItemRow(row) ? row.location.depth : 0;
}

function getPositionAfter(row: ItemRowModel): ContainerPosition {
    return { ...row.location.container, afterId: row.id };
}

function getPositionInside(row: FolderRowModel): ContainerPosition {
    return { kind: 'folder', folderId: row.id, afterId: null };
}

/** Returns `itemIds` together with the ids of the rows that are nested under them. */
function collectMovedIds(rows: readonly SidebarRowModel[], itemIds: readonly string[]): Set<string | null> {
    const movedIds = new Set<string | null>(itemIds);
    for (const { id, location } of rows.filter(isItemRow)) {
        if (location.container.kind === 'folder' && movedIds.has(location.container.folderId)) {
            movedIds.add(id);
        }
    }
    return movedIds;
}

/** A tab enters the folder above it if that is expanded, or is at the root, where a tab cannot be its sibling. */
function findTabPosition(previousRow: ItemRowModel): ContainerPosition {
    return previousRow.kind === 'folder' && (!previousRow.isCollapsed || previousRow.location.depth === 0)
        ? getPositionInside(previousRow)
        : getPositionAfter(previousRow);
}

/** Where several folders end, a gap belongs to more than one depth. A folder takes the one nearest to its own. */
function findFolderPosition(itemRowsAbove: ItemRowModel[], ownDepth: number, nextDepth: number): ContainerPosition {
    const previousRow = itemRowsAbove[itemRowsAbove.length - 1];
    const depth = Math.max(ownDepth, nextDepth);
    if (previousRow.kind === 'folder' && !previousRow.isCollapsed && depth > previousRow.location.depth) {
        return getPositionInside(previousRow);
    }
    const candidateRows = itemRowsAbove.filter(row => row.location.depth <= depth);
    return getPositionAfter(candidateRows[candidateRows.length - 1]);
}

/** Returns where `itemIds` go when the row at `fromIndex`, which is one of them, is dropped at `toIndex`. */
export function findDropPosition(
    rows: readonly SidebarRowModel[],
    itemIds: readonly string[],
    fromIndex: number,
    toIndex: number,
): ContainerPosition {
    const draggedRow = rows[fromIndex];
    const movedIds = collectMovedIds(rows, itemIds);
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
        return draggedRow.kind === 'tab' && section.kind === 'folder'
            ? { kind: 'pinned' }
            : { ...section, afterId: null };
    }
    return draggedRow.kind === 'folder'
        ? findFolderPosition(rowsAbove.filter(isItemRow), getDepth(draggedRow), getDepth(nextRow))
        : findTabPosition(previousRow);
}

/** Returns the position one sibling before (-1) or after (1) an item, or null at the end of its list. */
export function findAdjacentPosition(
    rows: readonly SidebarRowModel[],
    itemId: string,
    offset: -1 | 1,
): ContainerPosition | null {
    const itemRows = rows.filter(isItemRow);
    const location = itemRows.find(({ id }) => id === itemId)?.location;
    const siblingIds = itemRows.filter(row => row.location === location).map(({ id }) => id);
    const index = siblingIds.indexOf(itemId) + offset;
    if (!location || index < 0 || index >= siblingIds.length) {
        return null;
    }
    return { ...location.container, afterId: siblingIds.filter(id => id !== itemId)[index - 1] ?? null };
}
