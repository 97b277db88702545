import * as v from 'valibot';
import type { ReaderColors } from '../../types/pageTools';
import type { AppThunk, RootState } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { callContentScript } from '../pages/callContentScript';
import { readerClosed, readerOpened } from './readerSlice';
import { closeToolPanel } from './toolPanelThunks';
import { showOriginal, translatePage } from './translationThunks';

export function selectIsReaderOpen(state: RootState, pageId: string): boolean {
    return state.readerPageIds.includes(pageId);
}

export function detectArticle(pageId: string): AppThunk<Promise<boolean | null>> {
    return callContentScript(pageId, {
        entry: 'articleDetection',
        functionName: 'isArticle',
        resultSchema: v.boolean(),
    });
}

export function setReaderColors(pageId: string, colors: ReaderColors): AppThunk<Promise<unknown>> {
    return callContentScript(pageId, { entry: 'reader', functionName: 'setReaderColors', parameters: [colors] });
}

function removeReaderFromDocument(pageId: string): AppThunk<Promise<unknown>> {
    return callContentScript(pageId, { entry: 'reader', functionName: 'closeReader' });
}

export function closeReader(pageId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        if (selectIsReaderOpen(getState(), pageId)) {
            dispatch(readerClosed(pageId));
            await dispatch(removeReaderFromDocument(pageId));
        }
    };
}

/** Shows a page's article in Reader. A translated page is copied in its original language and translated again. */
export function openReader(pageId: string, colors: ReaderColors): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const run = getState().translations[pageId];
        const pair = run && (run.status === 'translating' || run.progress > 0) ? run.pair : null;
        dispatch(closeToolPanel());
        dispatch(readerOpened(pageId));
        if (pair) {
            await dispatch(showOriginal(pageId));
        }
        const isOpened = await dispatch(
            callContentScript(pageId, {
                entry: 'reader',
                functionName: 'openReader',
                parameters: [colors],
                resultSchema: v.boolean(),
            }),
        );
        if (!selectIsReaderOpen(getState(), pageId)) {
            // A navigation or Done came first, so the script may have run in the next document.
            await dispatch(removeReaderFromDocument(pageId));
            return;
        }
        if (!isOpened) {
            dispatch(closeReader(pageId));
            dispatch(noticeShown({ message: "Couldn't show this page in Reader." }));
        }
        if (pair) {
            await dispatch(translatePage(pageId, pair));
        }
    };
}
