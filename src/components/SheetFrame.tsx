import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../context/PaletteContext';
import { SheetDragContext } from '../context/SheetDragContext';
import { useSheetDrag } from '../hooks/useSheetDrag';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADIUS, SPACING } from '../theme/tokens';
import { IconAction } from './IconAction';
import { NoticeBar } from './NoticeBar';
import { Scrim } from './Scrim';
import { SheetHandle } from './SheetHandle';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface SheetFrameProps extends Pick<TitleBarProps, 'title' | 'subtitle' | 'trailing'> {
    onClose: () => unknown;
    /** A `ScrollBody` or a virtualized list. Of its views, only an `AppScrollView` drags the sheet. */
    children: ReactNode;
    /** Pass false for a sheet inside a screen, which shows notices itself. */
    showsNotices?: boolean;
}

/** A bottom sheet that is as tall as its content, up to the height of the screen. */
export function SheetFrame({
    title,
    subtitle,
    trailing,
    onClose,
    children,
    showsNotices = true,
}: SheetFrameProps): ReactNode {
    const palette = usePalette();
    const { bottom } = useSafeAreaInsets();
    const { createDragGesture, dragStyle } = useSheetDrag(onClose);
    const actions = (
        <>
            {trailing}
            <IconAction icon={X} label="Close" tone="secondaryText" onPress={onClose} />
        </>
    );
    return (
        <Scrim onClose={onClose} closesOnTap contentStyle={styles.scrimContent}>
            <View style={styles.spacer}>{showsNotices && <NoticeBar showsLink={false} />}</View>
            {/* An entering animation and an animated style cannot both transform one view. */}
            <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)} style={styles.frame}>
                <Animated.View
                    style={[
                        styles.panel,
                        { backgroundColor: palette.background, borderColor: palette.border, paddingBottom: bottom },
                        dragStyle,
                    ]}>
                    <SheetHandle createDragGesture={createDragGesture}>
                        <TitleBar title={title} subtitle={subtitle} variant="heading" takesFocus trailing={actions} />
                    </SheetHandle>
                    <SheetDragContext value={createDragGesture}>{children}</SheetDragContext>
                </Animated.View>
            </Animated.View>
        </Scrim>
    );
}

const styles = StyleSheet.create({
    scrimContent: { paddingBottom: 0 },
    spacer: {
        flexGrow: 1,
        minHeight: SPACING.xxl + SPACING.xl,
        alignSelf: 'stretch',
        zIndex: 1,
        pointerEvents: 'box-none',
    },
    frame: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
    panel: {
        flexShrink: 1,
        borderWidth: StyleSheet.hairlineWidth,
        borderBottomWidth: 0,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
    },
});
