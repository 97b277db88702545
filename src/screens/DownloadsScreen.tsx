import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { DateGroupedList } from '../components/DateGroupedList';
import { DownloadedFileRow } from '../components/downloads/DownloadedFileRow';
import { TransferRow } from '../components/downloads/TransferRow';
import { NoticeBar } from '../components/NoticeBar';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { StatusBody } from '../components/StatusBody';
import { useDialogs } from '../context/DialogsContext';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useDownloadedFiles } from '../hooks/useDownloadedFiles';
import { useRouteScope } from '../hooks/useRouteSpace';
import { deleteDownloads } from '../store/downloads/downloadedFileThunks';
import { selectTransfers } from '../store/downloads/downloadSelectors';
import { selectDataStoreId } from '../store/pages/pageSelectors';
import { selectScopeName } from '../store/spaces/spaceSelectors';
import { SPACING } from '../theme/tokens';
import type { ScreenProps } from '../types/routes';
import type { DownloadedFile } from '../types/webEngine';

const SPACE_RETENTION_TEXT = 'Files you download in this Space are kept here. Touch and hold a link to download it.';
const PRIVATE_RETENTION_TEXT =
    'Private downloads are deleted when your last private tab closes. Save a file to keep it.';

const getFileKey = (file: DownloadedFile): string => file.downloadId;
const getFileTime = (file: DownloadedFile): number => file.finishedAt;

/** The downloads of one Space or of Private Browsing: the unfinished ones, then the files by day. */
export function DownloadsScreen({ route: { params: scope } }: ScreenProps<'Downloads'>): ReactNode {
    const dispatch = useAppDispatch();
    const dialogs = useDialogs();
    const hasScope = useRouteScope(scope);
    const scopeName = useAppSelector(state => selectScopeName(state, scope));
    const dataStoreId = useAppSelector(state => selectDataStoreId(state, scope));
    const transfers = useAppSelector(selectTransfers).filter(transfer => transfer.dataStoreId === dataStoreId);
    const files = useDownloadedFiles(scope);
    if (!hasScope) {
        return null;
    }
    const message = scope.isPrivate ? PRIVATE_RETENTION_TEXT : SPACE_RETENTION_TEXT;
    const emptyMessage = { icon: Download, title: 'No downloads', message };
    if (!dataStoreId) {
        return (
            <ScreenFrame title="Downloads" subtitle={scopeName}>
                <StatusBody {...emptyMessage} />
            </ScreenFrame>
        );
    }
    const hasFiles = files.items.length > 0;

    const askToClear = async (): Promise<void> => {
        const isConfirmed = await dialogs.askConfirmation({
            title: `Delete the downloads of ${scopeName}?`,
            message: "Every finished download here is deleted. This can't be undone. Copies you saved stay.",
            confirmLabel: 'Delete All',
            isDestructive: true,
        });
        if (isConfirmed) {
            await dispatch(deleteDownloads(dataStoreId, files.items.map(getFileKey)));
        }
    };

    const transferGroup = (
        <View style={styles.transfers}>
            <RowGroup title="Unfinished">
                {transfers.map(transfer => (
                    <TransferRow key={transfer.downloadId} transfer={transfer} />
                ))}
            </RowGroup>
        </View>
    );
    return (
        <ScreenFrame
            title="Downloads"
            subtitle={scopeName}
            showsNotices={false}
            trailing={<ActionButton label="Clear…" variant="plain" isDisabled={!hasFiles} onPress={askToClear} />}>
            {scope.isPrivate && hasFiles && (
                <AppText variant="caption" tone="secondaryText" style={styles.retention}>
                    {PRIVATE_RETENTION_TEXT}
                </AppText>
            )}
            <DateGroupedList
                query={files}
                header={transfers.length > 0 ? transferGroup : undefined}
                getKey={getFileKey}
                getTime={getFileTime}
                renderRow={file => <DownloadedFileRow dataStoreId={dataStoreId} file={file} />}
                emptyMessage={emptyMessage}
                failureTitle="Couldn't read the downloads"
            />
            <NoticeBar showsLink={false} />
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    transfers: { paddingBottom: SPACING.sm },
    retention: { paddingHorizontal: SPACING.lg + SPACING.xs, paddingBottom: SPACING.xs },
});
