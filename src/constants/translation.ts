/** A longer text node is translated in parts. Counted in code points. */
export const MAX_SEGMENT_LENGTH = 2000;

/** One call to the translator takes at most this many texts, with this many UTF-16 code units in total. */
export const MAX_BATCH_SIZE = 50;
export const MAX_BATCH_LENGTH = 2 * MAX_SEGMENT_LENGTH;

/** Each write makes the engine lay out the whole page, so a page of any size is written in about this many parts. */
export const TARGET_WRITE_COUNT = 16;

/** The source language is detected from this much of a page's text. */
export const MAX_SAMPLE_LENGTH = 1000;

export const DOWNLOAD_POLL_INTERVAL_MS = 1000;
export const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;
