import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { reportFailure } from '../notice/reportFailure';

export function requestDefaultBrowserRole(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        try {
            if (await services.externalApps.requestDefaultBrowserRole()) {
                dispatch(noticeShown({ message: 'Atoll is your default browser.' }));
            }
        } catch (error) {
            dispatch(reportFailure(error, "Choose Atoll under Default apps in your device's settings."));
        }
    };
}
