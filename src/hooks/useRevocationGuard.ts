import { useDialogs } from '../context/DialogsContext';
import type { AppThunk, RootState } from '../store/core/types';
import type { Page } from '../types/pages';
import { formatHost } from '../utils/url/url';
import { useAppStore } from './storeHooks';

type RevocationGuard = (
    revocation: AppThunk<Promise<void>>,
    selectRestartedPages: (state: RootState) => Page[],
) => Promise<void>;

/** Returns a function that dispatches `revocation`, after a confirmation if it restarts a page with edited fields. */
export function useRevocationGuard(): RevocationGuard {
    const { dispatch, getState } = useAppStore();
    const dialogs = useDialogs();
    const askConfirmation = ({ url }: Page): Promise<boolean> =>
        dialogs.askConfirmation({
            title: `Reload ${formatHost(url)}?`,
            message: 'The page has to reload for its access to end, and may lose what you typed in it.',
            confirmLabel: 'Reload',
            isDestructive: true,
        });
    return async (revocation, selectRestartedPages) => {
        const editedPage = selectRestartedPages(getState()).find(page => page.hasEditedFields);
        if (!editedPage || (await askConfirmation(editedPage))) {
            await dispatch(revocation);
        }
    };
}
