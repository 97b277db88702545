import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { transferRemoved } from '../../store/downloads/downloadsSlice';
import { cancelTransfer } from '../../store/downloads/transferThunks';
import { SPACING } from '../../theme/tokens';
import type { Transfer } from '../../types/downloads';
import { formatTransferProgress, getTransferFraction, TRANSFER_FAILURE_MESSAGES } from '../../utils/downloads';
import { IconAction } from '../IconAction';
import { IconBadge } from '../IconBadge';
import { ItemRow } from '../ItemRow';
import { ProgressMeter } from '../ProgressMeter';

interface TransferRowProps {
    transfer: Transfer;
}

const REMOVE_BUTTON_PROPS = { icon: X, tone: 'secondaryText', size: 20 } as const;

/** A running download with its progress and Cancel, or a failed one with the reason. */
export function TransferRow({ transfer }: TransferRowProps): ReactNode {
    const { downloadId, fileName, failureReason } = transfer;
    const dispatch = useAppDispatch();
    const byteCounts = useAppSelector(state => state.downloads.byteCountsById[downloadId]);

    if (failureReason) {
        const dismissFailure = (): unknown => dispatch(transferRemoved(downloadId));
        return (
            <ItemRow
                title={fileName}
                description={`Not downloaded. ${TRANSFER_FAILURE_MESSAGES[failureReason]}`}
                leading={<IconBadge icon={TriangleAlert} tone="danger" />}
                trailing={
                    <IconAction {...REMOVE_BUTTON_PROPS} label={`Dismiss ${fileName}`} onPress={dismissFailure} />
                }
            />
        );
    }

    const fraction = byteCounts ? getTransferFraction(byteCounts) : null;
    const cancelDownload = (): unknown => dispatch(cancelTransfer(transfer));
    return (
        <>
            <ItemRow
                title={fileName}
                description={formatTransferProgress(byteCounts)}
                isSingleLine
                titleEllipsizeMode="middle"
                icon={Download}
                trailing={<IconAction {...REMOVE_BUTTON_PROPS} label={`Cancel ${fileName}`} onPress={cancelDownload} />}
            />
            {fraction !== null && (
                <View style={styles.meter}>
                    <ProgressMeter label={`Downloading ${fileName}`} progress={fraction} height={4} />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    meter: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
