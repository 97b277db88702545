import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useDialogs } from '../../context/DialogsContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useReportedAction } from '../../hooks/useReportedAction';
import { deleteSpace } from '../../store/app/spaceDeletion';
import { countSpaceContents } from '../../store/backup/spaceDataOwners';
import { listDownloadedFiles } from '../../store/downloads/downloadedFileThunks';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { DeleteSpaceDialog } from './DeleteSpaceDialog';

interface DeleteSpaceRowProps {
    spaceId: string;
    spaceName: string;
}

/** Deletes a Space after a confirmation that counts its contents. */
export function DeleteSpaceRow({ spaceId, spaceName }: DeleteSpaceRowProps): ReactNode {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const dialogs = useDialogs();
    const runAction = useReportedAction();
    const isLastSpace = useAppSelector(state => state.records.spaces.size === 1);

    const askToDelete = async (): Promise<void> => {
        const counts = await dispatch(countSpaceContents(spaceId));
        const downloadedFiles = await dispatch(listDownloadedFiles({ spaceId, isPrivate: false }));
        dialogs.showDialog(closeDialog => (
            <DeleteSpaceDialog
                spaceName={spaceName}
                counts={counts}
                downloadCount={downloadedFiles.length}
                onBackUp={() => {
                    closeDialog();
                    navigation.navigate('Backup', { spaceId });
                }}
                onExportLogins={() => {
                    closeDialog();
                    navigation.navigate('Passwords', { spaceId, startsExport: true });
                }}
                onConfirm={() => dispatch(deleteSpace(spaceId)).finally(closeDialog)}
                onCancel={closeDialog}
            />
        ));
    };

    return (
        <RowGroup footnote={isLastSpace ? "Your last Space can't be deleted. Add another one first." : undefined}>
            <ItemRow
                title="Delete Space"
                icon={Trash}
                isDestructive={!isLastSpace}
                isDisabled={isLastSpace}
                onPress={() => runAction(askToDelete, "Couldn't read what this Space holds.")}
            />
        </RowGroup>
    );
}
