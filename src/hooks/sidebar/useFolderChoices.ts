import { useMemo, useState } from 'react';
import { selectRecentFolderIds } from '../../store/tabs/folderSelectors';
import { selectSpaceContents } from '../../store/tabs/spaceContentsSelectors';
import { toggleSetMember } from '../../utils/collections';
import { listFolderChoices, type FolderChoice } from '../../utils/sidebar/folders';
import { listAncestorIds, type FolderTree } from '../../utils/sidebar/folderTree';
import { useAppSelector, useAppStore } from '../storeHooks';

/** A tree of this size fits a sheet, so it starts expanded and needs no list of recent folders. */
const MAX_SMALL_TREE_FOLDER_COUNT = 6;
const MAX_RECENT_FOLDER_COUNT = 3;

interface FolderChoiceOptions {
    spaceId: string;
    query: string;
    selectedFolderId?: string | null;
    excludedIds?: string[];
}

interface FolderChoices {
    tree: FolderTree;
    /** The matches of a search, or else the folders that no collapsed folder hides. */
    choices: FolderChoice[];
    recentChoices: FolderChoice[];
    expandedIds: ReadonlySet<string>;
    toggleFolder(folderId: string): void;
    expandAncestors(folderId: string): void;
}

/** The rows of the folder picker. Which folders it has expanded is independent of the sidebar. */
export function useFolderChoices({
    spaceId,
    query,
    selectedFolderId,
    excludedIds,
}: FolderChoiceOptions): FolderChoices {
    const { getState } = useAppStore();
    const tree = useAppSelector(state => selectSpaceContents(state, spaceId));
    const isSmallTree = tree.foldersById.size <= MAX_SMALL_TREE_FOLDER_COUNT;
    // Read once, so that choosing a folder does not reorder the rows.
    const [recentIds] = useState(() =>
        isSmallTree
            ? []
            : selectRecentFolderIds(getState(), spaceId, selectedFolderId).slice(0, MAX_RECENT_FOLDER_COUNT),
    );
    const [expandedIds, setExpandedIds] = useState(
        () => new Set(isSmallTree ? tree.foldersById.keys() : listAncestorIds(tree, selectedFolderId ?? '')),
    );
    const matches = useMemo(() => listFolderChoices(tree, query, excludedIds), [tree, query, excludedIds]);
    const choices = useMemo(
        () =>
            query === ''
                ? matches.filter(({ folder }) => listAncestorIds(tree, folder.id).every(id => expandedIds.has(id)))
                : matches,
        [tree, query, matches, expandedIds],
    );
    return {
        tree,
        choices,
        recentChoices: recentIds.flatMap(id => matches.find(({ folder }) => folder.id === id) ?? []),
        expandedIds,
        toggleFolder: folderId => setExpandedIds(toggleSetMember(expandedIds, folderId)),
        expandAncestors(folderId) {
            // `tree` lacks a folder that has just been created.
            const ancestorIds = listAncestorIds(selectSpaceContents(getState(), spaceId), folderId);
            setExpandedIds(previousIds => new Set([...previousIds, ...ancestorIds]));
        },
    };
}
