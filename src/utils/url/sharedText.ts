import { MAX_URL_LENGTH } from '../../constants/pageLimits';
import { parseWebAddress } from './addressInput';

/** Typographic quotation marks, the ellipsis, and CJK and full-width punctuation. */
const PUNCTUATION = '[“”«»…、。，．！？：；～｜（）「」『』【】《》〈〉]';
const EMOJI = '[\\u2600-\\u27bf\\ud83c-\\ud83e]';
/** Thai, Lao, kana, Han and Hangul, whose words can touch a link with no space. */
const UNSPACED_LETTER = '[\\u0e00-\\u0eff\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af]';

const WORD_SEPARATOR = new RegExp(`\\s+|${PUNCTUATION}|(?<=[a-z\\d])${EMOJI}`, 'i');
/** A page title in an unspaced script can end with its own punctuation. */
const FINAL_TITLE_PUNCTUATION = new RegExp(`(?<=${UNSPACED_LETTER})${PUNCTUATION}$`);
const UNSPACED_PREFIX = new RegExp(`${UNSPACED_LETTER}$`);
const UNSPACED_SUFFIX = new RegExp(`(?<=[a-z\\d])${UNSPACED_LETTER}.*`, 'i');
/** No top-level domain mixes scripts. */
const HOST_BEFORE_WORDS = new RegExp(`^((?:https?://)?[^/?#]*\\.[a-z]+)${UNSPACED_LETTER}[^./]*$`, 'i');

/** Ends at a quotation mark or an unmatched bracket, and excludes trailing punctuation. */
const EMBEDDED_LINK = /(?:https?:\/\/|(?<![\w@./-])www\.)(?:[^<>"()[\]]|\([^()]*\)|\[[^[\]]*\])+(?<![.,;:!?'’*])/i;

function extractLink(word: string): string {
    const match = EMBEDDED_LINK.exec(word);
    if (!match) {
        return '';
    }
    // A writer who left no space before the link left none after it, so there a change of script ends it.
    return UNSPACED_PREFIX.test(word.slice(0, match.index)) ? match[0].replace(UNSPACED_SUFFIX, '') : match[0];
}

function isSingleWord(text: string): boolean {
    return text.length <= MAX_URL_LENGTH && !WORD_SEPARATOR.test(text.replace(FINAL_TITLE_PUNCTUATION, ''));
}

/** Returns the first http(s) URL in `text`, or null. Text that is one address keeps its trailing punctuation. */
export function findSharedUrl(text: string): string | null {
    const wholeText = [text.trim()].filter(isSingleWord);
    const words = text.split(WORD_SEPARATOR).filter(word => word.length <= MAX_URL_LENGTH);
    for (const candidate of [...wholeText, ...words.map(extractLink)]) {
        const url = candidate && parseWebAddress(candidate.replace(HOST_BEFORE_WORDS, '$1'));
        if (url) {
            return url;
        }
    }
    return null;
}
