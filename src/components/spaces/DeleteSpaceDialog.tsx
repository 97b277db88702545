import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import type { SpaceContentCounts } from '../../store/spaces/spaceDataOwner';
import { formatCount } from '../../utils/formatCount';
import { ActionButton } from '../ActionButton';
import { AlertDialog } from '../AlertDialog';
import { AppText } from '../AppText';

const CONTENT_NOUNS: [keyof SpaceContentCounts, string][] = [
    ['tabCount', 'tab'],
    ['savedPageCount', 'saved page'],
    ['folderCount', 'folder'],
    ['archivedTabCount', 'archived tab'],
    ['historyEntryCount', 'visited page'],
    ['loginCount', 'saved login'],
    ['permissionCount', 'site setting'],
    ['linkRuleCount', 'link rule'],
];

interface DeleteSpaceDialogProps {
    spaceName: string;
    counts: SpaceContentCounts;
    onExportLogins: () => void;
    onConfirm: () => Promise<unknown>;
    onCancel: () => void;
}

/** Counts what deleting a Space erases, and offers to export its logins first. */
export function DeleteSpaceDialog({
    spaceName,
    counts,
    onExportLogins,
    onConfirm,
    onCancel,
}: DeleteSpaceDialogProps): ReactNode {
    const countPhrases = CONTENT_NOUNS.filter(([key]) => counts[key] > 0).map(([key, noun]) =>
        formatCount(counts[key], noun),
    );
    const contents = [...countPhrases, 'cookies and website data'].join(', ');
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
                    <AppText tone="danger">Passwords never sync, so this is the only copy of these logins.</AppText>
                    <ActionButton label="Export Passwords" icon={FileUp} variant="secondary" onPress={onExportLogins} />
                </>
            )}
        </AlertDialog>
    );
}
