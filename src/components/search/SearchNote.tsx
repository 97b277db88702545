import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';

interface SearchNoteProps {
    isError?: boolean;
    children: ReactNode;
}

/** Says why a list of results is empty or incomplete. */
export function SearchNote({ isError, children }: SearchNoteProps): ReactNode {
    return (
        <AppText
            role={isError ? 'alert' : undefined}
            variant="caption"
            tone={isError ? 'danger' : 'secondaryText'}
            isCentered
            style={styles.note}>
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    note: { padding: SPACING.lg },
});
