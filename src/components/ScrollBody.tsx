import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { FormScrollView } from './FormScrollView';

/** Scrolling content with the page margin, and a gap between its children. */
export function ScrollBody({ children }: PropsWithChildren): ReactNode {
    return <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>;
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
});
