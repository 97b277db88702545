import { postToHost } from './postToHost';

export function observeTitle(): void {
    if (window !== window.top) {
        return;
    }
    let title = '';
    new MutationObserver(() => {
        if (document.title !== title) {
            title = document.title;
            postToHost({ kind: 'documentState', changes: { title } });
        }
    }).observe(document, { childList: true, characterData: true, subtree: true });
}
