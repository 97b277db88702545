import { getParentElement, getRoot, listElements } from './loginDom';

/** In CSS pixels. A smaller field is a decoy. */
const MIN_FIELD_SIZE = 4;

const MIN_OPACITY = 0.1;

/** Computed values of `clip`, `clip-path` and `filter` that leave nothing of an element. */
const ERASING_STYLE_PATTERN = /rect\(([01]px,? ?){4}|inset\((50|100)%|circle\(0|opacity\(0\)/;

/** How far the content of `container` extends to its left. Right-to-left content overflows on that side. */
function getLeftOverflow(container: Element): number {
    const isRightToLeft = getComputedStyle(container).direction === 'rtl';
    return container.scrollLeft + (isRightToLeft ? container.scrollWidth - container.clientWidth : 0);
}

function getScrollingElement(): Element {
    return document.scrollingElement ?? document.documentElement;
}

/** True if `element` is rendered, has an area, and is not positioned to the left of the document. */
export function isVisible(element: Element): boolean {
    if (!element.checkVisibility({ checkVisibilityCSS: true })) {
        return false;
    }
    const { width, height, right } = element.getBoundingClientRect();
    return width >= MIN_FIELD_SIZE && height >= MIN_FIELD_SIZE && right + getLeftOverflow(getScrollingElement()) > 0;
}

export function listVisibleElements(root: ParentNode, selector: string): Element[] {
    return listElements(root, selector).filter(isVisible);
}

/** True if scrolling `container`, which is at `left` and `top`, can bring `box` into view. */
function isInScrollRange(box: DOMRect, container: Element, left: number, top: number): boolean {
    const x = box.left - left + getLeftOverflow(container);
    const y = box.top - top + container.scrollTop;
    return x + box.width > 0 && y + box.height > 0 && x < container.scrollWidth && y < container.scrollHeight;
}

/** The keyboard shortens the viewport, so its full height is estimated from the screen's proportions. */
function getFullViewport(): DOMRect {
    return new DOMRect(0, 0, innerWidth, Math.max(innerHeight, (innerWidth * screen.height) / screen.width));
}

/** The root's `overflow` applies to the viewport. So does the body's, if the root has none. */
function isViewportOverflow(node: Element): boolean {
    const { documentElement, body } = document;
    return node === documentElement || (node === body && getComputedStyle(documentElement).overflow === 'visible');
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
    for (let node: Element | null = input; node; node = getParentElement(node)) {
        const style = getComputedStyle(node);
        if (
            Number(style.opacity) < MIN_OPACITY ||
            ERASING_STYLE_PATTERN.test(style.clip + style.clipPath + style.filter)
        ) {
            return true;
        }
        // A positioned box escapes the overflow of the ancestors that are not its containing block.
        const isEscaped =
            style.transform === 'none' &&
            (position === 'fixed' || (position === 'absolute' && style.position === 'static'));
        if (isEscaped || isViewportOverflow(node)) {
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
    return position === 'fixed'
        ? !hasOverlap(box, getFullViewport())
        : !isInScrollRange(box, getScrollingElement(), 0, 0);
}

/** True if an opaque part of the input's own form is drawn over it. A banner outside the form can be scrolled past. */
function isCovered(input: HTMLInputElement): boolean {
    const { x, y, width, height } = input.getBoundingClientRect();
    const stack = getRoot(input).elementsFromPoint(x + width / 2, y + height / 2);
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
