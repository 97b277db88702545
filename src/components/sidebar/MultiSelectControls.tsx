import Archive from 'lucide-react-native/icons/archive';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useArchivePrompt } from '../../hooks/sidebar/useArchivePrompt';
import { useItemMenu } from '../../hooks/sidebar/useItemMenu';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBackHandler } from '../../hooks/useBackHandler';
import { closeItems } from '../../store/sidebar/removalThunks';
import { groupItems } from '../../store/sidebar/rowThunks';
import { selectCheckedItems } from '../../store/sidebar/sidebarSelectors';
import { multiSelectEnded } from '../../store/sidebar/sidebarSlice';
import { isFolder } from '../../utils/sidebar/folderTree';
import { ActionButton } from '../ActionButton';
import { TitleBar } from '../TitleBar';
import { SidebarActionBar, type BarAction } from './SidebarActionBar';

/** The number of checked items, and Done. */
export function MultiSelectHeader(): ReactNode {
    const dispatch = useAppDispatch();
    const itemCount = useAppSelector(state => selectCheckedItems(state).length);
    const endMultiSelect = (): unknown => dispatch(multiSelectEnded());
    useBackHandler(true, endMultiSelect);
    return (
        <TitleBar
            title={itemCount === 0 ? 'Select' : `${itemCount} selected`}
            trailing={<ActionButton label="Done" variant="plain" onPress={endMultiSelect} />}
        />
    );
}

interface MultiSelectBarProps {
    spaceId: string;
}

/** The actions on the checked items. One that is cancelled or fails leaves them checked. */
export function MultiSelectBar({ spaceId }: MultiSelectBarProps): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const askToArchive = useArchivePrompt(spaceId);
    const showItemMenu = useItemMenu(spaceId);
    const items = useAppSelector(selectCheckedItems);
    const itemIds = items.map(({ id }) => id);
    const isDisabled = items.length === 0;

    const endOnSuccess = async (result: Promise<boolean>): Promise<void> => {
        if (await result) {
            dispatch(multiSelectEnded());
        }
    };
    const actions: BarAction[] = [
        {
            title: 'Move',
            icon: FolderInput,
            isDisabled,
            onPress: () => navigation.navigate('MoveItems', { spaceId, itemIds }),
        },
        { title: 'Archive', icon: Archive, isDisabled, onPress: () => endOnSuccess(askToArchive(items)) },
        { title: 'Close', icon: X, isDisabled, onPress: () => endOnSuccess(dispatch(closeItems(spaceId, itemIds))) },
        {
            title: 'Split',
            label: 'Group into Split View',
            icon: Columns2,
            isDisabled: items.length < 2 || items.some(isFolder),
            onPress: () => endOnSuccess(dispatch(groupItems(spaceId, itemIds))),
        },
        { title: 'More', icon: Ellipsis, isDisabled: items.length !== 1, onPress: () => showItemMenu(items[0]) },
    ];
    return <SidebarActionBar actions={actions} />;
}
