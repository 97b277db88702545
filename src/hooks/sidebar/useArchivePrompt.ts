import { useDialogs } from '../../context/DialogsContext';
import { archiveItems, selectAffectedItems } from '../../store/sidebar/removalThunks';
import { formatCount } from '../../utils/formatCount';
import { filterTabs, isFolder, type TreeItem } from '../../utils/sidebar/folderTree';
import { useAppDispatch, useAppStore } from '../storeHooks';

/** Returns a function that archives items, asking first if that deletes a folder. It resolves whether it did. */
export function useArchivePrompt(spaceId: string): (items: TreeItem[]) => Promise<boolean> {
    const dispatch = useAppDispatch();
    const store = useAppStore();
    const dialogs = useDialogs();

    return async items => {
        const folders = items.filter(isFolder);
        if (folders.length > 0) {
            const folderIds = folders.map(({ id }) => id);
            const pageCount = filterTabs(selectAffectedItems(store.getState(), spaceId, folderIds)).length;
            const pages =
                pageCount === 0 ? 'no pages' : `${formatCount(pageCount, 'page')}, which will go to the Archive`;
            const isConfirmed = await dialogs.askConfirmation({
                title: folders.length === 1 ? `Delete “${folders[0].name}”?` : `Delete ${folders.length} folders?`,
                message: `${folders.length === 1 ? 'It holds' : 'They hold'} ${pages}.`,
                confirmLabel: 'Delete',
                isDestructive: true,
            });
            if (!isConfirmed) {
                return false;
            }
        }
        const itemIds = items.map(({ id }) => id);
        return dispatch(archiveItems(spaceId, itemIds));
    };
}
