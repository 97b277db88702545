import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../components/ActionButton';
import { ItemRow } from '../components/ItemRow';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollBody } from '../components/ScrollBody';
import { StatusBody } from '../components/StatusBody';
import { SwitchRow } from '../components/SwitchRow';
import { SyncStatusRow } from '../components/sync/SyncStatusRow';
import { useDialogs } from '../context/DialogsContext';
import { useServices } from '../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useDateFormats } from '../hooks/useDateFormats';
import { syncRequested } from '../store/syncStatus/syncSlice';
import { deleteSyncData } from '../sync/deleteSyncData';
import { disableSync, enableSync } from '../sync/syncAccount';

/** The sync toggle, the status, what sync does and does not send, and Delete Sync Data. */
export function SyncSettingsScreen(): ReactNode {
    const dispatch = useAppDispatch();
    const { cloudAccount, syncClient } = useServices();
    const { isEnabled, isSyncing, lastSyncAt, errorKind } = useAppSelector(state => state.sync);
    const { formatDateTime } = useDateFormats();
    const [isTogglePending, setIsTogglePending] = useState(false);
    const [isDeleting, setIsDeleting] = useState(false);
    const dialogs = useDialogs();

    const handleToggle = async (shouldEnable: boolean): Promise<void> => {
        setIsTogglePending(true);
        await dispatch(shouldEnable ? enableSync() : disableSync());
        setIsTogglePending(false);
    };

    const handleDeletion = async (): Promise<void> => {
        const isConfirmed = await dialogs.askConfirmation({
            title: 'Delete your sync data?',
            message:
                'This erases your sync account and everything in it from the server, and turns sync off on all your devices. Each device keeps its Spaces and tabs.',
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) {
            setIsDeleting(true);
            await dispatch(deleteSyncData());
            setIsDeleting(false);
        }
    };

    if (!syncClient) {
        return (
            <ScreenFrame title="Sync">
                <StatusBody
                    icon={CloudOff}
                    title="Sync isn't available"
                    message="This version of Atoll has no sync server. Everything stays on this device."
                />
            </ScreenFrame>
        );
    }
    return (
        <ScreenFrame title="Sync">
            <ScrollBody>
                <RowGroup
                    footnote={`Sync uses your ${cloudAccount.providerName}. Only devices signed in to that same account sync together.`}>
                    <SwitchRow
                        title="Sync Spaces and tabs"
                        icon={TabletSmartphone}
                        value={isEnabled}
                        isDisabled={isTogglePending || isDeleting}
                        onValueChange={handleToggle}
                    />
                </RowGroup>
                <RowGroup title="Status">
                    <SyncStatusRow />
                    <ItemRow
                        title="Last sync"
                        icon={Clock}
                        description={lastSyncAt ? formatDateTime(lastSyncAt) : 'Never'}
                    />
                </RowGroup>
                {errorKind === 'unauthorized' ? (
                    <ActionButton label="Reconnect" onPress={() => dispatch(enableSync())} />
                ) : (
                    <ActionButton
                        label="Sync Now"
                        variant="secondary"
                        isDisabled={!isEnabled || isSyncing}
                        onPress={() => dispatch(syncRequested())}
                    />
                )}
                <RowGroup
                    title="Your data"
                    footnote="Synced items are encrypted on their way to Atoll's sync server, but not end to end. Turning sync off leaves them on the server.">
                    <ItemRow
                        title="Sent to the sync server"
                        icon={CloudUpload}
                        description="Spaces and their themes, folders, Split View groups, search engines, and the address and title of each open, saved or archived tab."
                    />
                    <ItemRow
                        title="Never sent"
                        icon={Lock}
                        description="Private tabs, history, passwords, site permissions, cookies and other website data."
                    />
                </RowGroup>
                <RowGroup footnote="Erases your sync account from the server. Nothing on your devices is deleted.">
                    <ItemRow
                        title={isDeleting ? 'Deleting…' : 'Delete Sync Data'}
                        icon={Trash}
                        isDestructive
                        isDisabled={isDeleting}
                        onPress={handleDeletion}
                    />
                </RowGroup>
            </ScrollBody>
        </ScreenFrame>
    );
}
