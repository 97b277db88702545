import { getParentElement } from './loginDom';

/** In CSS pixels. A smaller field is a decoy. */
const MIN_FIELD_SIZE = 4;

const MIN_OPACITY = 0.1;

/** Computed values of `clip` and `clip-path` that leave nothing of an element. */
const EMPTY_CLIP_PATTERN = /rect\(([01]px,? ?){4}|inset\((50|100)%|circle\(0/;

/** True if `element` is rendered, has an area, and is not positioned before the start of the document. */
export function isVisible(element: Element): boolean {
    if (!element.checkVisibility({ checkVisibilityCSS: true })) {
        return false;
    }
    const { width, height, right } = element.getBoundingClientRect();
    return width >= MIN_FIELD_SIZE && height >= MIN_FIELD_SIZE && right + scrollX > 0;
}

/** True if scrolling `container`, whose content starts at `left` and `top`, can bring `box` into view. */
function isInScrollRange(box: DOMRect, container: Element, left: number, top: number): boolean {
    const x = box.left - left + container.scrollLeft;
    const y = box.top - top + container.scrollTop;
    return x + box.width > 0 && y + box.height > 0 && x < container.scrollWidth && y < container.scrollHeight;
}

function hasOverlap(first: DOMRect, second: DOMRect): boolean {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width >= MIN_FIELD_SIZE && height >= MIN_FIELD_SIZE;
}

/** True if `input` or an ancestor is transparent, clips it away, or puts it where no scrolling reaches. */
function isConcealed(input: HTMLInputElement): boolean {
    let box = input.getBoundingClientRect();
    let position = 'static';
    for (let node: Element | null = input; node && node !== document.body; node = getParentElement(node)) {
        const style = getComputedStyle(node);
        if (Number(style.opacity) < MIN_OPACITY || EMPTY_CLIP_PATTERN.test(style.clip + style.clipPath)) {
            return true;
        }
        // A positioned box escapes the overflow of the ancestors that are not its containing block.
        if (position === 'fixed' || (position === 'absolute' && style.position === 'static')) {
            continue;
        }
        position = style.position;
        const nodeBox = node.getBoundingClientRect();
        if (/auto|scroll/.test(style.overflow)) {
            if (!isVisible(node) || !isInScrollRange(box, node, nodeBox.left, nodeBox.top)) {
                return true;
            }
            box = nodeBox;
        } else if (style.overflow !== 'visible' && !hasOverlap(box, nodeBox)) {
            return true;
        }
    }
    return !isInScrollRange(box, document.scrollingElement ?? document.documentElement, 0, 0);
}

/** True if an opaque part of the input's own form is drawn over it. A banner outside the form can be scrolled past. */
function isCovered(input: HTMLInputElement): boolean {
    const { x, y, width, height } = input.getBoundingClientRect();
    const stack = (input.getRootNode() as Document | ShadowRoot).elementsFromPoint(x + width / 2, y + height / 2);
    return stack
        .slice(0, Math.max(0, stack.indexOf(input)))
        .filter(
            element =>
                (input.form ?? input.parentNode)?.contains(element) && element.clientHeight >= input.clientHeight,
        )
        .some(element => getComputedStyle(element).backgroundColor.startsWith('rgb('));
}

/** True if a person could scroll to `input`, see it and type into it. */
export function isFillable(input: HTMLInputElement): boolean {
    // Some pages keep an empty field read-only until it gets focus.
    const isLocked = input.readOnly && input.value !== '';
    const isUnreachable = input.matches(
        ':disabled, [inert], [inert] *, [tabindex="-1"]:is([aria-hidden=true], [aria-hidden=true] *)',
    );
    return !isLocked && !isUnreachable && isVisible(input) && !isConcealed(input) && !isCovered(input);
}
