import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { RestoreSummary } from '../../store/app/restoreBackup';
import type { BackupSummary } from '../../store/backup/createBackup';
import { formatCount } from '../../utils/formatCount';
import type { StatusMessageProps } from '../StatusMessage';

export function describeBackup({ spaceCount, unreadableCount }: BackupSummary): StatusMessageProps {
    const advice = 'Keep the file somewhere other than this device. You need its passphrase to restore it.';
    if (unreadableCount > 0) {
        const loss = `Atoll couldn't read ${formatCount(unreadableCount, 'item')} on this device, such as a password or a note. Everything else is in the backup.`;
        return { icon: TriangleAlert, title: 'Backed up, but not everything', message: `${loss} ${advice}` };
    }
    return { icon: CircleCheck, title: `Backed up ${formatCount(spaceCount, 'Space')}`, message: advice };
}

export function describeRestore(
    { conflictCount, stopMessage }: RestoreSummary,
    spaceNames: string[],
): StatusMessageProps {
    const sentences = [
        stopMessage,
        spaceNames.length > 0
            ? `Added ${spaceNames.join(', ')}. Sites will ask you to sign in again.`
            : 'No Space was added.',
        conflictCount > 0 &&
            `Left out ${formatCount(conflictCount, 'item')} that this device has already, such as a link rule of another Space.`,
    ];
    const message = sentences.filter(Boolean).join(' ');
    return stopMessage
        ? { icon: TriangleAlert, title: 'Restore stopped', message }
        : { icon: CircleCheck, title: `Restored ${formatCount(spaceNames.length, 'Space')}`, message };
}
