import { DOWNLOAD_POLL_INTERVAL_MS } from '../../constants/translation';
import { isAwaitingDownload } from '../../utils/translationStatus';
import type { EffectContext } from '../core/effectContext';
import { translationUpdated } from './translationsSlice';
import { attemptTranslation } from './translationThunks';

/** Retries each translation that waits for a language, because neither platform reports the end of a download. */
export function pollLanguageDownloads({ dispatch, getState, onAction, addCleanup }: EffectContext): void {
    const timerByRunId = new Map<string, ReturnType<typeof setTimeout>>();

    function retryRun(runId: string, pageId: string): void {
        timerByRunId.delete(runId);
        const run = getState().translations[pageId];
        if (run?.id === runId) {
            dispatch(attemptTranslation(run));
        }
    }

    onAction(translationUpdated, ({ id, pageId, status }) => {
        if (isAwaitingDownload(status)) {
            timerByRunId.set(
                id,
                setTimeout(() => retryRun(id, pageId), DOWNLOAD_POLL_INTERVAL_MS),
            );
        }
    });
    addCleanup(() => timerByRunId.forEach(timer => clearTimeout(timer)));
}
