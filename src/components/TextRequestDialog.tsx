import { useState, type ReactNode } from 'react';
import type { TextRequestOptions } from '../context/DialogsContext';
import { AlertDialog } from './AlertDialog';
import { FormField } from './FormField';
import { ADDRESS_INPUT_PROPS, USERNAME_INPUT_PROPS } from './inputProps';

interface TextRequestDialogProps extends TextRequestOptions {
    onAnswer: (text: string | null) => void;
}

/** A dialog with one text field. */
export function TextRequestDialog(props: TextRequestDialogProps): ReactNode {
    const { title, fieldLabel, confirmLabel, initialText = '', isAddress, isUsername, validateText, onAnswer } = props;
    const [text, setText] = useState(initialText);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const error = validateText?.(text) ?? null;

    const cancelRequest = (): void => onAnswer(null);
    const submitText = (): void => (error ? setWasSubmitted(true) : onAnswer(text));

    return (
        <AlertDialog
            title={title}
            onCancel={cancelRequest}
            actions={[
                { label: 'Cancel', onPress: cancelRequest },
                { label: confirmLabel, onPress: submitText },
            ]}>
            <FormField
                {...(isAddress && ADDRESS_INPUT_PROPS)}
                {...(isUsername && USERNAME_INPUT_PROPS)}
                label={fieldLabel}
                value={text}
                error={wasSubmitted ? error : null}
                autoFocus
                selectTextOnFocus
                onChangeText={setText}
                onSubmitEditing={submitText}
            />
        </AlertDialog>
    );
}
