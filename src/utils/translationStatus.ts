import type { TranslationStatus } from '../types/pageTools';

export const TRANSLATION_STATUS_TITLES: Record<TranslationStatus, string> = {
    downloadRequired: 'Download needed',
    downloading: 'Downloading languages…',
    downloadFailed: "Couldn't download",
    unsupported: 'Not supported',
    translating: 'Translating…',
    translated: 'Translated',
    noText: 'Nothing to translate',
    failed: "Couldn't translate",
};

export function isAwaitingDownload(status: TranslationStatus | undefined): boolean {
    return status === 'downloadRequired' || status === 'downloading';
}
