import { stripCredentials } from '../../utils/url/url';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { selectCurrentPage, selectCurrentUrl } from '../pages/pageSelectors';

export function shareUrl(url: string, title: string): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        await services.sharing
            .shareUrl(stripCredentials(url), title)
            .catch(() => dispatch(noticeShown({ message: "Couldn't share that link." })));
    };
}

export function shareCurrentPage(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const url = selectCurrentUrl(getState());
        if (url) {
            await dispatch(shareUrl(url, selectCurrentPage(getState())?.title ?? ''));
        }
    };
}

export function copyUrl(url: string): AppThunk {
    return (dispatch, _getState, { services }) => {
        services.clipboard.copyText(stripCredentials(url));
        dispatch(noticeShown({ message: 'Link copied.' }));
    };
}
