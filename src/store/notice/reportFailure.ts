import { logError } from '../../utils/log';
import { RefusalError } from '../../utils/refusalError';
import { isCorruptionError } from '../../utils/sqliteErrors';
import type { AppThunk } from '../core/types';
import { noticeShown } from './noticeSlice';

export const SAVE_FAILURE_MESSAGE = "Couldn't save that change. Check that your device has free storage.";

const DAMAGE_MESSAGE = "Some of Atoll's data is damaged. Quit Atoll and open it again to recover it.";

/** Returns the text to show for `error`, which is `userMessage` unless the cause is known. Logs all but a refusal. */
export function describeFailure(error: unknown, userMessage: string): string {
    if (error instanceof RefusalError) {
        return error.message;
    }
    logError(userMessage, error);
    return isCorruptionError(error) ? DAMAGE_MESSAGE : userMessage;
}

/** Tells the user that an operation failed. */
export function reportFailure(error: unknown, userMessage: string): AppThunk {
    return dispatch => {
        dispatch(noticeShown({ message: describeFailure(error, userMessage) }));
    };
}
