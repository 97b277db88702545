import { logError } from '../../utils/log';
import { RefusalError } from '../../utils/refusalError';
import type { AppThunk } from '../types';
import { noticeShown } from './noticeSlice';

export const SAVE_FAILURE_MESSAGE = "Couldn't save that change. Check that your device has free storage.";

/** Tells the user that an operation failed: a refusal in its own words, any other error as `userMessage`. */
export function reportFailure(error: unknown, userMessage: string): AppThunk {
    return dispatch => {
        if (error instanceof RefusalError) {
            dispatch(noticeShown({ message: error.message }));
            return;
        }
        logError(userMessage, error);
        dispatch(noticeShown({ message: userMessage }));
    };
}
