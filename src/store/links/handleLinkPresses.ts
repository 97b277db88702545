import { MAX_TITLE_LENGTH, MAX_URL_LENGTH } from '../../constants/pageLimits';
import { leavePeek } from '../browsing/peekThunks';
import type { EffectContext } from '../core/effectContext';
import { noticeShown } from '../notice/noticeSlice';
import { selectCurrentPage, selectIsPageVisible } from '../pages/pageSelectors';
import { linkMenuClosed, linkMenuOpened } from '../ui/layoutSlice';

/** Opens the menu of a long-pressed link. Neither the menu nor Peek stays over another tab or Space. */
export function handleLinkPresses({ dispatch, getState, onPageEvent, onStateChange, services }: EffectContext): void {
    onPageEvent('linkLongPressed', ({ url, text }, { id, spaceId, isPrivate }) => {
        if (!selectIsPageVisible(getState(), id)) {
            return;
        }
        if (url.length > MAX_URL_LENGTH) {
            dispatch(noticeShown({ message: 'That link is too long to save or share.' }));
            return;
        }
        const singleLineText = text.slice(0, MAX_TITLE_LENGTH).replace(/\s+/g, ' ').trim();
        services.haptics.playFeedback('impact');
        dispatch(linkMenuOpened({ link: { spaceId, isPrivate, url, text: singleLineText }, step: 'actions' }));
    });
    onStateChange(
        state => selectCurrentPage(state)?.id,
        () => {
            dispatch(leavePeek());
            if (getState().layout.linkMenu) {
                dispatch(linkMenuClosed());
            }
        },
    );
}
