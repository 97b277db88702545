import FileDown from 'lucide-react-native/icons/file-down';
import KeyRound from 'lucide-react-native/icons/key-round';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialogs } from '../../context/DialogsContext';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useReportedAction } from '../../hooks/useReportedAction';
import { loginsChanged } from '../../store/logins/loginsSlice';
import { addPasswordKey, readPasswordKeyStatus } from '../../store/logins/secretMaintenance';
import { SPACING } from '../../theme/tokens';
import { formatCount } from '../../utils/formatCount';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';

interface KeyStatusRowsProps {
    spaceId: string;
}

function KeyErrorGroup({ spaceId }: KeyStatusRowsProps): ReactNode {
    const dispatch = useAppDispatch();
    const dialogs = useDialogs();
    const runAction = useReportedAction();

    const askToAddKey = async (): Promise<void> => {
        const isConfirmed = await dialogs.askConfirmation({
            title: 'Use a new key?',
            message:
                "You can then save and import passwords again. Nothing is deleted: those you've saved come back if the old key does.",
            confirmLabel: 'Use New Key',
        });
        if (isConfirmed) {
            await runAction(() => dispatch(addPasswordKey(spaceId)), "Couldn't create a key. Restart your device.");
        }
    };
    return (
        <RowGroup>
            <ItemRow
                icon={TriangleAlert}
                title="Passwords can't be read or saved"
                description="Atoll can't get their key. Nothing has been deleted. If this continues, restart the device."
            />
            <ItemRow icon={RotateCcw} title="Try Again" onPress={() => dispatch(loginsChanged())} />
            <ItemRow icon={KeyRound} title="Use a New Key" onPress={askToAddKey} />
        </RowGroup>
    );
}

/** Says why passwords cannot be read or saved, and what to do. Renders nothing while their key works. */
export function KeyStatusRows({ spaceId }: KeyStatusRowsProps): ReactNode {
    const navigation = useAppNavigation();
    const revision = useAppSelector(state => state.logins.revision);
    const query = useMemo(() => readPasswordKeyStatus(spaceId), [spaceId]);
    const { value: status, hasFailed } = useAsyncValue(query, revision);

    if (hasFailed || status?.canSave === false) {
        return (
            <View style={styles.group}>
                <KeyErrorGroup spaceId={spaceId} />
            </View>
        );
    }
    if (!status?.unreadableCount) {
        return null;
    }
    return (
        <View style={styles.group}>
            <RowGroup>
                <ItemRow
                    icon={TriangleAlert}
                    title={`${formatCount(status.unreadableCount, 'password')} can't be read`}
                    description="Their key isn't on this device, and a backup doesn't bring it. Export them on your old device and import the file here, or enter them again."
                />
                <ItemRow
                    icon={FileDown}
                    title="Import Passwords"
                    kind="link"
                    onPress={() => navigation.navigate('LoginImport', { spaceId })}
                />
            </RowGroup>
        </View>
    );
}

const styles = StyleSheet.create({
    group: { paddingBottom: SPACING.lg },
});
