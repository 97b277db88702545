import { fromBase64 } from '@exodus/bytes/base64.js';
import { FAVICON_SIZE } from '../constants/favicons';
import { getSite } from './url/url';
import { toUnicodeHost } from './url/urlHost';

/** Holds a PNG of `FAVICON_SIZE` whose pixels do not compress at all. */
const MAX_DATA_URI_LENGTH = 24_000;

/** Captures the PNG signature and the IHDR chunk up to its width and height, which are 24 bytes in all. */
const PNG_DATA_URI = /^data:image\/png;base64,(iVBORw0KGgoAAAANSUhEUg[A-Za-z\d+/]{10})[A-Za-z\d+/]+={0,2}$/;
const WIDTH_BYTE_OFFSET = 16;
const HEIGHT_BYTE_OFFSET = 20;

/** A prime spreads the hashes more evenly than 360 does. */
const HUE_COUNT = 359;

export interface SiteMonogram {
    initial: string;
    /** In degrees. */
    hue: number;
}

/** Accepts only what the content script produces, so that a page cannot supply a remote, vector or huge image. */
export function isValidFavicon(dataUri: string): boolean {
    const encodedHeader = dataUri.length <= MAX_DATA_URI_LENGTH ? PNG_DATA_URI.exec(dataUri)?.[1] : undefined;
    if (!encodedHeader) {
        return false;
    }
    const { buffer, byteOffset } = fromBase64(encodedHeader);
    const header = new DataView(buffer, byteOffset);
    return [WIDTH_BYTE_OFFSET, HEIGHT_BYTE_OFFSET].every(offset => header.getUint32(offset) === FAVICON_SIZE);
}

/** Every host of a site gets the same monogram. `host` may end with a port. */
export function createSiteMonogram(host: string): SiteMonogram {
    const characters = Array.from(toUnicodeHost(getSite(host)));
    const hue = characters.reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % HUE_COUNT, 0);
    return { initial: characters[0]?.toUpperCase() ?? '', hue };
}
