import { noticeShown } from '../store/notice/noticeSlice';
import { reportFailure, SAVE_FAILURE_MESSAGE } from '../store/notice/reportFailure';
import { useAppDispatch } from './storeHooks';

type ActionRunner = (action: () => Promise<string | void>, failureMessage?: string) => Promise<void>;

/** Returns a function that runs `action` and shows a notice: the message that it resolves, if any, or its failure. */
export function useReportedAction(): ActionRunner {
    const dispatch = useAppDispatch();
    return async (action, failureMessage = SAVE_FAILURE_MESSAGE) => {
        try {
            const message = await action();
            if (message) {
                dispatch(noticeShown({ message }));
            }
        } catch (error) {
            dispatch(reportFailure(error, failureMessage));
        }
    };
}
