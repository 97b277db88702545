import type { ReactNode } from 'react';
import { StyleSheet, View, type Text } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useScreenReaderFocus } from '../hooks/useScreenReaderFocus';
import { RADIUS, SPACING } from '../theme/tokens';
import type { ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { FormScrollView } from './FormScrollView';
import { Scrim } from './Scrim';

interface AlertDialogProps {
    title: string;
    message?: string;
    actions: ActionButtonProps[];
    onCancel: () => unknown;
    children?: ReactNode;
}

/** A centered dialog. It covers its parent, so render it at the root of a screen, or use `useDialogs`. */
export function AlertDialog({ title, message, actions, onCancel, children }: AlertDialogProps): ReactNode {
    const palette = usePalette();
    const titleRef = useScreenReaderFocus<Text>(title);
    return (
        <Scrim onClose={onCancel} closesOnTap={false} contentStyle={styles.scrimContent}>
            <View
                role="alertdialog"
                style={[styles.panel, { backgroundColor: palette.surface, borderColor: palette.border }]}>
                <FormScrollView alwaysBounceVertical={false} contentStyle={styles.content}>
                    <AppText ref={titleRef} accessible role="heading" variant="heading">
                        {title}
                    </AppText>
                    {message ? <AppText tone="secondaryText">{message}</AppText> : null}
                    {children}
                </FormScrollView>
                <ButtonRow actions={actions} />
            </View>
        </Scrim>
    );
}

const styles = StyleSheet.create({
    scrimContent: { justifyContent: 'center' },
    panel: {
        flexShrink: 1,
        width: '90%',
        maxWidth: 400,
        gap: SPACING.lg,
        marginVertical: SPACING.lg,
        padding: 20,
        borderWidth: StyleSheet.hairlineWidth,
        borderRadius: RADIUS.sheet,
    },
    content: { gap: SPACING.md },
});
