import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DialogsContext, type ConfirmationOptions, type Dialogs } from '../context/DialogsContext';
import { ActionMenu } from './ActionMenu';
import { AlertDialog } from './AlertDialog';
import { TextRequestDialog } from './TextRequestDialog';

function renderConfirmation(options: ConfirmationOptions, onAnswer: (isConfirmed: boolean) => void): ReactNode {
    const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = options;
    return (
        <AlertDialog
            title={title}
            message={message}
            onCancel={() => onAnswer(false)}
            actions={[
                { label: cancelLabel, onPress: () => onAnswer(false) },
                {
                    label: confirmLabel,
                    variant: isDestructive ? 'destructive' : 'primary',
                    onPress: () => onAnswer(true),
                },
            ]}
        />
    );
}

function createDialogs(setOverlay: (overlay: ReactNode) => void): Dialogs {
    function awaitAnswer<Answer>(renderOverlay: (onAnswer: (answer: Answer) => void) => ReactNode): Promise<Answer> {
        Keyboard.dismiss();
        return new Promise(resolve => {
            const handleAnswer = (answer: Answer): void => {
                setOverlay(null);
                resolve(answer);
            };
            setOverlay(renderOverlay(handleAnswer));
        });
    }
    return {
        askConfirmation: options => awaitAnswer(onAnswer => renderConfirmation(options, onAnswer)),
        askForText: options =>
            awaitAnswer(onAnswer => <TextRequestDialog key={options.title} {...options} onAnswer={onAnswer} />),
        showMenu(options) {
            awaitAnswer<void>(onAnswer => <ActionMenu {...options} onClose={onAnswer} />);
        },
        showDialog(renderDialog) {
            awaitAnswer<void>(renderDialog);
        },
    };
}

/** Wraps each screen, and draws the dialogs and menus that it opens through `useDialogs`. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
    const [overlay, setOverlay] = useState<ReactNode>(null);
    const dialogs = useMemo(() => createDialogs(setOverlay), []);
    return (
        <DialogsContext value={dialogs}>
            <View collapsable={false} aria-hidden={overlay !== null} style={styles.screen}>
                {children}
            </View>
            {overlay}
        </DialogsContext>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
