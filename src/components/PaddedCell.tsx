import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';

/** Free-form content in a `RowGroup`. */
export function PaddedCell({ children }: PropsWithChildren): ReactNode {
    return <View style={styles.cell}>{children}</View>;
}

const styles = StyleSheet.create({
    cell: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
