/** The width and height of every stored favicon, in pixels. */
export const FAVICON_SIZE = 64;
