import { postToHost } from './postToHost';

function reportLongPress(targets: EventTarget[]): void {
    const link = targets.find(target => target instanceof HTMLAnchorElement);
    const imageUrl = targets.find(target => target instanceof HTMLImageElement)?.currentSrc || null;
    const selectedText = getSelection()?.toString().trim();
    if (link?.href) {
        const text = link.innerText.trim();
        postToHost({ kind: 'engineEvent', event: { type: 'linkLongPressed', url: link.href, text, imageUrl } });
    } else if (imageUrl) {
        postToHost({ kind: 'engineEvent', event: { type: 'imageLongPressed', imageUrl } });
    } else if (selectedText) {
        postToHost({ kind: 'engineEvent', event: { type: 'webSearchRequested', text: selectedText } });
    }
}

/** Reports long-presses, which the host sends as right-clicks. One on selected text stands for Android's Web Search. */
export function observeLongPresses(): void {
    addEventListener('contextmenu', event => {
        if (!event.defaultPrevented) {
            reportLongPress(event.composedPath());
        }
        event.preventDefault();
    });
}
