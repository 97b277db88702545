import type { DocumentSettings } from '../protocol';
import { setLinkScope } from './navigations';

/** The screencast omits native pop-up menus and drag images, and history swipes belong to the app. */
const BASE_STYLES = `
    select, ::picker(select) { appearance: base-select; }
    a, img { -webkit-user-drag: none; }
    html { overscroll-behavior: none; }
    ::highlight(atoll-match) { background: #ffe95c; color: #000; }
    ::highlight(atoll-active-match) { background: #ff9632; color: #000; }
`;

let styleSheet = new CSSStyleSheet();

export function applySettings({ isActive, isMediaSuspended, zoomPercent, linkScope }: DocumentSettings): void {
    setLinkScope(linkScope);
    if (!document.adoptedStyleSheets.includes(styleSheet)) {
        // Only the document that constructed a sheet can adopt it, and this window may have had another.
        styleSheet = new CSSStyleSheet();
        document.adoptedStyleSheets.push(styleSheet);
    }
    styleSheet.replaceSync(`${BASE_STYLES} html { zoom: ${zoomPercent}%; }`);
    if (!isActive && document.activeElement instanceof HTMLElement) {
        document.activeElement.blur();
    }
    if (!isActive && document.fullscreenElement) {
        document.exitFullscreen();
    }
    if (isMediaSuspended) {
        document.querySelectorAll<HTMLMediaElement>('audio, video').forEach(media => media.pause());
    }
}
