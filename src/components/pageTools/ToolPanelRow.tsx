import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';
import { SPACING } from '../../theme/tokens';
import { PageBarRow } from '../browser/PageBarRow';
import { BarButton } from './BarButton';

/** A tool's controls in one row, followed by Done. Android's Back also calls `onDone`. */
export function ToolPanelRow({ onDone, children }: PropsWithChildren<{ onDone: () => unknown }>): ReactNode {
    useBackHandler(true, onDone);
    return (
        <PageBarRow style={styles.row}>
            {children}
            <BarButton title="Done" onPress={onDone} />
        </PageBarRow>
    );
}

const styles = StyleSheet.create({
    row: { paddingLeft: SPACING.xs, paddingVertical: 2 },
});
