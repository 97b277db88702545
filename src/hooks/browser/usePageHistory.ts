import { useCallback } from 'react';
import { selectCurrentPage } from '../../store/pages/pageSelectors';
import { navigateBack, navigateForward, selectCanGoBack } from '../../store/popups/pageHistory';
import { useAppDispatch, useAppSelector } from '../storeHooks';

interface PageHistory {
    canGoBack: boolean;
    canGoForward: boolean;
    goBack(): void;
    goForward(): void;
}

/** The back/forward list of the page that owns the address bar. */
export function usePageHistory(): PageHistory {
    const dispatch = useAppDispatch();
    return {
        canGoBack: useAppSelector(selectCanGoBack),
        canGoForward: useAppSelector(state => selectCurrentPage(state)?.canGoForward ?? false),
        goBack: useCallback(() => dispatch(navigateBack()), [dispatch]),
        goForward: useCallback(() => dispatch(navigateForward()), [dispatch]),
    };
}
