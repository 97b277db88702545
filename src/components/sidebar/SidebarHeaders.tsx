import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import PanelLeftClose from 'lucide-react-native/icons/panel-left-close';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useDialogs, type MenuItem } from '../../context/DialogsContext';
import { usePeekControls } from '../../hooks/browser/usePeekControls';
import { useFolderPrompt } from '../../hooks/sidebar/useFolderPrompt';
import { useSidebar } from '../../hooks/sidebar/useSidebar';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectPrivateTabIds } from '../../store/browsing/openTabSelectors';
import { privateTabsClosed } from '../../store/selection/privateTabsSlice';
import { multiSelectStarted } from '../../store/sidebar/sidebarSlice';
import { selectCurrentSpaceId, selectSpaceName } from '../../store/spaces/spaceSelectors';
import { ActionButton } from '../ActionButton';
import { IconAction } from '../IconAction';
import { TitleBar } from '../TitleBar';

function SidebarHeader({ title, children }: { title: string; children: ReactNode }): ReactNode {
    const { isDrawer, canClose, closeSidebar } = useSidebar();
    const actions = (
        <>
            {children}
            {canClose && <IconAction icon={PanelLeftClose} label="Close sidebar" onPress={closeSidebar} />}
        </>
    );
    return <TitleBar title={title} takesFocus={isDrawer} trailing={actions} />;
}

/** The Space's name and its menu. */
export function SpaceHeader(): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const dialogs = useDialogs();
    const spaceId = useAppSelector(selectCurrentSpaceId);
    const name = useAppSelector(state => selectSpaceName(state, spaceId));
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
    return (
        <SidebarHeader title={name}>
            <IconAction icon={Ellipsis} label="Space menu" onPress={showMenu} />
        </SidebarHeader>
    );
}

/** The title of Private Browsing, with Close All while it has tabs. */
export function PrivateHeader(): ReactNode {
    const dispatch = useAppDispatch();
    const tabIds = useAppSelector(selectPrivateTabIds);
    const peek = usePeekControls();
    const closeTabs = (): unknown => peek.requestTabsClose(tabIds, () => dispatch(privateTabsClosed(tabIds)));
    return (
        <SidebarHeader title="Private">
            {tabIds.length > 0 && <ActionButton label="Close All" variant="plain" onPress={closeTabs} />}
        </SidebarHeader>
    );
}
