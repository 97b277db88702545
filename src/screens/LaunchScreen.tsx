import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { StatusBody } from '../components/StatusBody';
import { type StatusMessageProps } from '../components/StatusMessage';
import { usePalette } from '../context/PaletteContext';
import { useSafeAreaPadding } from '../hooks/useSafeAreaPadding';
import type { LaunchFailure } from '../store/ui/launchSlice';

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
    status: 'loading' | LaunchFailure;
    onRetry: () => Promise<void>;
}

/** Continues the native launch screen's background while the app loads, and explains a failed launch. */
export function LaunchScreen({ status, onRetry }: LaunchScreenProps): ReactNode {
    const palette = usePalette();
    const safeAreaPadding = useSafeAreaPadding();
    return (
        <View style={[styles.screen, safeAreaPadding, { backgroundColor: palette.background }]}>
            {status !== 'loading' && (
                <StatusBody {...FAILURE_MESSAGES[status]} action={{ label: 'Try Again', onPress: onRetry }} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
