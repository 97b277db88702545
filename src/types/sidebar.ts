/** A list of siblings. `folderId` null is the root of the folder tree. */
export type Container = { kind: 'pinned' } | { kind: 'today' } | { kind: 'folder'; folderId: string | null };

/** `afterId` null is the first position. Without it, items go to the top of Today and to the end of other lists. */
export type ContainerPosition = Container & { afterId?: string | null };

/** In another Space, a Today tab goes to Today, a saved page to Pinned and a folder to the root. */
export type MoveTarget = ContainerPosition | { kind: 'space'; spaceId: string };

/** Sibling rows share one instance. */
export interface RowLocation {
    container: Container;
    /** The number of enclosing folders. */
    depth: number;
}

/** A tab, or the Split View group whose first tab has `id`. */
export interface TabRowModel {
    kind: 'tab';
    id: string;
    location: RowLocation;
}

export interface FolderRowModel {
    kind: 'folder';
    id: string;
    location: RowLocation;
    isCollapsed: boolean;
    /** Includes the pages of subfolders. */
    pageCount: number;
}

export type ItemRowModel = TabRowModel | FolderRowModel;

/** Rows hold ids and no titles or URLs, so that browsing leaves the list's data unchanged. */
export type SidebarRowModel =
    | ItemRowModel
    | { kind: 'heading'; id: string; container: Container }
    | { kind: 'pinnedTiles'; id: string; tabIds: string[] }
    | { kind: 'newTab'; id: string };
