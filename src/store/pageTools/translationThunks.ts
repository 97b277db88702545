import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { DOWNLOAD_TIMEOUT_MS, MAX_SAMPLE_LENGTH } from '../../constants/translation';
import type { TranslationRun, TranslationStatus } from '../../types/pageTools';
import type { LanguagePair } from '../../types/translator';
import { isLanguageTag } from '../../utils/languages';
import { isAwaitingDownload } from '../../utils/translationStatus';
import type { AppThunk } from '../core/types';
import { callContentScript } from '../pages/callContentScript';
import { closeToolPanel } from './toolPanelThunks';
import { selectIsRunCurrent, translateDocument } from './translateDocument';
import { translationRemoved, translationStarted, translationUpdated } from './translationsSlice';

const sampleSchema = v.object({
    declaredLanguage: v.string(),
    text: v.pipe(v.string(), v.maxLength(MAX_SAMPLE_LENGTH)),
});

/** Resolves the language of a page's text, else the one that it declares, which templates often get wrong, else null. */
export function detectPageLanguage(pageId: string): AppThunk<Promise<string | null>> {
    return async (dispatch, _getState, { services }) => {
        const sample = await dispatch(
            callContentScript(pageId, {
                entry: 'translation',
                functionName: 'readLanguageSample',
                resultSchema: sampleSchema,
            }),
        );
        if (!sample) {
            return null;
        }
        const detectedLanguage = await services.translator.detectLanguage(sample.text).catch(() => null);
        return detectedLanguage ?? (isLanguageTag(sample.declaredLanguage) ? sample.declaredLanguage : null);
    };
}

/** Translates if the pair is installed, and otherwise records why not. `pollLanguageDownloads` calls it again. */
export function attemptTranslation(run: TranslationRun): AppThunk<Promise<void>> {
    const { id, pageId, pair, startedAt } = run;
    return async (dispatch, _getState, { services }) => {
        const setStatus = (status: TranslationStatus): unknown => dispatch(translationUpdated({ id, pageId, status }));
        try {
            const pairStatus = await services.translator.getPairStatus(pair);
            if (pairStatus === 'installed') {
                setStatus('translating');
                setStatus(await dispatch(translateDocument(run)));
            } else {
                const hasTimedOut = isAwaitingDownload(pairStatus) && Date.now() - startedAt > DOWNLOAD_TIMEOUT_MS;
                setStatus(hasTimedOut ? 'downloadFailed' : pairStatus);
            }
        } catch {
            // The error is not logged, because its message may quote the page.
            setStatus('failed');
        }
    };
}

/** Starts a translation, replacing any earlier one, and first shows the system's download UI if `pair` needs it. */
export function translatePage(pageId: string, pair: LanguagePair): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services: { translator } }) => {
        const id = createUuid();
        const run: TranslationRun = { id, pageId, pair, startedAt: Date.now(), status: 'translating', progress: 0 };
        dispatch(closeToolPanel());
        dispatch(showOriginal(pageId));
        dispatch(translationStarted(run));
        try {
            if ((await translator.getPairStatus(pair)) === 'downloadRequired' && selectIsRunCurrent(getState(), run)) {
                await translator.requestDownload(pair);
            }
        } catch {
            dispatch(translationUpdated({ id, pageId, status: 'downloadFailed' }));
            return;
        }
        await dispatch(attemptTranslation(run));
    };
}

/** Cancels a page's translation, if it has one, and restores its text. */
export function showOriginal(pageId: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        if (getState().translations[pageId]) {
            dispatch(translationRemoved(pageId));
            await dispatch(callContentScript(pageId, { entry: 'translation', functionName: 'showOriginal' }));
        }
    };
}
