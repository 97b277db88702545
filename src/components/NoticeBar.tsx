import { CommonActions, useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useServices } from '../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { noticeDismissed, type Notice } from '../store/notice/noticeSlice';
import { RADIUS, SPACING } from '../theme/tokens';
import type { ScreenReader } from '../types/device';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

interface NoticeBarProps {
    /** Pass false in a sheet, over which no screen may open, and on the screen that links lead to. */
    showsLink?: boolean;
}

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10_000;

const expiryByNotice = new WeakMap<Notice, number>();

/** Announces `notice` and starts its duration, once, however many screens show it. Returns when it expires. */
function startNotice(notice: Notice, screenReader: ScreenReader): number {
    let expiresAt = expiryByNotice.get(notice);
    if (expiresAt === undefined) {
        expiresAt = Date.now() + (notice.action || notice.link ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
        expiryByNotice.set(notice, expiresAt);
        screenReader.announceMessage(notice.message);
    }
    return expiresAt;
}

/** Shows the current notice at the bottom of its parent, on the focused screen only. */
export function NoticeBar({ showsLink = true }: NoticeBarProps): ReactNode {
    const dispatch = useAppDispatch();
    const palette = usePalette();
    const { screenReader } = useServices();
    const navigation = useAppNavigation();
    const isFocused = useIsFocused();
    const notice = useAppSelector(state => (isFocused ? state.notice : null));

    useEffect(() => {
        if (!notice) {
            return;
        }
        const expiresAt = startNotice(notice, screenReader);
        if (!notice.isInProgress) {
            const timer = setTimeout(() => dispatch(noticeDismissed()), expiresAt - Date.now());
            return () => clearTimeout(timer);
        }
    }, [dispatch, notice, screenReader]);

    if (!notice) {
        return null;
    }
    const { action } = notice;
    const link = showsLink ? notice.link : undefined;
    const actionLabel = action?.label ?? link?.label;
    const runAction = (): void => {
        dispatch(noticeDismissed());
        action?.onPress();
        if (link) {
            navigation.dispatch(CommonActions.navigate(link.route.name, link.route.params));
        }
    };
    return (
        <View style={styles.container}>
            <View style={[styles.bar, { backgroundColor: palette.surface, borderColor: palette.border }]}>
                {notice.isInProgress && <ActivityIndicator color={palette.accent} style={styles.spinner} />}
                <AppText style={styles.message}>{notice.message}</AppText>
                {actionLabel !== undefined && (
                    <ActionButton label={actionLabel} variant="plain" onPress={runAction} style={styles.action} />
                )}
                <IconAction
                    icon={X}
                    label="Dismiss message"
                    size={18}
                    tone="secondaryText"
                    onPress={() => dispatch(noticeDismissed())}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        padding: SPACING.sm,
        pointerEvents: 'box-none',
    },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        width: '100%',
        maxWidth: 480,
        // A bar that is taller than its parent overflows downward, and so stays on the screen.
        marginTop: 'auto',
        paddingLeft: SPACING.lg,
        borderWidth: StyleSheet.hairlineWidth,
        borderRadius: RADIUS.large,
        boxShadow: '0 4px 16px rgba(0, 0, 0, 0.22)',
    },
    spinner: { marginRight: SPACING.md },
    message: { flex: 1, paddingVertical: SPACING.md },
    action: { paddingHorizontal: SPACING.sm },
});
