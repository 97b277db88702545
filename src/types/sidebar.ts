import type { Tab } from './records';

/** The fields that say where a tab is listed. Browsing changes none of them. */
export type TabPlacement = Pick<Tab, 'id' | 'spaceId' | 'state' | 'folderId' | 'order' | 'splitGroupId' | 'splitIndex'>;

/** A list of siblings. `folderId` null is the root of the folder tree. */
export type Container = { kind: 'pinned' } | { kind: 'today' } | { kind: 'folder'; folderId: string | null };

/** `afterId` null is the first position. Without it, items go to the top of Today and to the end of other lists. */
export type ContainerPosition = Container & { afterId?: string | null };

/** In another Space, a Today tab goes to Today, a saved page to Pinned and a folder to the root. */
export type MoveTarget = ContainerPosition | { kind: 'space'; spaceId: string };

/** A tab, the page that it shows, or a link. */
export type SavablePage = Pick<Tab, 'spaceId' | 'url' | 'title'>;

export interface RowLocation {
    container: Container;
    /** The number of enclosing folders. */
    depth: number;
}

/**
 * A tab, or the Split View group whose first Today tab it is. The record itself serves as the row, because allocating
 * an object per tab would dominate the cost of a long list.
 */
export type TabRowModel = Pick<Tab, 'id' | 'state' | 'folderId'> & { kind?: undefined };

export interface FolderRowModel {
    kind: 'folder';
    id: string;
    isCollapsed: boolean;
    /** Includes the pages of subfolders. */
    pageCount: number;
}

export type ItemRowModel = TabRowModel | FolderRowModel;

/** Rows expose ids and no titles or URLs, so that browsing leaves the list's data unchanged. */
export type SidebarRowModel =
    | ItemRowModel
    | { kind: 'heading'; id: string; container: Container }
    | { kind: 'pinnedTiles'; id: string; tabIds: string[] };
