/** BCP 47 language tags. */
export interface LanguagePair {
    sourceLanguage: string;
    targetLanguage: string;
}

export type LanguagePairStatus = 'installed' | 'downloadRequired' | 'downloading' | 'unsupported';

/** The platform's on-device translation. */
export interface Translator {
    /** Empty on a device with no translation service. */
    listLanguages(): Promise<string[]>;
    /** Resolves null if the language of `text` cannot be determined. */
    detectLanguage(text: string): Promise<string | null>;
    getPairStatus(pair: LanguagePair): Promise<LanguagePairStatus>;
    /** Shows the system's download UI. The download may outlast the promise, so poll `getPairStatus`. */
    requestDownload(pair: LanguagePair): Promise<void>;
    /** Resolves one translation per element of `texts`, in the same order. */
    translateTexts(pair: LanguagePair, texts: string[]): Promise<string[]>;
}
