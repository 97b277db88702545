import { groupByKey } from '../utils/collections';

const TEXT_INPUT_TYPES = new Set(['text', 'email', 'tel', 'number', 'password']);

export const PASSWORD_INPUT_SELECTOR = 'input[type=password]';

const SEARCH_USERNAME_SELECTOR = '[type=search][autocomplete~=username]';

const BUTTON_SELECTOR = 'button, input[type=submit], input[type=image], input[type=button], [role=button]';

const CONTROL_SELECTOR = 'input:not([type=hidden]), select, button, a';

/** Longer text is a paragraph or a container's content, not a label. */
const MAX_LABEL_LENGTH = 80;

/** Bounds the work for a click on a container, whose text can be the whole page. */
const MAX_NORMALIZED_LENGTH = 2_000;

/** Limits for text that is taken as a label only because it precedes an input. The distance counts DOM nodes. */
const MAX_PRECEDING_TEXT_LENGTH = 30;
const MAX_LABEL_DISTANCE = 10;

/** Hexadecimal, as in a UUID. Without its digits it would read as words such as "cc". */
const GENERATED_ID_PATTERN = /(?<![a-z\d])(?=[a-f]*\d)[a-f\d]{4,}(?![a-z\d])/gi;

export function isTextInput(target: EventTarget | null): target is HTMLInputElement {
    const input = target as HTMLInputElement | null;
    return (
        input?.localName === 'input' && (TEXT_INPUT_TYPES.has(input.type) || input.matches(SEARCH_USERNAME_SELECTOR))
    );
}

export function isButton(element: Element): boolean {
    return element.matches(BUTTON_SELECTOR);
}

/** Lists the matches of `selector` under `root` in document order, descending into open shadow roots. */
export function listElements<Match extends Element>(root: ParentNode, selector: string): Match[] {
    const matches: Match[] = [];
    for (const element of root.querySelectorAll<Match>('*')) {
        if (element.matches(selector)) {
            matches.push(element);
        }
        if (element.shadowRoot) {
            matches.push(...listElements<Match>(element.shadowRoot, selector));
        }
    }
    return matches;
}

/** Lists the text inputs and buttons. */
export function listControls(document: Document): Element[] {
    return listElements(document, `input, ${BUTTON_SELECTOR}`).filter(
        element => isTextInput(element) || isButton(element),
    );
}

export type LabelIndex = Map<Element | null, HTMLLabelElement[]>;

/** Groups the labels by their control in one pass, whereas each read of `input.labels` scans the document. */
export function indexLabels(document: Document): LabelIndex {
    return groupByKey(listElements<HTMLLabelElement>(document, 'label'), label => label.control);
}

/** `element` must be connected. */
export function getRoot(element: Element): Document | ShadowRoot {
    return element.getRootNode() as Document | ShadowRoot;
}

function getShadowHost(element: Element): Element | undefined {
    return (element.getRootNode() as Partial<ShadowRoot>).host;
}

export function getParentElement(element: Element): Element | null {
    return element.assignedSlot ?? element.parentElement ?? getShadowHost(element) ?? null;
}

/** Returns the enclosing form, also across shadow boundaries, or null. */
export function findOwnerForm(element: Element): HTMLFormElement | null {
    const form = (element as Partial<HTMLInputElement>).form ?? element.closest('form');
    const host = getShadowHost(element);
    return form ?? (host ? findOwnerForm(host) : null);
}

/** Converts text and identifiers to lower-case words: `user[firstName]` becomes `user first name`. */
export function normalizeWords(text: string | null | undefined): string {
    return (text ?? '')
        .slice(0, MAX_NORMALIZED_LENGTH)
        .replace(GENERATED_ID_PATTERN, '')
        .replace(/2fa/gi, ' mfa ')
        .replace(/([a-z])([A-Z])/g, '$1 $2')
        .replace(/[^\p{L}\p{M}]+/gu, ' ')
        .trim()
        .toLowerCase();
}

export function readAttributeWords(element: Element, attributeNames: string[]): string[] {
    return attributeNames.map(name => normalizeWords(element.getAttribute(name))).filter(Boolean);
}

/** Returns the short text just before an input, such as the previous table cell, as words. */
export function readPrecedingText(input: HTMLInputElement): string {
    let node: Node | null = input;
    for (let step = 0; node && step < MAX_LABEL_DISTANCE; step++) {
        const sibling: Node | null = node.previousSibling;
        if (
            sibling instanceof Element &&
            (sibling.matches(CONTROL_SELECTOR) || sibling.querySelector(CONTROL_SELECTOR))
        ) {
            break;
        }
        const words = sibling instanceof Comment ? '' : normalizeWords(sibling?.textContent);
        if (words) {
            return words.length <= MAX_PRECEDING_TEXT_LENGTH ? words : '';
        }
        node = sibling ?? node.parentNode;
    }
    return '';
}

/** Returns the words of the input's form, or of its largest ancestor that is no longer than a form. */
export function readSurroundingText(input: HTMLInputElement): string {
    let text = '';
    for (
        let node = getParentElement(input);
        node && node.textContent.length <= MAX_NORMALIZED_LENGTH;
        node = getParentElement(node)
    ) {
        text = node.textContent;
        if (node === input.form) {
            break;
        }
    }
    return normalizeWords(text);
}

/** Returns the placeholder and labels of `input`, as words. */
export function readInputLabels(input: HTMLInputElement, labelIndex: LabelIndex): string[] {
    const labelIds = input.getAttribute('aria-labelledby')?.split(' ') ?? [];
    const labels = labelIndex.get(input) ?? labelIds.flatMap(id => getRoot(input).getElementById(id) ?? []);
    return [
        ...readAttributeWords(input, ['placeholder', 'aria-label']),
        ...labels.map(label => normalizeWords(label.textContent).slice(0, MAX_LABEL_LENGTH)),
    ];
}

/** Returns the words that a user reads on a clickable element, or its identifiers if it shows only an icon. */
export function readButtonLabel(element: Element): string {
    const slottedText = element.querySelector('slot') ? getShadowHost(element)?.textContent : '';
    const label =
        normalizeWords(element.textContent) ||
        normalizeWords(slottedText) ||
        readAttributeWords(element, ['aria-label', 'value', 'alt', 'title', 'name', 'id'])[0];
    return label && label.length <= MAX_LABEL_LENGTH ? label : '';
}
