import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { ProgressMeter } from './ProgressMeter';

interface TransferProgressProps {
    label: string;
    /** From 0 to 1. */
    progress: number;
}

/** The content of a screen while an import or export runs. */
export function TransferProgress({ label, progress }: TransferProgressProps): ReactNode {
    return (
        <View style={styles.container}>
            <AppText variant="heading" isCentered>
                {label}
            </AppText>
            <ProgressMeter label={label} progress={progress} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xxl },
});
