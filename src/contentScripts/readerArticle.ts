import { Readability } from '@mozilla/readability';
import DOMPurify, { type Config } from 'dompurify';

/** Sanitizing in place parses no HTML string, so it needs no Trusted Types policy, which a page may forbid. */
const SANITIZER_CONFIG = {
    IN_PLACE: true,
    TRUSTED_TYPES_POLICY: null,
    FORBID_TAGS: ['style', 'template', 'dialog', 'form', 'input', 'button', 'select', 'textarea'],
    FORBID_ATTR: ['style', 'autoplay', 'color', 'bgcolor'],
} satisfies Config;

/**
 * Readability saves `body.innerHTML` and assigns it back before each retry, which throws on a page that requires
 * Trusted Types. This makes that assignment copy the nodes of the live body instead.
 */
function cloneDocumentForParsing(): Document {
    const clone = document.cloneNode(true) as Document;
    Object.defineProperty(clone.body, 'innerHTML', {
        get: () => '',
        set: () => clone.body.replaceChildren(...clone.importNode(document.body, true).childNodes),
    });
    return clone;
}

function createTextElement(tagName: string, className: string, textContent: string): HTMLElement {
    return Object.assign(document.createElement(tagName), { className, textContent });
}

/** Returns the document's article as a new, sanitized element, or null if it has none. The document is not changed. */
export function extractArticle(): HTMLElement | null {
    const parsed = new Readability(cloneDocumentForParsing(), { serializer: node => node }).parse();
    if (!parsed?.content) {
        return null;
    }
    const article = document.createElement('article');
    article.dir = parsed.dir ?? 'auto';
    article.append(
        createTextElement('h1', 'title', parsed.title ?? ''),
        createTextElement('p', 'byline', parsed.byline ?? ''),
        DOMPurify.sanitize(parsed.content, SANITIZER_CONFIG),
    );
    return article;
}
