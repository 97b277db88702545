/** A longer URL still loads, but is not stored. */
export const MAX_URL_LENGTH = 16_384;

/** A longer title is truncated. */
export const MAX_TITLE_LENGTH = 1024;
