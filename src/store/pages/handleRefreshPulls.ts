import type { EffectContext } from '../core/effectContext';
import { noticeShown } from '../notice/noticeSlice';
import { reloadPage } from './pageNavigation';

/** Reloads a page that the user pulls down. A pull is easily an accident, so an edited page gets only an offer. */
export function handleRefreshPulls({ dispatch, onPageEvent }: EffectContext): void {
    onPageEvent('refreshPulled', ({ pageId }, page) => {
        if (page.hasEditedFields) {
            const action = { label: 'Reload Now', onPress: () => dispatch(reloadPage(pageId)) };
            dispatch(noticeShown({ message: 'Reloading may lose what you typed.', action }));
        } else {
            dispatch(reloadPage(pageId));
        }
    });
}
