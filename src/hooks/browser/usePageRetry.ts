import { useDialogs } from '../../context/DialogsContext';
import { reloadPage, RESUBMISSION_WARNING, resubmitForm } from '../../store/pages/pageNavigation';
import { selectPage } from '../../store/pages/pageSelectors';
import { useAppStore } from '../storeHooks';

const RESUBMISSION_CONFIRMATION = {
    title: 'Send the form again?',
    message: RESUBMISSION_WARNING,
    confirmLabel: 'Send Again',
};

/** Returns a function that retries a page's failed load, asking first if that sends a form. */
export function usePageRetry(pageId: string): () => Promise<void> {
    const { dispatch, getState } = useAppStore();
    const { askConfirmation } = useDialogs();
    return async () => {
        if (!selectPage(getState(), pageId)?.failure?.isFormSubmission) {
            dispatch(reloadPage(pageId));
        } else if (await askConfirmation(RESUBMISSION_CONFIRMATION)) {
            await dispatch(resubmitForm(pageId));
        }
    };
}
