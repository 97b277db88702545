import { useDialogs } from '../../context/DialogsContext';
import { closePeek, openPeek } from '../../store/browsing/peekThunks';
import type { AppThunk } from '../../store/core/types';
import { selectPeekPage } from '../../store/pages/pageSelectors';
import type { BrowsingScope } from '../../types/pages';
import { useAppStore } from '../storeHooks';

const DISCARD_CONFIRMATION = {
    title: 'Close this page?',
    message: 'What you typed in it will be lost.',
    confirmLabel: 'Close Page',
    isDestructive: true,
};

interface PeekControls {
    requestOpen(url: string, scope: BrowsingScope): Promise<void>;
    requestClose(): Promise<void>;
}

/** Opens and closes Peek. Either discards the page that it shows, so both ask first if the user typed in that. */
export function usePeekControls(): PeekControls {
    const { dispatch, getState } = useAppStore();
    const { askConfirmation } = useDialogs();
    const dispatchIfConfirmed = async (thunk: AppThunk): Promise<void> => {
        if (!selectPeekPage(getState())?.hasEditedFields || (await askConfirmation(DISCARD_CONFIRMATION))) {
            dispatch(thunk);
        }
    };
    return {
        requestOpen: (url, scope) => dispatchIfConfirmed(openPeek(url, scope)),
        requestClose: () => dispatchIfConfirmed(closePeek()),
    };
}
