import type { Page } from '../../types/pages';
import type { AppThunk } from '../core/types';
import { destroyPages } from './pageLifecycle';

/** Destroys `pages` before `clearData` runs, because a running page could write its session back. */
export function runWithPagesDestroyed(pages: readonly Page[], clearData: () => Promise<void>): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services: { webEngine } }) => {
        try {
            await Promise.all(pages.map(({ id }) => webEngine.destroyPage(id)));
            await clearData();
        } finally {
            // The pages leave Redux last, because that reopens a visible tab.
            dispatch(destroyPages(pages.map(({ id }) => id)));
        }
    };
}
