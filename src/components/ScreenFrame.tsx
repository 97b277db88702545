import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';
import { IconAction } from './IconAction';
import { NoticeBar } from './NoticeBar';
import { PaneView } from './PaneView';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface ScreenFrameProps extends TitleBarProps {
    /** A `ScrollBody` or a virtualized list. */
    children: ReactNode;
    /** Stays below the content and above the keyboard. */
    footer?: ReactNode;
    /** Pass false if `children` has a `NoticeBar` of its own. */
    showsNotices?: boolean;
}

/** A full screen: safe areas, a header with Back, and content at a readable width that ends above the keyboard. */
export function ScreenFrame({
    children,
    footer,
    leading,
    showsNotices = true,
    ...titleBarProps
}: ScreenFrameProps): ReactNode {
    const navigation = useAppNavigation();
    const palette = usePalette();
    const { overlay } = useWindowLayout();
    return (
        <View style={[styles.fill, { backgroundColor: palette.background }]}>
            <PaneView pane={overlay}>
                <View style={[styles.column, { paddingBottom: overlay.insets.bottom }]}>
                    <TitleBar
                        {...titleBarProps}
                        leading={leading ?? <IconAction icon={ChevronLeft} label="Back" onPress={navigation.goBack} />}
                    />
                    <View style={styles.fill}>
                        {children}
                        {showsNotices && <NoticeBar />}
                    </View>
                    {footer}
                </View>
            </PaneView>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
