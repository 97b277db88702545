import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useDialogs, type MenuItem } from '../../context/DialogsContext';
import { useFolderPrompt } from '../../hooks/sidebar/useFolderPrompt';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectPrivateTabIds } from '../../store/browsing/openTabSelectors';
import { privateTabsClosed } from '../../store/selection/privateTabsSlice';
import { multiSelectStarted } from '../../store/sidebar/sidebarSlice';
import { selectCurrentSpace } from '../../store/spaces/spaceSelectors';
import { ActionButton } from '../ActionButton';
import { IconAction } from '../IconAction';
import { TitleBar } from '../TitleBar';

/** The Space's name and its menu. */
export function SpaceHeader(): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const dialogs = useDialogs();
    const { id: spaceId, name } = useAppSelector(selectCurrentSpace);
    const askToCreateFolder = useFolderPrompt(spaceId);
    const items: MenuItem[] = [
        { label: 'New Folder', icon: FolderPlus, onPress: () => askToCreateFolder(null) },
        { label: 'Select', icon: CircleCheck, onPress: () => dispatch(multiSelectStarted([])) },
        { label: 'Bookmarks', icon: Bookmark, onPress: () => navigation.navigate('Bookmarks', { spaceId }) },
        {
            label: 'Space Settings',
            icon: SlidersHorizontal,
            onPress: () => navigation.navigate('SpaceSettings', { spaceId }),
        },
    ];
    const showMenu = (): void => dialogs.showMenu({ title: name, items });
    return <TitleBar title={name} trailing={<IconAction icon={Ellipsis} label="Space menu" onPress={showMenu} />} />;
}

/** The title of Private Browsing, with Close All while it has tabs. */
export function PrivateHeader(): ReactNode {
    const dispatch = useAppDispatch();
    const tabIds = useAppSelector(selectPrivateTabIds);
    const closeTabs = (): unknown => dispatch(privateTabsClosed(tabIds));
    return (
        <TitleBar
            title="Private"
            trailing={tabIds.length > 0 && <ActionButton label="Close All" variant="plain" onPress={closeTabs} />}
        />
    );
}
