/** Lists the text nodes under `root` and in its open shadow roots, except inside elements that match `skippedSelector`. */
export function* listTextNodes(root: Node, skippedSelector: string): Generator<Text> {
    for (const node of root.childNodes) {
        if (node instanceof Text) {
            yield node;
        } else if (node instanceof Element && !node.matches(skippedSelector)) {
            if (node.shadowRoot) {
                yield* listTextNodes(node.shadowRoot, skippedSelector);
            }
            yield* listTextNodes(node, skippedSelector);
        }
    }
}

export function isTextVisible(node: Text): boolean {
    return node.parentElement?.checkVisibility() ?? true;
}
