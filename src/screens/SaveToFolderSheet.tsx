import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderX from 'lucide-react-native/icons/folder-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { SavePageForm } from '../components/folders/SavePageForm';
import { ItemRow } from '../components/ItemRow';
import { RowGroup } from '../components/RowGroup';
import { ScrollBody } from '../components/ScrollBody';
import { SheetFrame } from '../components/SheetFrame';
import { TabIcon } from '../components/sidebar/TabIcon';
import { StatusMessage } from '../components/StatusMessage';
import { useAppDispatch, useAppSelector, useAppStore } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { selectShownPage } from '../store/browsing/shownPageSelectors';
import type { AppThunk, RootState } from '../store/core/types';
import { removeSavedPage, saveLink, saveShownPage, saveTab, type SaveRequest } from '../store/sidebar/savedPageThunks';
import { selectSavedLocationName, selectSavedTab } from '../store/tabs/folderSelectors';
import type { Tab } from '../types/records';
import type { RouteParams, ScreenProps } from '../types/routes';
import type { SavablePage } from '../types/sidebar';
import { formatPageTitle } from '../utils/records/tabs';

interface SaveSubject {
    page: SavablePage;
    /** The tab under which `page` is already saved. */
    savedTab: Tab | undefined;
    savePage: (request: SaveRequest) => AppThunk<Promise<boolean>>;
}

/** Undefined for a tab that is closed or private. */
function selectSaveSubject(state: RootState, params: RouteParams['SaveToFolder']): SaveSubject | undefined {
    if ('url' in params) {
        const savedTab = selectSavedTab(state, params);
        return { page: params, savedTab, savePage: request => saveLink(params.url, request, params.title) };
    }
    const { tabId, usesShownPage } = params;
    const tab = state.records.tabs.get(tabId);
    const listedPage = tab && { spaceId: tab.spaceId, url: tab.savedUrl ?? tab.url, title: tab.title };
    const page = usesShownPage ? selectShownPage(state, tabId) : listedPage;
    return (
        page && {
            page,
            savedTab: selectSavedTab(state, page, tabId),
            savePage: request => saveShownPage(tabId, page, request),
        }
    );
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
    // Read once: saving changes the tab's state while the sheet is still closing.
    const [subject] = useState(() => selectSaveSubject(store.getState(), route.params));
    const [isMoving, setIsMoving] = useState(false);

    if (!subject) {
        return (
            <SheetFrame title="Save to Folder" onClose={navigation.goBack}>
                <StatusMessage icon={FolderX} title="Nothing to save" message="Open the page in a Space to save it." />
            </SheetFrame>
        );
    }
    const { page, savedTab, savePage } = subject;
    if (!savedTab) {
        const lastFolderId = store.getState().settings.lastFolderIdBySpaceId[page.spaceId] ?? null;
        return (
            <SavePageForm sheetTitle="Save to Folder" page={page} initialFolderId={lastFolderId} savePage={savePage} />
        );
    }
    return isMoving ? (
        <SavePageForm
            sheetTitle="Move Saved Page"
            page={savedTab}
            initialFolderId={savedTab.folderId}
            savePage={request => saveTab(savedTab.id, request)}
        />
    ) : (
        <AlreadySavedSheet tab={savedTab} onMove={() => setIsMoving(true)} />
    );
}
