import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

interface DetailRowProps {
    label: string;
    value: string;
    isMonospace?: boolean;
    /** A line under the value. */
    caption?: string;
    /** Buttons beside the value. */
    children?: ReactNode;
}

/** One labelled value of a login. */
export function DetailRow({ label, value, isMonospace, caption, children }: DetailRowProps): ReactNode {
    return (
        <View style={styles.row}>
            <View accessible style={styles.texts}>
                <AppText variant="caption" tone="secondaryText">
                    {label}
                </AppText>
                <AppText variant="label" style={isMonospace && styles.monospace}>
                    {value}
                </AppText>
                {caption ? (
                    <AppText variant="caption" tone="secondaryText">
                        {caption}
                    </AppText>
                ) : null}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
    texts: { flex: 1, gap: 2, paddingVertical: SPACING.md },
    monospace: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
});
