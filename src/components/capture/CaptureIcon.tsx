import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CaptureStatus } from '../../store/prompts/captureSelectors';
import { CAPTURE_COLORS } from '../../theme/captureColors';
import { RADIUS } from '../../theme/tokens';

interface CaptureIconProps {
    status: CaptureStatus;
    size: number;
}

/** A camera or microphone on a red disc. Its outline sets it apart from a red Space. */
export function CaptureIcon({ status, size }: CaptureIconProps): ReactNode {
    const Icon = status === 'mic' ? Mic : Video;
    return (
        <View testID="captureIcon" style={[styles.disc, { width: size, height: size }]}>
            <Icon size={size * 0.56} strokeWidth={2.5} color={CAPTURE_COLORS.foreground} />
        </View>
    );
}

const styles = StyleSheet.create({
    disc: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: CAPTURE_COLORS.foreground,
        borderRadius: RADIUS.pill,
        backgroundColor: CAPTURE_COLORS.background,
    },
});
