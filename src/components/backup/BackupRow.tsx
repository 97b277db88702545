import { useIsFocused } from '@react-navigation/native';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useDateFormats } from '../../hooks/useDateFormats';
import { readBackupStatus, type BackupStatus } from '../../store/backup/backupStatus';
import type { DateFormats } from '../../utils/dateFormats';
import { formatCount } from '../../utils/formatCount';
import { ItemRow } from '../ItemRow';

const statusQuery = readBackupStatus();

function describeStatus({ lastBackupAt, changedPasswordCount }: BackupStatus, { formatDate }: DateFormats): string {
    const passwords = changedPasswordCount > 0 ? formatCount(changedPasswordCount, 'password') : null;
    if (lastBackupAt === null) {
        return passwords ? `No backup yet\n${passwords} only on this device` : 'No backup yet';
    }
    return `Last backup: ${formatDate(lastBackupAt)}\n${passwords ?? 'No passwords'} changed since`;
}

/** The Back Up row of Settings, with the date of the last backup. */
export function BackupRow(): ReactNode {
    const navigation = useAppNavigation();
    const dateFormats = useDateFormats();
    // Backups are made, and passwords edited, on screens above this one.
    const { value: status } = useAsyncValue(statusQuery, Number(useIsFocused()));
    return (
        <ItemRow
            title="Back Up"
            description={status && describeStatus(status, dateFormats)}
            icon={DatabaseBackup}
            kind="link"
            onPress={() => navigation.navigate('Backup', {})}
        />
    );
}
