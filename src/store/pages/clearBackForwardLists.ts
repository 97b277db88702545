import type { AppThunk } from '../core/types';
import { reportFailure } from '../notice/reportFailure';
import { requireSpace } from '../spaces/spaceThunks';

/** Erases the lists of a Space's open and archived tabs. Resolves false after a failure, which it has shown. */
export function clearBackForwardLists(spaceId: string): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { services }) => {
        try {
            await services.webEngine.clearNavigationHistory(requireSpace(getState(), spaceId).dataStoreId);
            return true;
        } catch (error) {
            dispatch(reportFailure(error, "Couldn't clear the history of your tabs. Try again."));
            return false;
        }
    };
}
