import Pin from 'lucide-react-native/icons/pin';
import { useState, type ReactNode } from 'react';
import { MAX_TITLE_LENGTH } from '../../constants/pageLimits';
import { SECTION_TITLES } from '../../constants/sidebar';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { AppThunk } from '../../store/core/types';
import type { SaveRequest } from '../../store/sidebar/savedPageThunks';
import type { SavablePage } from '../../types/sidebar';
import { formatHost } from '../../utils/url/url';
import { FormField } from '../FormField';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { SaveAction } from '../SaveAction';
import { SheetFrame } from '../SheetFrame';
import { FolderPicker } from './FolderPicker';

interface SavePageFormProps {
    sheetTitle: string;
    page: SavablePage;
    /** Null selects Pinned. */
    initialFolderId: string | null;
    savePage: (request: SaveRequest) => AppThunk<Promise<boolean>>;
}

/** The sheet in which the user gives a page its title and chooses its folder. */
export function SavePageForm({ sheetTitle, page, initialFolderId, savePage }: SavePageFormProps): ReactNode {
    const { spaceId } = page;
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const [title, setTitle] = useState(page.title);
    const [chosenFolderId, setChosenFolderId] = useState(initialFolderId);
    const markSaved = useDiscardGuard(title !== page.title);
    // The last used folder may have been deleted, or moved to another Space.
    const chosenFolder = useAppSelector(({ records }) => records.folders.get(chosenFolderId ?? ''));
    const folder = chosenFolder?.spaceId === spaceId ? chosenFolder : undefined;
    const folderId = folder?.id ?? null;

    const submitForm = async (): Promise<void> => {
        if (await dispatch(savePage({ spaceId, folderId, title }))) {
            markSaved();
            navigation.goBack();
        }
    };
    const header = (
        <>
            <FormField
                label="Title"
                value={title}
                placeholder={formatHost(page.url)}
                maxLength={MAX_TITLE_LENGTH}
                enterKeyHint="done"
                onChangeText={setTitle}
            />
            <RowGroup>
                <ItemRow
                    title="Pinned"
                    icon={Pin}
                    kind="radio"
                    isChecked={folderId === null}
                    onPress={() => setChosenFolderId(null)}
                />
            </RowGroup>
        </>
    );
    return (
        <SheetFrame
            title={sheetTitle}
            subtitle={`In ${folder?.name ?? SECTION_TITLES.pinned}`}
            trailing={<SaveAction onPress={submitForm} />}
            onClose={navigation.goBack}>
            <FolderPicker
                spaceId={spaceId}
                selectedFolderId={folderId}
                header={header}
                onChooseFolder={setChosenFolderId}
            />
        </SheetFrame>
    );
}
