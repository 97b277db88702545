import type { PageSettings } from '../protocol';

/** The screencast omits native pop-up menus and drag images, and history swipes belong to the app. */
const BASE_STYLES = `
    select, ::picker(select) { appearance: base-select; }
    a, img { -webkit-user-drag: none; }
    html { overscroll-behavior: none; }
    ::highlight(atoll-match) { background: #ffe95c; color: #000; }
    ::highlight(atoll-active-match) { background: #ff9632; color: #000; }
`;

const styleSheet = new CSSStyleSheet();

export function applySettings({ isActive, isMediaSuspended, zoomPercent }: PageSettings): void {
    styleSheet.replaceSync(`${BASE_STYLES} html { zoom: ${zoomPercent}%; }`);
    if (!document.adoptedStyleSheets.includes(styleSheet)) {
        document.adoptedStyleSheets.push(styleSheet);
    }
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
