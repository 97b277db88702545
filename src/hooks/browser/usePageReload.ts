import { useDialogs } from '../../context/DialogsContext';
import { reloadPage } from '../../store/pages/pageNavigation';
import { selectPage } from '../../store/pages/pageSelectors';
import { showsEditedFields } from '../../utils/livePages';
import { useAppStore } from '../storeHooks';

const RELOAD_CONFIRMATION = {
    title: 'Reload this page?',
    message: 'What you typed in it may be lost.',
    confirmLabel: 'Reload Page',
    isDestructive: true,
};

/** Returns a function that reloads a page, asking first if it shows edited fields. */
export function usePageReload(): (pageId: string) => Promise<void> {
    const { dispatch, getState } = useAppStore();
    const { askConfirmation } = useDialogs();
    return async pageId => {
        const page = selectPage(getState(), pageId);
        if (page && (!showsEditedFields(page) || (await askConfirmation(RELOAD_CONFIRMATION)))) {
            dispatch(reloadPage(pageId));
        }
    };
}
