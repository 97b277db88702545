import type { AppThunk } from '../store/core/types';
import { useAppDispatch } from './storeHooks';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that closes the current sheet and then dispatches a thunk. */
export function useSheetDispatch(): (thunk: AppThunk<unknown>) => void {
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    return thunk => {
        navigation.goBack();
        dispatch(thunk);
    };
}
