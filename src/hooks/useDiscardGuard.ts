import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../context/DialogsContext';
import { useAppNavigation } from './useAppNavigation';

/** Asks before a form with unsaved edits closes. Call the returned function after saving, to leave without asking. */
export function useDiscardGuard(hasUnsavedEdits: boolean): () => void {
    const navigation = useAppNavigation();
    const dialogs = useDialogs();
    const isSaved = useRef(false);

    usePreventRemove(hasUnsavedEdits, async ({ data }) => {
        const question = { title: 'Discard your changes?', confirmLabel: 'Discard', cancelLabel: 'Keep Editing' };
        if (isSaved.current || (await dialogs.askConfirmation({ ...question, isDestructive: true }))) {
            navigation.dispatch(data.action);
        }
    });
    return () => {
        isSaved.current = true;
    };
}
