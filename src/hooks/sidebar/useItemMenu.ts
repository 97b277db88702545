import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import SquareStack from 'lucide-react-native/icons/square-stack';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Ungroup from 'lucide-react-native/icons/ungroup';
import { useDialogs, type MenuItem, type MenuOptions } from '../../context/DialogsContext';
import { changeTabUrl, renameTab } from '../../store/browsing/editTabThunks';
import { selectHasLeftSavedUrl } from '../../store/browsing/shownPageSelectors';
import { openFolderPages, sortFolderByName } from '../../store/sidebar/folderContentThunks';
import { renameFolder, setFolderCollapsed } from '../../store/sidebar/folderThunks';
import { deleteTab } from '../../store/sidebar/removalThunks';
import { pinTab, unpinTab } from '../../store/sidebar/savedPageThunks';
import { selectGroupTabs } from '../../store/sidebar/sidebarSelectors';
import { multiSelectEnded } from '../../store/sidebar/sidebarSlice';
import { dissolveSplitView } from '../../store/splitGroups/splitGroupThunks';
import type { Folder, Tab } from '../../types/records';
import { formatPageTitle, isPinnedTab } from '../../utils/records/tabs';
import { isFolder, type TreeItem } from '../../utils/sidebar/folderTree';
import { toReadableUrl } from '../../utils/textSearch';
import { parseWebAddress } from '../../utils/url/addressInput';
import { isStorableUrl, stripCredentials } from '../../utils/url/url';
import { useAppDispatch, useAppStore } from '../storeHooks';
import { useAppNavigation } from '../useAppNavigation';
import { useArchivePrompt } from './useArchivePrompt';
import { FOLDER_NAME_FIELD, useFolderPrompt } from './useFolderPrompt';
import { listSavedUrlActions } from './useTabRow';

const RENAME_ITEM = { label: 'Rename', icon: Pencil };
const DELETE_ITEM = { label: 'Delete', icon: Trash2, isDestructive: true };

/** Returns null unless `text` is an http(s) address that can be stored. */
function parseStorableAddress(text: string): string | null {
    const url = parseWebAddress(text);
    return url && isStorableUrl(url) ? stripCredentials(url) : null;
}

function useFolderMenu(spaceId: string): (folder: Folder) => MenuOptions {
    const dispatch = useAppDispatch();
    const dialogs = useDialogs();
    const askToCreateFolder = useFolderPrompt(spaceId);
    const askToArchive = useArchivePrompt(spaceId);

    const askForName = async ({ id, name: initialText }: Folder): Promise<void> => {
        const request = { ...FOLDER_NAME_FIELD, title: 'Rename Folder', confirmLabel: 'Save', initialText };
        const name = await dialogs.askForText(request);
        if (name !== null) {
            await dispatch(renameFolder(id, name));
        }
    };
    const addSubfolder = async ({ id }: Folder): Promise<void> => {
        if (await askToCreateFolder(id)) {
            await dispatch(setFolderCollapsed(id, false));
        }
    };
    return folder => ({
        title: folder.name,
        items: [
            { label: 'Open All', icon: SquareStack, onPress: () => dispatch(openFolderPages(folder)) },
            { label: 'Sort by Name', icon: ArrowDownAZ, onPress: () => dispatch(sortFolderByName(folder)) },
            { ...RENAME_ITEM, onPress: () => askForName(folder) },
            { label: 'New Subfolder', icon: FolderPlus, onPress: () => addSubfolder(folder) },
            { ...DELETE_ITEM, onPress: () => askToArchive([folder]) },
        ],
    });
}

function useTabMenu(spaceId: string): (tab: Tab) => MenuOptions {
    const dispatch = useAppDispatch();
    const store = useAppStore();
    const navigation = useAppNavigation();
    const dialogs = useDialogs();

    const askForTitle = async (tab: Tab): Promise<void> => {
        const request = { title: 'Rename', fieldLabel: 'Title', confirmLabel: 'Save', initialText: tab.title };
        const title = await dialogs.askForText(request);
        if (title !== null) {
            await dispatch(renameTab(tab.id, title));
        }
    };
    const askForAddress = async (tab: Tab): Promise<void> => {
        const text = await dialogs.askForText({
            title: 'Edit Address',
            fieldLabel: 'Address',
            confirmLabel: 'Save',
            initialText: tab.savedUrl ?? tab.url,
            isAddress: true,
            validateText: typedText =>
                parseStorableAddress(typedText) ? null : 'Enter a web address, such as example.com.',
        });
        const url = text && parseStorableAddress(text);
        if (url) {
            await dispatch(changeTabUrl(tab.id, url));
        }
    };
    return tab => {
        const { id: tabId, splitGroupId } = tab;
        const groupTabs = selectGroupTabs(store.getState(), tabId);
        const deleteItem: MenuItem = { ...DELETE_ITEM, onPress: () => dispatch(deleteTab(spaceId, tabId)) };
        const pinItem: MenuItem = isPinnedTab(tab)
            ? { label: 'Unpin', icon: PinOff, onPress: () => dispatch(unpinTab(tabId)) }
            : { label: 'Pin', icon: Pin, onPress: () => dispatch(pinTab(tabId)) };
        const isGrouped = splitGroupId !== null && groupTabs.length > 1;
        const groupItems: MenuItem[] = isGrouped
            ? [{ label: 'Separate Tabs', icon: Ungroup, onPress: () => dispatch(dissolveSplitView(splitGroupId)) }]
            : [];
        if (isGrouped && tab.state === 'today') {
            return {
                title: 'Split View',
                subtitle: groupTabs.map(formatPageTitle).join(', '),
                items: [pinItem, ...groupItems, deleteItem],
            };
        }
        return {
            title: formatPageTitle(tab),
            subtitle: toReadableUrl(tab.savedUrl ?? tab.url),
            items: [
                ...(selectHasLeftSavedUrl(store.getState(), tabId) ? listSavedUrlActions(dispatch, tabId) : []),
                pinItem,
                {
                    label: 'Save to Folder',
                    icon: FolderInput,
                    onPress: () => navigation.navigate('SaveToFolder', { tabId }),
                },
                { ...RENAME_ITEM, onPress: () => askForTitle(tab) },
                { label: 'Edit Address', icon: Link, onPress: () => askForAddress(tab) },
                ...groupItems,
                deleteItem,
            ],
        };
    };
}

/** Returns a function that shows the actions for a single checked item. Choosing one ends multi-select. */
export function useItemMenu(spaceId: string): (item: TreeItem) => void {
    const dispatch = useAppDispatch();
    const dialogs = useDialogs();
    const buildFolderMenu = useFolderMenu(spaceId);
    const buildTabMenu = useTabMenu(spaceId);
    return item => {
        const menu = isFolder(item) ? buildFolderMenu(item) : buildTabMenu(item);
        const items = menu.items.map(menuItem => ({
            ...menuItem,
            onPress() {
                dispatch(multiSelectEnded());
                menuItem.onPress();
            },
        }));
        dialogs.showMenu({ ...menu, items });
    };
}
