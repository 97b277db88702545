import { useDialogs } from '../../context/DialogsContext';
import { createFolder } from '../../store/sidebar/folderThunks';
import { validateFolderName } from '../../utils/sidebar/folders';
import { useAppDispatch } from '../storeHooks';

export const FOLDER_NAME_FIELD = { fieldLabel: 'Folder name', validateText: validateFolderName };

/** Returns a function that asks for a name and creates a folder. It resolves the folder's id, or null. */
export function useFolderPrompt(spaceId: string): (parentId: string | null) => Promise<string | null> {
    const dispatch = useAppDispatch();
    const dialogs = useDialogs();
    return async parentId => {
        const title = parentId === null ? 'New Folder' : 'New Subfolder';
        const name = await dialogs.askForText({ ...FOLDER_NAME_FIELD, title, confirmLabel: 'Create' });
        return name === null ? null : dispatch(createFolder(spaceId, parentId, name));
    };
}
