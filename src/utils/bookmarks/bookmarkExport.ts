import type { BookmarkNode } from '../../types/bookmarks';
import { getChildren, isFolder, type FolderTree, type TreeItem } from '../sidebar/folderTree';

/** Lists a Space's pins, then its folders. A page has the URL that it was saved under, wherever it has browsed since. */
export function toBookmarkNodes(tree: FolderTree): BookmarkNode[] {
    const convertItem = (item: TreeItem): BookmarkNode =>
        isFolder(item)
            ? { name: item.name, children: getChildren(tree, item.id).map(convertItem) }
            : { title: item.title, url: item.savedUrl ?? item.url };
    return [...tree.pinnedTabs, ...tree.rootFolders].map(convertItem);
}
