import { MAX_URL_LENGTH } from '../../constants/pageLimits';
import { parseWebAddress } from './addressInput';

/** Ends at a quotation mark, full-width punctuation or an unmatched bracket, and excludes trailing punctuation. */
const EMBEDDED_LINK =
    /(?:https?:\/\/|(?<![\w@./-])www\.)(?:[^<>"“”«»()[\]…、。，！？（）「」【】]|\([^()]*\)|\[[^[\]]*\])+(?<![.,;:!?'’*])/i;

/** Returns the first http(s) URL in `text`, or null. Text that is one address keeps its trailing punctuation. */
export function findSharedUrl(text: string): string | null {
    const words = text.split(/\s+/).filter(word => word !== '' && word.length <= MAX_URL_LENGTH);
    const wholeText = words.length === 1 ? words : [];
    for (const candidate of [...wholeText, ...words.map(word => EMBEDDED_LINK.exec(word)?.[0])]) {
        const url = candidate && parseWebAddress(candidate);
        if (url) {
            return url;
        }
    }
    return null;
}
