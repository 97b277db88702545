import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The native side of `Translator`. `src/types/translator.ts` documents each method. */
export interface Spec extends TurboModule {
    listLanguages(): Promise<string[]>;
    detectLanguage(text: string): Promise<string | null>;
    /** Resolves a `LanguagePairStatus`. */
    getPairStatus(sourceLanguage: string, targetLanguage: string): Promise<string>;
    requestDownload(sourceLanguage: string, targetLanguage: string): Promise<void>;
    translateTexts(sourceLanguage: string, targetLanguage: string, texts: string[]): Promise<string[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Translator');
