import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

/** A `StatusMessage` above other content. It does not grow, so that content follows it directly. */
export function StatusHeader(statusProps: StatusMessageProps): ReactNode {
    return (
        <View>
            <StatusMessage {...statusProps} />
        </View>
    );
}
