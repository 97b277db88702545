import type { LanguagePair, LanguagePairStatus, Translator } from '../src/types/translator';

/** A pair is written `<source>><target>`, for example `es>en`. A pair in neither list is unsupported. */
export interface TranslatorScript {
    installedPairs?: string[];
    downloadablePairs?: string[];
    /** How many `getPairStatus` calls answer `downloading` after `requestDownload`. */
    downloadPollCount?: number;
}

const COMMON_WORDS_BY_LANGUAGE = {
    de: /\b(der|die|das|und|ist)\b/gi,
    en: /\b(the|and|of|is|with)\b/gi,
    es: /\b(el|los|las|una|y)\b/gi,
    fr: /\b(le|les|une|et|est)\b/gi,
    ja: /[のはをにが]/g,
};

function formatPair({ sourceLanguage, targetLanguage }: LanguagePair): string {
    return `${sourceLanguage}>${targetLanguage}`;
}

async function detectLanguage(text: string): Promise<string | null> {
    const [bestMatch] = Object.entries(COMMON_WORDS_BY_LANGUAGE)
        .map(([language, pattern]) => ({ language, wordCount: text.match(pattern)?.length ?? 0 }))
        .sort((first, second) => second.wordCount - first.wordCount);
    return bestMatch.wordCount > 0 ? bestMatch.language : null;
}

/** A `Translator` whose translation of a text is that text behind the target language: `[en] Hola`. */
export function createScriptedTranslator({
    installedPairs = ['es>en', 'en>es'],
    downloadablePairs = ['fr>en', 'en>fr', 'de>en', 'en>de'],
    downloadPollCount = 3,
}: TranslatorScript = {}): Translator {
    const remainingPollCountByPair = new Map(installedPairs.map(pairName => [pairName, 0]));

    function readStatus(pairName: string): LanguagePairStatus {
        const remainingPollCount = remainingPollCountByPair.get(pairName);
        if (remainingPollCount === undefined) {
            return downloadablePairs.includes(pairName) ? 'downloadRequired' : 'unsupported';
        }
        return remainingPollCount > 0 ? 'downloading' : 'installed';
    }

    return {
        listLanguages: async () => Object.keys(COMMON_WORDS_BY_LANGUAGE),
        detectLanguage,
        async getPairStatus(pair) {
            const pairName = formatPair(pair);
            const status = readStatus(pairName);
            if (status === 'downloading') {
                remainingPollCountByPair.set(pairName, remainingPollCountByPair.get(pairName)! - 1);
            }
            return status;
        },
        async requestDownload(pair) {
            if (readStatus(formatPair(pair)) === 'downloadRequired') {
                remainingPollCountByPair.set(formatPair(pair), downloadPollCount);
            }
        },
        async translateTexts(pair, texts) {
            const status = readStatus(formatPair(pair));
            if (status !== 'installed') {
                throw new Error(`pair=${formatPair(pair)} has status=${status}; expected installed`);
            }
            return texts.map(text => `[${pair.targetLanguage}] ${text}`);
        },
    };
}
