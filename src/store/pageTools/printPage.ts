import type { Page } from '../../types/pages';
import { formatPageTitle } from '../../utils/records/tabs';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';

/** Shows the system's print dialog. The system keeps a job's name, so a private page's title is not used. */
export function printPage(page: Page): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        await services.webEngine
            .printPage(page.id, page.isPrivate ? 'Private page' : formatPageTitle(page))
            .catch(() => dispatch(noticeShown({ message: "Couldn't print this page." })));
    };
}
