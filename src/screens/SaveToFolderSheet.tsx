import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderX from 'lucide-react-native/icons/folder-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { SavePageForm, type SavablePage } from '../components/folders/SavePageForm';
import { ItemRow } from '../components/ItemRow';
import { RowGroup } from '../components/RowGroup';
import { ScrollBody } from '../components/ScrollBody';
import { SheetFrame } from '../components/SheetFrame';
import { TabIcon } from '../components/sidebar/TabIcon';
import { StatusMessage } from '../components/StatusMessage';
import { useAppDispatch, useAppSelector, useAppStore } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import type { RootState } from '../store/core/types';
import { removeSavedPage } from '../store/sidebar/savedPageThunks';
import { selectSavedLocationName, selectSavedTab } from '../store/tabs/folderSelectors';
import type { Tab } from '../types/records';
import type { RouteParams, ScreenProps } from '../types/routes';
import { formatPageTitle } from '../utils/records/tabs';

interface SaveSubject {
    /** Undefined for a tab that is closed or private. */
    page: SavablePage | undefined;
    savedTab: Tab | undefined;
    lastFolderId: string | undefined;
}

function selectSaveSubject(state: RootState, params: RouteParams['SaveToFolder']): SaveSubject {
    const page = 'tabId' in params ? state.records.tabs.get(params.tabId) : params;
    return {
        page,
        savedTab: page && selectSavedTab(state, page),
        lastFolderId: page && state.settings.lastFolderIdBySpaceId[page.spaceId],
    };
}

function AlreadySavedSheet({ tab, onMove }: { tab: Tab; onMove: () => void }): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const locationName = useAppSelector(state => selectSavedLocationName(state, tab.spaceId, tab.folderId));
    const removePage = (): void => {
        navigation.goBack();
        dispatch(removeSavedPage(tab));
    };
    return (
        <SheetFrame title="Already Saved" onClose={navigation.goBack}>
            <ScrollBody>
                <RowGroup>
                    <ItemRow
                        title={formatPageTitle(tab)}
                        description={`In ${locationName}`}
                        isSingleLine
                        leading={<TabIcon tab={tab} size={32} />}
                    />
                </RowGroup>
                <RowGroup>
                    <ItemRow title="Move" icon={FolderInput} onPress={onMove} />
                    <ItemRow title="Remove" icon={Trash2} isDestructive onPress={removePage} />
                </RowGroup>
            </ScrollBody>
        </SheetFrame>
    );
}

/** Saves a tab or a link. For a page that is already saved, it says where, and offers Move or Remove. */
export function SaveToFolderSheet({ navigation, route }: ScreenProps<'SaveToFolder'>): ReactNode {
    const store = useAppStore();
    // Read once: saving changes the tab's id and state while the sheet is still closing.
    const [{ page, savedTab, lastFolderId }] = useState(() => selectSaveSubject(store.getState(), route.params));
    const [isMoving, setIsMoving] = useState(false);

    if (!page) {
        return (
            <SheetFrame title="Save to Folder" onClose={navigation.goBack}>
                <StatusMessage icon={FolderX} title="Nothing to save" message="Open the page in a Space to save it." />
            </SheetFrame>
        );
    }
    if (!savedTab) {
        return <SavePageForm sheetTitle="Save to Folder" page={page} initialFolderId={lastFolderId ?? null} />;
    }
    return isMoving ? (
        <SavePageForm sheetTitle="Move Saved Page" page={savedTab} initialFolderId={savedTab.folderId} />
    ) : (
        <AlreadySavedSheet tab={savedTab} onMove={() => setIsMoving(true)} />
    );
}
