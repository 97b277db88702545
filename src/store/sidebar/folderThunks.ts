import type { ChangeOrigin, Folder } from '../../types/records';
import { createRootFolder } from '../../utils/sidebar/folders';
import { filterTabs, isFolder } from '../../utils/sidebar/folderTree';
import { assignPositions } from '../../utils/sidebar/moveRules';
import type { AppThunk } from '../core/types';
import { commitChanges } from '../records/commitChanges';
import { requireSpace } from '../spaces/spaceThunks';
import { selectSpaceContents } from '../tabs/spaceContentsSelectors';

/** Adds a folder at the end of `parentId`, or of the root if that is null. Resolves its id, or null on failure. */
export function createFolder(spaceId: string, parentId: string | null, name: string): AppThunk<Promise<string | null>> {
    return async dispatch => {
        const folder = createRootFolder(spaceId, name.trim());
        const changes = await dispatch(
            commitChanges((state, now) => {
                const tree = selectSpaceContents(state, requireSpace(state, spaceId).id);
                const items = assignPositions(tree, [folder], { kind: 'folder', folderId: parentId }, now);
                return { folders: items.filter(isFolder), tabs: filterTabs(items) };
            }),
        );
        return changes && folder.id;
    };
}

function updateFolder(folderId: string, fields: Partial<Folder>, origin: ChangeOrigin): AppThunk<Promise<unknown>> {
    return commitChanges(
        state => {
            const folder = state.records.folders.get(folderId);
            return folder ? { folders: [{ ...folder, ...fields }] } : {};
        },
        { origin },
    );
}

export function renameFolder(folderId: string, name: string): AppThunk<Promise<unknown>> {
    return updateFolder(folderId, { name: name.trim() }, 'user');
}

export function setFolderCollapsed(folderId: string, isCollapsed: boolean): AppThunk<Promise<unknown>> {
    return updateFolder(folderId, { isCollapsed }, 'passive');
}
