// The package's root is CommonJS, so importing it would bundle the whole parser.
import isProbablyReaderable from '@mozilla/readability/Readability-readerable';
import { hasShortParagraphArticle } from '../shortParagraphs';

export function isArticle(): boolean {
    return document.contentType.includes('html') && (isProbablyReaderable(document) || hasShortParagraphArticle());
}
