import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../theme/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ProgressMeter } from './ProgressMeter';

interface TransferProgressProps {
    label: string;
    /** From 0 to 1. */
    progress: number;
    onCancel?: () => void;
}

/** The content of a screen while an import or export runs. */
export function TransferProgress({ label, progress, onCancel }: TransferProgressProps): ReactNode {
    useAnnouncement(label);
    return (
        <View style={styles.container}>
            <AppText variant="heading" isCentered>
                {label}
            </AppText>
            <ProgressMeter label={label} progress={progress} />
            {onCancel && <ActionButton label="Cancel" variant="secondary" onPress={onCancel} />}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xxl },
});
