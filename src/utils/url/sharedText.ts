import { MAX_URL_LENGTH } from '../../constants/pageLimits';
import { parseWebAddress } from './addressInput';

/** Typographic marks, CJK and full-width punctuation, and the Arabic and Indic comma and sentence marks. */
const PUNCTUATION = '[“”«»…—、。，．！？：；～｜（）「」『』【】《》〈〉\\u060c\\u061b\\u061f\\u06d4\\u0964\\u0965]';
/** The zero-width space and the bidirectional controls, which messaging apps put around a link. */
const INVISIBLE_MARK = '[\\u200b\\u200e\\u200f\\u202a-\\u202e\\u2066-\\u2069]';
const EMOJI = '[\\u2600-\\u27bf\\ud83c-\\ud83e]';
/** Thai, Lao, kana, Han and Hangul, whose words can touch a link with no space. */
const UNSPACED_LETTER = '[\\u0e00-\\u0eff\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af]';

const WORD_SEPARATOR = new RegExp(`\\s+|${INVISIBLE_MARK}|${PUNCTUATION}|(?<=[a-z\\d])${EMOJI}`, 'i');
/** A page title in an unspaced script can end with its own punctuation. */
const FINAL_TITLE_PUNCTUATION = new RegExp(`(?<=${UNSPACED_LETTER})${PUNCTUATION}$`);
const UNSPACED_PREFIX = new RegExp(`${UNSPACED_LETTER}$`);
const UNSPACED_SUFFIX = new RegExp(`(?<=[a-z\\d])${UNSPACED_LETTER}.*`, 'i');
/** No top-level domain mixes scripts. */
const HOST_BEFORE_WORDS = new RegExp(`^((?:https?://)?[^/?#]*\\.[a-z]+)${UNSPACED_LETTER}[^./]*$`, 'i');
/** An id, a numeric parameter or a file extension. A title starts with a word or a year instead, as in `C语言`. */
const IDENTIFIER_END = '[a-z]\\d[a-z\\d]{0,32}|\\d[a-z\\d]{4,32}|=\\d{1,4}|\\.(?:html?|php|pdf)';
const IDENTIFIER_BEFORE_WORDS = new RegExp(`^([!-~]*(?:${IDENTIFIER_END}))${UNSPACED_LETTER}[^./]*$`, 'i');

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

function removeTrailingWords(link: string): string {
    return link.replace(HOST_BEFORE_WORDS, '$1').replace(IDENTIFIER_BEFORE_WORDS, '$1');
}

function isSingleWord(text: string): boolean {
    return text.length <= MAX_URL_LENGTH && !WORD_SEPARATOR.test(text.replace(FINAL_TITLE_PUNCTUATION, ''));
}

/** Returns the first http(s) URL in `text`, or null. Text that is one address keeps its trailing punctuation. */
export function findSharedUrl(text: string): string | null {
    const wholeText = [text.trim()].filter(isSingleWord);
    const words = text.split(WORD_SEPARATOR).filter(word => word.length <= MAX_URL_LENGTH);
    for (const candidate of [...wholeText, ...words.map(extractLink)]) {
        const url = candidate && parseWebAddress(removeTrailingWords(candidate));
        if (url) {
            return url;
        }
    }
    return null;
}
