import type { Container } from '../types/sidebar';

export const SECTION_TITLES: Record<Container['kind'], string> = {
    pinned: 'Pinned',
    folder: 'Folders',
    today: 'Today',
};

export const PINNED_COLUMN_COUNT = 4;

/** Rows have fixed heights, so that the list finds any of them without measuring those above it. */
export const ROW_HEIGHT = 48;
export const TILE_ROW_HEIGHT = 76;

/** The largest text scale at which one line fits `ROW_HEIGHT`. */
export const MAX_ROW_FONT_SCALE = 2;
export const MAX_TWO_LINE_FONT_SCALE = 1.15;

export const INDENT_WIDTH = 16;
export const COMPACT_INDENT_WIDTH = 8;

/** Deeper rows are not indented further, so that their titles stay readable. */
export const MAX_INDENT_DEPTH = 5;
