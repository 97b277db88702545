import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

export interface StatusMessageProps {
    icon: LucideIcon;
    title: string;
    /** Says what to do next. */
    message: string;
    action?: ActionButtonProps;
    /** Follows the action. */
    children?: ReactNode;
}

/** The centered content of an empty, locked or failed state. */
export function StatusMessage({ icon, title, message, action, children }: StatusMessageProps): ReactNode {
    return (
        <View style={styles.container}>
            <IconBadge icon={icon} tone="accent" size={56} />
            <AppText role="heading" variant="heading" isCentered>
                {title}
            </AppText>
            <AppText tone="secondaryText" isCentered style={styles.message}>
                {message}
            </AppText>
            {action && <ActionButton style={styles.action} {...action} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
    message: { width: '100%', maxWidth: 340 },
    action: { minWidth: 140, marginTop: SPACING.sm },
});
