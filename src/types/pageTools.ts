import type { LanguagePair } from './translator';

/** The part of the app's palette that Reader uses. */
export interface ReaderColors {
    isDark: boolean;
    surface: string;
    fill: string;
    border: string;
    text: string;
    secondaryText: string;
    accent: string;
}

export type TranslationStatus =
    | 'downloadRequired'
    | 'downloading'
    | 'downloadFailed'
    | 'unsupported'
    | 'translating'
    | 'translated'
    | 'noText'
    | 'failed';

/** One attempt to translate one document. */
export interface TranslationRun {
    id: string;
    pageId: string;
    pair: LanguagePair;
    startedAt: number;
    status: TranslationStatus;
    /** From 0 to 1. */
    progress: number;
}
