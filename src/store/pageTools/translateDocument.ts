import * as v from 'valibot';
import { MAX_BATCH_LENGTH, MAX_BATCH_SIZE, TARGET_WRITE_COUNT } from '../../constants/translation';
import type { TranslationRun } from '../../types/pageTools';
import { createIntegerSchema } from '../../utils/integerSchema';
import type { AppThunk, RootState } from '../core/types';
import { callContentScript } from '../pages/callContentScript';
import { translationUpdated } from './translationsSlice';

const segmentCountSchema = createIntegerSchema(0);
const segmentSchema = v.pipe(v.string(), v.maxLength(MAX_BATCH_LENGTH));
const batchSchema = v.pipe(v.array(segmentSchema), v.nonEmpty(), v.maxLength(MAX_BATCH_SIZE));

/** False once the run has been cancelled or replaced. */
export function selectIsRunCurrent(state: RootState, { id, pageId }: Pick<TranslationRun, 'id' | 'pageId'>): boolean {
    return state.translations[pageId]?.id === id;
}

/** The first writes are small, so that the top of the page changes at once. They double up to their share of it. */
function isWriteDue(pendingCount: number, writtenCount: number, segmentCount: number): boolean {
    return pendingCount >= Math.min(writtenCount, segmentCount / TARGET_WRITE_COUNT, segmentCount - writtenCount);
}

/** Translates a document batch by batch, and stops as soon as `run` is no longer current. */
export function translateDocument(run: TranslationRun): AppThunk<Promise<'translated' | 'noText' | 'failed'>> {
    const { id, pageId, pair } = run;
    return async (dispatch, getState, { services: { translator } }) => {
        async function callScript<Result>(
            functionName: string,
            parameters: unknown[],
            resultSchema: v.GenericSchema<unknown, Result>,
        ): Promise<Result | null> {
            return selectIsRunCurrent(getState(), run)
                ? dispatch(callContentScript(pageId, { entry: 'translation', functionName, parameters, resultSchema }))
                : null;
        }

        const segmentCount = await callScript('startTranslation', [id], segmentCountSchema);
        if (segmentCount === null) {
            return 'failed';
        }
        let writtenCount = 0;
        let pendingTranslations: string[] = [];
        while (writtenCount < segmentCount) {
            const startIndex = writtenCount + pendingTranslations.length;
            const texts = await callScript('readBatch', [id, startIndex], batchSchema);
            if (!texts) {
                return 'failed';
            }
            const translations = await translator.translateTexts(pair, texts);
            if (translations.length !== texts.length) {
                return 'failed';
            }
            pendingTranslations.push(...translations);
            if (isWriteDue(pendingTranslations.length, writtenCount, segmentCount)) {
                if (!(await callScript('writeBatch', [id, writtenCount, pendingTranslations], v.boolean()))) {
                    return 'failed';
                }
                writtenCount += pendingTranslations.length;
                pendingTranslations = [];
            }
            const progress = Math.min(1, (startIndex + texts.length) / segmentCount);
            dispatch(translationUpdated({ id, pageId, progress }));
        }
        return segmentCount === 0 ? 'noText' : 'translated';
    };
}
