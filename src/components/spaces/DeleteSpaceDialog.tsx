import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import type { SpaceContentCounts } from '../../store/spaces/spaceDataOwner';
import { formatCount } from '../../utils/formatCount';
import { ActionButton } from '../ActionButton';
import { AlertDialog } from '../AlertDialog';
import { AppText } from '../AppText';
import { listContentPhrases } from './contentPhrases';

interface DeleteSpaceDialogProps {
    spaceName: string;
    counts: SpaceContentCounts;
    downloadCount: number;
    onBackUp: () => void;
    onExportLogins: () => void;
    onConfirm: () => Promise<unknown>;
    onCancel: () => void;
}

/** Counts what deleting a Space erases, and offers to back it up or export its logins first. */
export function DeleteSpaceDialog({
    spaceName,
    counts,
    downloadCount,
    onBackUp,
    onExportLogins,
    onConfirm,
    onCancel,
}: DeleteSpaceDialogProps): ReactNode {
    const downloadPhrases = downloadCount > 0 ? [formatCount(downloadCount, 'download')] : [];
    const contents = [...listContentPhrases(counts), ...downloadPhrases, 'cookies and website data'].join(', ');
    return (
        <AlertDialog
            title={`Delete ${spaceName}?`}
            message={`This erases its ${contents}. It can't be undone.`}
            onCancel={onCancel}
            actions={[
                { label: 'Cancel', onPress: onCancel },
                { label: 'Delete', variant: 'destructive', onPress: onConfirm },
            ]}>
            {counts.loginCount > 0 && (
                <>
                    <AppText tone="danger">Passwords never sync. Without a backup, this is their only copy.</AppText>
                    <ActionButton label="Export Passwords" icon={FileUp} variant="secondary" onPress={onExportLogins} />
                </>
            )}
            <ActionButton label="Back Up First" icon={DatabaseBackup} variant="secondary" onPress={onBackUp} />
            {downloadCount > 0 && (
                <AppText variant="caption" tone="secondaryText">
                    A backup holds no downloads. Save the ones you need from Downloads.
                </AppText>
            )}
        </AlertDialog>
    );
}
