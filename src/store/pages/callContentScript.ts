import type { GenericSchema } from 'valibot';
import { parseJsonAs } from '../../utils/json';
import type { AppThunk } from '../core/types';

/** A longer result is refused before it is parsed. */
const MAX_RESULT_LENGTH = 65_536;

const SCRIPT_LOADERS = {
    articleDetection: async () => (await import('../../generated/articleDetectionScript')).articleDetectionScript,
    passwordPattern: async () => (await import('../../generated/passwordPatternScript')).passwordPatternScript,
    reader: async () => (await import('../../generated/readerScript')).readerScript,
    translation: async () => (await import('../../generated/translationScript')).translationScript,
};

interface ContentScriptCall<Result> {
    /** A file in src/contentScripts/entries. */
    entry: keyof typeof SCRIPT_LOADERS;
    /** One of the entry's exports. */
    functionName: string;
    parameters?: unknown[];
    /** Omit it to ignore the result. */
    resultSchema?: GenericSchema<unknown, Result>;
}

/**
 * Loads a content script entry and calls one of its functions in a page. Resolves null if the call fails or its result
 * does not satisfy `resultSchema`. Failures are not logged: a navigation causes them, and a page controls their text.
 */
export function callContentScript<Result>(
    pageId: string,
    { entry, functionName, parameters = [], resultSchema }: ContentScriptCall<Result>,
): AppThunk<Promise<Result | null>> {
    return async (_dispatch, _getState, { services }) => {
        const script = await SCRIPT_LOADERS[entry]();
        const source = `JSON.stringify(${script}.${functionName}(...${JSON.stringify(parameters)}) ?? null)`;
        const resultJson = await services.webEngine.runContentScript(pageId, source).catch(() => null);
        if (resultJson === null || resultJson.length > MAX_RESULT_LENGTH) {
            return null;
        }
        return (resultSchema && parseJsonAs(resultSchema, resultJson)) ?? null;
    };
}
