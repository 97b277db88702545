import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectSyncStatus } from '../../store/syncStatus/syncSelectors';
import type { SyncErrorKind } from '../../store/syncStatus/syncSlice';
import type { SyncStatus } from '../../types/sync';
import { ItemRow } from '../ItemRow';

const STATUS_ROWS: Record<SyncStatus, { title: string; icon: LucideIcon }> = {
    off: { title: 'Sync is off', icon: CloudOff },
    idle: { title: 'Up to date', icon: CloudCheck },
    syncing: { title: 'Syncing…', icon: RefreshCw },
    error: { title: 'Sync error', icon: CloudAlert },
    noCloudAccount: { title: 'No cloud account', icon: UserRoundX },
};

const RETRY_NOTE = 'Your changes are safe on this device, and Atoll will try again.';

function describeErrorKind(errorKind: SyncErrorKind, providerName: string): string {
    const descriptions: Record<SyncErrorKind, string> = {
        unreachable: `You're offline, or the sync server can't be reached. ${RETRY_NOTE}`,
        timeout: `The sync server took too long to answer. ${RETRY_NOTE}`,
        refused: `The sync server refused the request. ${RETRY_NOTE}`,
        unknownCommit: `The sync server is being restored. ${RETRY_NOTE}`,
        unauthorized: `Reconnect your ${providerName} to keep syncing.`,
        tokenUnreadable: `Atoll can't read your sign-in while this device is locked. ${RETRY_NOTE} If this continues, turn sync off and on.`,
        accountDeleted: 'Your sync data was deleted from another device. Everything on this device is still here.',
        credentialRevoked: `This device's ${providerName} has changed, or no longer signs in to Atoll. Everything on this device is still here.`,
        recordLimit:
            'Your account has reached its sync limit. New items stay on this device until you delete some saved pages or archived tabs.',
        rejectedRecords:
            "Some items couldn't be synced, such as a page with a very long address. They stay on this device.",
        skippedRecords: "Some items from your other devices couldn't be read. Check for an update to Atoll.",
        storage: "Couldn't save synced changes. Check that your device has free storage.",
        noCloudAccount: `Sync can't turn on because this device has no ${providerName}. Sign in from your device's settings, then try again.`,
        accountChanged: `This is a different ${providerName} from the one you synced with, so nothing was sent. Turn sync on again to add this device's Spaces to it.`,
    };
    return descriptions[errorKind];
}

/** The status of sync, with its cause and remedy when something is wrong. */
export function SyncStatusRow(): ReactNode {
    const { providerName } = useServices().cloudAccount;
    const status = useAppSelector(selectSyncStatus);
    const errorKind = useAppSelector(state => state.sync.errorKind);
    const { title, icon } = STATUS_ROWS[status];
    const description = errorKind && status !== 'syncing' ? describeErrorKind(errorKind, providerName) : undefined;
    useAnnouncement(description ?? title);
    return <ItemRow title={title} icon={icon} description={description} isDestructive={status === 'error'} />;
}
