import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Replace from 'lucide-react-native/icons/replace';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSheetDispatch } from '../../hooks/useSheetDispatch';
import { pinTab, replaceSavedUrl, returnToSavedUrl, unpinTab } from '../../store/tabs/savedPageThunks';
import { selectCurrentTab } from '../../store/tabs/tabSelectors';
import { hasLeftSavedUrl, isPinnedTab, isPrivateTab } from '../../utils/tabs';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';

/** The page menu's ways to keep the current tab. Renders nothing for a private tab. */
export function SavePageRows(): ReactNode {
    const navigation = useAppNavigation();
    const closeAndDispatch = useSheetDispatch();
    const tab = useAppSelector(selectCurrentTab);
    if (!tab || isPrivateTab(tab)) {
        return null;
    }
    const tabId = tab.id;
    const isAwayFromSavedUrl = hasLeftSavedUrl(tab);
    return (
        <RowGroup>
            <ItemRow
                icon={FolderPlus}
                title="Save to Folder"
                kind="link"
                onPress={() => navigation.replace('SaveToFolder', { tabId })}
            />
            {isPinnedTab(tab) ? (
                <ItemRow icon={PinOff} title="Unpin" onPress={() => closeAndDispatch(unpinTab(tabId))} />
            ) : (
                <ItemRow icon={Pin} title="Pin" onPress={() => closeAndDispatch(pinTab(tabId))} />
            )}
            {isAwayFromSavedUrl && (
                <ItemRow
                    icon={Undo2}
                    title="Back to saved page"
                    onPress={() => closeAndDispatch(returnToSavedUrl(tabId))}
                />
            )}
            {isAwayFromSavedUrl && (
                <ItemRow
                    icon={Replace}
                    title="Save current page instead"
                    onPress={() => closeAndDispatch(replaceSavedUrl(tabId))}
                />
            )}
        </RowGroup>
    );
}
