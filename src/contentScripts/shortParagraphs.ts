// Readability's own check ignores every paragraph under 140 characters, and so most news in Chinese or Japanese.

/** A shorter paragraph is a label or a caption. Lengths are in Latin characters. */
const MIN_PARAGRAPH_LENGTH = 40;
/** Readability's parser expects at least this much of an article. */
const MIN_ARTICLE_LENGTH = 500;
const MIN_PARAGRAPH_COUNT = 3;

/** One of these characters says about as much as `DENSE_CHARACTER_WEIGHT` Latin ones. */
const DENSE_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/gu;
const DENSE_CHARACTER_WEIGHT = 2.5;

const NON_ARTICLE_SELECTOR = 'nav, aside, footer, li, a, label, dialog, [role$=dialog], [aria-hidden=true]';

function measureText(element: Element): number {
    const text = element.textContent.trim().replace(/\s+/g, ' ');
    return text.length + (DENSE_CHARACTER_WEIGHT - 1) * (text.match(DENSE_CHARACTER)?.length ?? 0);
}

/** The length of a visible paragraph's text outside its links. */
function measureProse(paragraph: Element): number {
    if (paragraph.closest(NON_ARTICLE_SELECTOR) || !paragraph.checkVisibility()) {
        return 0;
    }
    return [...paragraph.querySelectorAll('a')].reduce(
        (length, link) => length - measureText(link),
        measureText(paragraph),
    );
}

/** Skips the wrappers that hold nothing but `element`. */
function findContainer(element: Element): Element | null {
    const parent = element.parentElement;
    return parent?.childElementCount === 1 ? findContainer(parent) : parent;
}

/** True if the paragraphs of one container add up to an article, however short each is. */
export function hasShortParagraphArticle(): boolean {
    const lengthsByContainer = new Map<Element | null, number[]>();
    return [...document.querySelectorAll('p')].some(paragraph => {
        const length = measureProse(paragraph);
        if (length < MIN_PARAGRAPH_LENGTH) {
            return false;
        }
        const container = findContainer(paragraph);
        const lengths = [...(lengthsByContainer.get(container) ?? []), length];
        lengthsByContainer.set(container, lengths);
        return lengths.length >= MIN_PARAGRAPH_COUNT && lengths.reduce((sum, next) => sum + next) >= MIN_ARTICLE_LENGTH;
    });
}
