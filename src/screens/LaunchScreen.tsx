import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { BareScreen } from '../components/BareScreen';
import { OverlayHost } from '../components/OverlayHost';
import { DamagedDataView } from '../components/recovery/DamagedDataView';
import { RecoveryReportView } from '../components/recovery/RecoveryReportView';
import { StatusBody } from '../components/StatusBody';
import { type StatusMessageProps } from '../components/StatusMessage';
import { usePalette } from '../context/PaletteContext';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { dismissRecoveryReport, quarantineDatabase } from '../store/app/recoveryThunks';
import type { LaunchFailure, LaunchStatus } from '../store/ui/launchSlice';
import { SPACING } from '../theme/tokens';

const ENGINE_NAME = Platform.OS === 'ios' ? 'iOS' : 'Android System WebView';

const FAILURE_MESSAGES: Record<LaunchFailure, StatusMessageProps> = {
    unreadableData: {
        icon: DatabaseZap,
        title: "Atoll can't open its data",
        message: 'Nothing has been changed or erased. Check that your device has free storage, then try again.',
    },
    newerData: {
        icon: CircleArrowUp,
        title: 'Update Atoll to continue',
        message:
            'Your Spaces were saved by a newer version of Atoll. They are untouched, and will open after you update.',
    },
    unsupportedEngine: {
        icon: ShieldAlert,
        title: `Update ${ENGINE_NAME}`,
        message: `This device's web engine can't keep Spaces apart, so Atoll won't load pages. Update ${ENGINE_NAME}, then try again.`,
    },
};

interface LaunchScreenProps {
    status: Exclude<LaunchStatus, 'ready'>;
    onRetry: () => Promise<void>;
}

function RecoveryProgress(): ReactNode {
    const palette = usePalette();
    return (
        <View style={styles.progress}>
            <ActivityIndicator size="large" color={palette.accent} />
            <AppText variant="heading" isCentered>
                Recovering your data…
            </AppText>
        </View>
    );
}

function LaunchContent({ status, onRetry }: LaunchScreenProps): ReactNode {
    const dispatch = useAppDispatch();
    const report = useAppSelector(state => state.launch.recoveryReport);
    const [isRecovering, setIsRecovering] = useState(false);

    const recoverData = async (): Promise<void> => {
        setIsRecovering(true);
        await dispatch(quarantineDatabase());
        await onRetry();
        setIsRecovering(false);
    };
    const continueLaunch = async (): Promise<void> => {
        await dispatch(dismissRecoveryReport());
        await onRetry();
    };

    if (isRecovering) {
        return <RecoveryProgress />;
    }
    switch (status) {
        case 'loading':
            return null;
        case 'damagedData':
            return <DamagedDataView onRetry={onRetry} onRecover={recoverData} />;
        case 'recovered':
            return report && <RecoveryReportView report={report} onContinue={continueLaunch} />;
        default:
            return <StatusBody {...FAILURE_MESSAGES[status]} action={{ label: 'Try Again', onPress: onRetry }} />;
    }
}

/** Continues the native launch screen's background while the app loads, and explains a launch that stops. */
export function LaunchScreen(props: LaunchScreenProps): ReactNode {
    return (
        <OverlayHost>
            <BareScreen>
                <LaunchContent {...props} />
            </BareScreen>
        </OverlayHost>
    );
}

const styles = StyleSheet.create({
    progress: { flex: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
});
