import { logError } from '../../utils/log';
import { RefusalError } from '../../utils/refusalError';
import type { AppThunk } from '../core/types';
import { noticeShown } from './noticeSlice';

export const SAVE_FAILURE_MESSAGE = "Couldn't save that change. Check that your device has free storage.";

/** Returns the text to show for `error`: a refusal's own message, or `userMessage` after logging any other error. */
export function describeFailure(error: unknown, userMessage: string): string {
    if (error instanceof RefusalError) {
        return error.message;
    }
    logError(userMessage, error);
    return userMessage;
}

/** Tells the user that an operation failed. */
export function reportFailure(error: unknown, userMessage: string): AppThunk {
    return dispatch => {
        dispatch(noticeShown({ message: describeFailure(error, userMessage) }));
    };
}
