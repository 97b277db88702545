import type { LanguagePairStatus, Translator } from '../types/translator';
import NativeTranslator from './specs/NativeTranslator';

export const translator: Translator = {
    listLanguages: () => NativeTranslator.listLanguages(),
    // On iOS a promise resolved with nil yields undefined.
    detectLanguage: async text => (await NativeTranslator.detectLanguage(text)) ?? null,
    getPairStatus: ({ sourceLanguage, targetLanguage }) =>
        NativeTranslator.getPairStatus(sourceLanguage, targetLanguage) as Promise<LanguagePairStatus>,
    requestDownload: ({ sourceLanguage, targetLanguage }) =>
        NativeTranslator.requestDownload(sourceLanguage, targetLanguage),
    translateTexts: ({ sourceLanguage, targetLanguage }, texts) =>
        NativeTranslator.translateTexts(sourceLanguage, targetLanguage, texts),
};
