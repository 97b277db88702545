import { useState, type ReactNode } from 'react';
import { useAppDispatch } from '../../hooks/storeHooks';
import { answerPrompt } from '../../store/prompts/promptThunks';
import type { DialogRequest } from '../../types/pageRequests';
import type { Prompt } from '../../types/prompts';
import { formatRequester } from '../../utils/permissionLabels';
import { AppText } from '../AppText';
import { FormField } from '../FormField';
import { VERBATIM_INPUT_PROPS } from '../inputProps';
import { PromptFrame } from './PromptFrame';

/** After any longer message, focusing the field could scroll the title, which names the origin, out of view. */
const SHORT_MESSAGE_PATTERN = /^.{0,100}$/;

interface DialogPromptProps {
    prompt: Prompt<DialogRequest>;
}

/** A page's `alert`, `confirm` or `prompt`. */
export function DialogPrompt({ prompt }: DialogPromptProps): ReactNode {
    const { origin, dialogKind, message, defaultText } = prompt.request;
    const dispatch = useAppDispatch();
    const [text, setText] = useState(defaultText);
    const hasField = dialogKind === 'prompt';

    const cancelDialog = (): void => dispatch(answerPrompt(prompt, { isAccepted: false }));
    const acceptDialog = (): void => dispatch(answerPrompt(prompt, { isAccepted: true, ...(hasField && { text }) }));
    const acceptAction = { label: 'OK', onPress: acceptDialog };

    return (
        <PromptFrame
            prompt={prompt}
            title={`${formatRequester(origin)} says`}
            suppressLabel="Block more dialogs"
            onCancel={cancelDialog}
            actions={
                dialogKind === 'alert' ? [acceptAction] : [{ label: 'Cancel', onPress: cancelDialog }, acceptAction]
            }>
            {message !== '' && <AppText selectable>{message}</AppText>}
            {hasField && (
                <FormField
                    {...VERBATIM_INPUT_PROPS}
                    label="Your answer"
                    value={text}
                    autoFocus={SHORT_MESSAGE_PATTERN.test(message)}
                    selectTextOnFocus
                    onChangeText={setText}
                    onSubmitEditing={acceptDialog}
                />
            )}
        </PromptFrame>
    );
}
