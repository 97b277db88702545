import Archive from 'lucide-react-native/icons/archive';
import Columns2 from 'lucide-react-native/icons/columns-2';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { listSavedUrlActions } from '../../hooks/sidebar/useTabRow';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSheetDispatch } from '../../hooks/useSheetDispatch';
import { selectHasLeftSavedUrl } from '../../store/browsing/shownPageSelectors';
import { closeRow } from '../../store/sidebar/rowThunks';
import { pinShownPage, unpinTab } from '../../store/sidebar/savedPageThunks';
import { selectCurrentSplitGroup } from '../../store/splitGroups/splitGroupSelectors';
import { removeFromSplitView } from '../../store/splitGroups/splitGroupThunks';
import { selectCurrentTab } from '../../store/tabs/tabSelectors';
import { isPinnedTab, isPrivateTab, isSavedTab } from '../../utils/records/tabs';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { ActionGrid, type GridAction } from './ActionGrid';

/** The page menu's actions that save, group and close the page on screen. A private tab can only be closed. */
export function TabActions(): ReactNode {
    const navigation = useAppNavigation();
    const closeAndDispatch = useSheetDispatch();
    const tab = useAppSelector(selectCurrentTab);
    const isGrouped = useAppSelector(state => selectCurrentSplitGroup(state) !== undefined);
    const hasLeftSavedUrl = useAppSelector(state => tab !== undefined && selectHasLeftSavedUrl(state, tab.id));
    if (!tab) {
        return null;
    }
    const tabId = tab.id;
    const closeAction: GridAction = { title: 'Close Tab', icon: X, onPress: () => closeAndDispatch(closeRow(tabId)) };
    if (isPrivateTab(tab)) {
        return (
            <RowGroup>
                <ItemRow {...closeAction} />
            </RowGroup>
        );
    }

    const closeOrArchiveAction = isSavedTab(tab)
        ? closeAction
        : { ...closeAction, title: 'Archive Tab', icon: Archive };
    const ungroupAction: GridAction = {
        title: 'Remove from Split View',
        icon: SquareMinus,
        onPress: () => closeAndDispatch(removeFromSplitView(tabId)),
    };
    const actions: GridAction[] = [
        {
            title: 'Save to Folder',
            icon: FolderPlus,
            onPress: () => navigation.replace('SaveToFolder', { tabId, usesShownPage: true }),
        },
        isPinnedTab(tab) && !hasLeftSavedUrl
            ? { title: 'Unpin', icon: PinOff, onPress: () => closeAndDispatch(unpinTab(tabId)) }
            : { title: 'Pin', icon: Pin, onPress: () => closeAndDispatch(pinShownPage(tabId)) },
        { title: 'Add to Split View', icon: Columns2, onPress: () => navigation.replace('SplitViewChooser') },
        isGrouped ? ungroupAction : closeOrArchiveAction,
    ];
    const savedUrlActions = hasLeftSavedUrl ? listSavedUrlActions(closeAndDispatch, tabId) : [];
    return (
        <>
            <ActionGrid actions={actions} />
            {savedUrlActions.length > 0 && (
                <RowGroup>
                    {savedUrlActions.map(({ label, icon, onPress }) => (
                        <ItemRow key={label} title={label} icon={icon} onPress={onPress} />
                    ))}
                </RowGroup>
            )}
        </>
    );
}
