import { FAVICON_SIZE } from '../constants/favicons';
import { postEvent } from './appBridge';

const ICON_LINK_SELECTOR = 'link[rel~="icon" i][href], link[rel~="apple-touch-icon" i][href]';
const MAX_DECLARED_ICON_COUNT = 3;

/** An icon with no visible color channel below this value would vanish on the app's white tile. */
const MIN_LIGHT_CHANNEL_VALUE = 200;
const MIN_VISIBLE_ALPHA = 128;
const LIGHT_ICON_BACKGROUND = '#24282F';

/** True if the icon is known to need no upscaling. */
function isHighResolution(link: HTMLLinkElement): boolean {
    const declaredSize = parseInt(link.getAttribute('sizes') ?? '', 10);
    return declaredSize >= FAVICON_SIZE || link.type === 'image/svg+xml' || link.relList.contains('apple-touch-icon');
}

function listIconUrls(): Set<string> {
    const links = Array.from(document.querySelectorAll<HTMLLinkElement>(ICON_LINK_SELECTOR));
    links.sort((first, second) => Number(isHighResolution(second)) - Number(isHighResolution(first)));
    const declaredUrls = links.slice(0, MAX_DECLARED_ICON_COUNT).map(({ href }) => href);
    return new Set([...declaredUrls, `${location.origin}/favicon.ico`]);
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

async function postFavicon(): Promise<void> {
    for (const url of listIconUrls()) {
        const dataUri = await rasterizeIcon(url).catch(() => null);
        if (dataUri) {
            postEvent({ type: 'faviconLoaded', dataUri });
            return;
        }
    }
}

/** Sends the main frame's favicon to the app. The page fetches it, so the request uses the page's own data store. */
export function observeFavicon(): void {
    if (window === window.top && location.protocol.startsWith('http')) {
        addEventListener('load', postFavicon, { once: true });
    }
}
