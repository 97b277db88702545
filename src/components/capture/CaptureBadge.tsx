import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CaptureStatus } from '../../store/prompts/captureSelectors';
import { CaptureIcon } from './CaptureIcon';

interface CaptureBadgeProps {
    status: CaptureStatus | undefined;
    /** The icon of a tab or a Space. */
    children: ReactNode;
}

/** Marks the corner of an icon while `status` is defined. */
export function CaptureBadge({ status, children }: CaptureBadgeProps): ReactNode {
    return (
        <View>
            {children}
            {status && (
                <View style={styles.badge}>
                    <CaptureIcon status={status} size={17} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { position: 'absolute', right: -4, bottom: -4 },
});
