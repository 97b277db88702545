import { FAVICON_SIZE } from '../constants/favicons';
import { postEvent } from './appBridge';

const ICON_LINK_SELECTOR = 'link[rel~="icon" i][href], link[rel~="apple-touch-icon" i][href]';
const MAX_DECLARED_ICON_COUNT = 3;

/** One stalled image or frame delays the `load` event indefinitely. */
const LOAD_TIMEOUT_MS = 2000;

/** An animated icon changes faster than this, and so is sent only once it stops. */
const CHANGE_DEBOUNCE_MS = 300;
/** Later changes are usually unread counts. */
const MAX_CHANGE_COUNT = 2;

/** An icon with no visible color channel below this value would vanish on the app's white tile. */
const MIN_LIGHT_CHANNEL_VALUE = 200;
const MIN_VISIBLE_ALPHA = 128;
const LIGHT_ICON_BACKGROUND = '#24282F';

/** True if the icon is known to need no upscaling. */
function isHighResolution(link: HTMLLinkElement): boolean {
    const declaredSize = parseInt(link.getAttribute('sizes') ?? '', 10);
    return declaredSize >= FAVICON_SIZE || link.type === 'image/svg+xml' || link.relList.contains('apple-touch-icon');
}

function listDeclaredUrls(): string[] {
    const links = Array.from(document.querySelectorAll<HTMLLinkElement>(ICON_LINK_SELECTOR));
    links.sort((first, second) => Number(isHighResolution(second)) - Number(isHighResolution(first)));
    return links.map(({ href }) => href);
}

/** Returns the lowest color channel value among the visible pixels, or Infinity if there are none. */
function findDarkestChannelValue({ data }: ImageData): number {
    let darkestValue = Infinity;
    for (let index = 0; index < data.length; index += 4) {
        if (data[index + 3] >= MIN_VISIBLE_ALPHA) {
            darkestValue = Math.min(darkestValue, data[index], data[index + 1], data[index + 2]);
        }
    }
    return darkestValue;
}

/** Resolves a PNG data URI, or null for a blank image. Rejects if `url` is no image, or CORS or the CSP refuses it. */
async function rasterizeIcon(url: string): Promise<string | null> {
    const image = new Image();
    image.crossOrigin = 'anonymous';
    image.src = url;
    await image.decode();

    const canvas = Object.assign(document.createElement('canvas'), { width: FAVICON_SIZE, height: FAVICON_SIZE });
    const context = canvas.getContext('2d');
    if (!context) {
        return null;
    }
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, FAVICON_SIZE, FAVICON_SIZE);
    const darkestValue = findDarkestChannelValue(context.getImageData(0, 0, FAVICON_SIZE, FAVICON_SIZE));
    if (darkestValue === Infinity) {
        return null;
    }
    if (darkestValue >= MIN_LIGHT_CHANNEL_VALUE) {
        context.globalCompositeOperation = 'destination-over';
        context.fillStyle = LIGHT_ICON_BACKGROUND;
        context.fillRect(0, 0, FAVICON_SIZE, FAVICON_SIZE);
    }
    return canvas.toDataURL('image/png');
}

async function postFirstUsableIcon(urls: string[]): Promise<void> {
    for (const url of new Set(urls)) {
        const dataUri = await rasterizeIcon(url).catch(() => null);
        if (dataUri) {
            postEvent({ type: 'faviconLoaded', dataUri });
            return;
        }
    }
}

function isLinkMutation({ target, addedNodes }: MutationRecord): boolean {
    return [target, ...Array.from(addedNodes)].some(node => node instanceof HTMLLinkElement);
}

/** Posts the icon that the page has loaded with, and then each one that a script declares. */
function postIcons(): void {
    let declaredUrls = listDeclaredUrls();
    let lastPost = postFirstUsableIcon([
        ...declaredUrls.slice(0, MAX_DECLARED_ICON_COUNT),
        `${location.origin}/favicon.ico`,
    ]);
    let changeCount = 0;
    let debounceTimer: ReturnType<typeof setTimeout> | undefined;

    function postNewIcon(): void {
        const previousUrls = declaredUrls;
        declaredUrls = listDeclaredUrls();
        const newUrls = declaredUrls.filter(url => !previousUrls.includes(url)).slice(0, MAX_DECLARED_ICON_COUNT);
        if (newUrls.length > 0) {
            changeCount += 1;
            lastPost = lastPost.then(() => postFirstUsableIcon(newUrls));
        }
        if (changeCount === MAX_CHANGE_COUNT) {
            observer.disconnect();
        }
    }

    const observer = new MutationObserver(mutations => {
        if (mutations.some(isLinkMutation)) {
            clearTimeout(debounceTimer);
            debounceTimer = setTimeout(postNewIcon, CHANGE_DEBOUNCE_MS);
        }
    });
    // An SVG or XML document has no head.
    observer.observe(document.head ?? document, { subtree: true, childList: true, attributeFilter: ['href', 'rel'] });
}

function waitForLoad(): Promise<unknown> {
    return new Promise(resolve => {
        addEventListener('load', resolve, { once: true });
        addEventListener('DOMContentLoaded', () => setTimeout(resolve, LOAD_TIMEOUT_MS), { once: true });
    });
}

/** Sends the main frame's favicon to the app. The page fetches it, so the request uses the page's own data store. */
export function observeFavicon(): void {
    if (window === window.top && location.protocol.startsWith('http')) {
        waitForLoad().then(postIcons);
    }
}
