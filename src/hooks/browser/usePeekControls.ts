import { useDialogs } from '../../context/DialogsContext';
import { closePeek, openPeek } from '../../store/browsing/peekThunks';
import type { RootState } from '../../store/core/types';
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
    /** Calls `closeTabs`, which must close `tabIds`. */
    requestTabsClose(tabIds: readonly string[], closeTabs: () => unknown): unknown;
}

/** A private Peek ends with the last private tab. Over any other tab that closes, a Peek with typed text becomes a tab. */
function selectClosesPeek(state: RootState, tabIds: readonly string[]): boolean {
    return selectPeekPage(state)?.isPrivate === true && state.privateTabs.tabs.every(({ id }) => tabIds.includes(id));
}

/** The actions that discard the page in Peek. Each asks first if the user typed in that page. */
export function usePeekControls(): PeekControls {
    const { dispatch, getState } = useAppStore();
    const { askConfirmation } = useDialogs();
    const runIfConfirmed = async (discardPeek: () => unknown): Promise<void> => {
        if (!selectPeekPage(getState())?.hasEditedFields || (await askConfirmation(DISCARD_CONFIRMATION))) {
            discardPeek();
        }
    };
    return {
        requestOpen: (url, scope) => runIfConfirmed(() => dispatch(openPeek(url, scope))),
        requestClose: () => runIfConfirmed(() => dispatch(closePeek())),
        requestTabsClose: (tabIds, closeTabs) =>
            selectClosesPeek(getState(), tabIds) ? runIfConfirmed(closeTabs) : closeTabs(),
    };
}
