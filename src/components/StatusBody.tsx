import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

/** A `StatusMessage` that is a screen's whole content. It scrolls, so that large text cannot hide its action. */
export function StatusBody(statusProps: StatusMessageProps): ReactNode {
    return (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <StatusMessage {...statusProps} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
});
