import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { ActionButton } from './ActionButton';

interface SaveActionProps {
    onPress: () => unknown;
}

/** The Save button in the header of a form. */
export function SaveAction({ onPress }: SaveActionProps): ReactNode {
    return <ActionButton label="Save" onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
    button: { marginHorizontal: SPACING.md },
});
