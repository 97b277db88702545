import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { ActionButton, type ActionButtonProps } from './ActionButton';

interface ButtonRowProps {
    /** Unless they say otherwise, the last is primary and the others are secondary. */
    actions: ActionButtonProps[];
}

/** Buttons that share a line, and wrap when their labels need the room. */
export function ButtonRow({ actions }: ButtonRowProps): ReactNode {
    return (
        <View style={styles.row}>
            {actions.map((action, index) => (
                <ActionButton
                    key={action.label}
                    variant={index === actions.length - 1 ? 'primary' : 'secondary'}
                    style={styles.button}
                    {...action}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
