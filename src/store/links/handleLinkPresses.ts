import { MAX_TITLE_LENGTH, MAX_URL_LENGTH } from '../../constants/pageLimits';
import { isDownloadableUrl } from '../../utils/downloads';
import { leavePeek } from '../browsing/peekThunks';
import type { EffectContext } from '../core/effectContext';
import { noticeShown } from '../notice/noticeSlice';
import { selectCurrentPage, selectIsPageVisible } from '../pages/pageSelectors';
import { linkMenuClosed, linkMenuOpened } from '../ui/layoutSlice';

/** Opens the menu of a long-pressed link or image. Neither the menu nor Peek stays over another tab or Space. */
export function handleLinkPresses({ dispatch, getState, onPageEvent, onStateChange, services }: EffectContext): void {
    onPageEvent('linkLongPressed', ({ url, text, imageUrl }, { id, spaceId, isPrivate }) => {
        if (!selectIsPageVisible(getState(), id)) {
            return;
        }
        if (url.length > MAX_URL_LENGTH) {
            dispatch(noticeShown({ message: 'That link is too long to save or share.' }));
            return;
        }
        const singleLineText = text.slice(0, MAX_TITLE_LENGTH).replace(/\s+/g, ' ').trim();
        services.haptics.playFeedback('impact');
        const link = { pageId: id, spaceId, isPrivate, url, text: singleLineText, imageUrl };
        dispatch(linkMenuOpened({ link, step: 'actions' }));
    });
    onPageEvent('imageLongPressed', ({ pageId, imageUrl }) => {
        if (selectIsPageVisible(getState(), pageId) && isDownloadableUrl(imageUrl)) {
            services.haptics.playFeedback('impact');
            dispatch(linkMenuOpened({ image: { pageId, url: imageUrl }, step: 'image' }));
        }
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
