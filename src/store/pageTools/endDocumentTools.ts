import type { EffectContext } from '../core/effectContext';
import { readerClosed } from './readerSlice';
import { closeReader, selectIsReaderOpen } from './readerThunks';
import { translationRemoved } from './translationsSlice';
import { showOriginal } from './translationThunks';

function stripFragment(url: string): string {
    return url.split('#', 1)[0];
}

/** Ends Reader and translation when their page navigates. A change of fragment alone keeps both. */
export function endDocumentTools({ dispatch, getState, onDocumentEnded, onPageEvent }: EffectContext): void {
    function clearToolState(pageId: string): void {
        if (selectIsReaderOpen(getState(), pageId)) {
            dispatch(readerClosed(pageId));
        }
        if (getState().translations[pageId]) {
            dispatch(translationRemoved(pageId));
        }
    }

    function restoreDocument(pageId: string): void {
        dispatch(closeReader(pageId));
        dispatch(showOriginal(pageId));
    }

    onDocumentEnded(clearToolState);
    onPageEvent('navigationCommitted', ({ url, navigationType }, page) => {
        if (navigationType === 'sameDocument' && stripFragment(url) !== stripFragment(page.url)) {
            restoreDocument(page.id);
        }
    });
    // On iOS the previous document stays loaded behind the error page.
    onPageEvent('loadFailed', (_event, page) => restoreDocument(page.id));
}
