import type { Span } from '../../types/layout';

/** A fraction of the page area, like every width in this module. */
const MIN_COLUMN_WIDTH = 0.2;

const ROUNDING_TOLERANCE = 0.001;

function roundWidth(width: number): number {
    'worklet';
    return Math.round(width * 1e6) / 1e6;
}

function sumWidths(widths: readonly number[]): number {
    'worklet';
    return widths.reduce((sum, width) => sum + width, 0);
}

export function createEqualWidths(columnCount: number): number[] {
    return Array.from({ length: columnCount }, () => 1 / columnCount);
}

/** Returns `widths` if they are valid for `columnCount` columns, and equal widths otherwise. */
export function normalizeColumnWidths(widths: number[], columnCount: number): number[] {
    const isValid =
        widths.length === columnCount &&
        widths.every(width => width >= MIN_COLUMN_WIDTH) &&
        Math.abs(sumWidths(widths) - 1) < ROUNDING_TOLERANCE;
    return isValid ? widths : createEqualWidths(columnCount);
}

/** Moves the divider after column `dividerIndex` by `delta`, until one of its two columns reaches the minimum. */
export function moveColumnDivider(widths: readonly number[], dividerIndex: number, delta: number): number[] {
    'worklet';
    const pairWidth = widths[dividerIndex] + widths[dividerIndex + 1];
    const leftWidth = Math.min(Math.max(widths[dividerIndex] + delta, MIN_COLUMN_WIDTH), pairWidth - MIN_COLUMN_WIDTH);
    const movedWidths = widths.slice();
    movedWidths[dividerIndex] = roundWidth(leftWidth);
    movedWidths[dividerIndex + 1] = roundWidth(pairWidth - movedWidths[dividerIndex]);
    return movedWidths;
}

export function countColumnsLeftOfHinge(columnCount: number): number {
    'worklet';
    return Math.ceil(columnCount / 2);
}

/** Returns the range of column `index`. A `hinge` overrides `widths`: half of the columns share each side equally. */
export function getColumnSpan(widths: readonly number[], index: number, hinge: Span | null): Span {
    'worklet';
    if (hinge === null) {
        return { start: sumWidths(widths.slice(0, index)), end: sumWidths(widths.slice(0, index + 1)) };
    }
    const leftCount = countColumnsLeftOfHinge(widths.length);
    const isOnLeft = index < leftCount;
    const width = isOnLeft ? hinge.start / leftCount : (1 - hinge.end) / (widths.length - leftCount);
    const start = isOnLeft ? index * width : hinge.end + (index - leftCount) * width;
    return { start, end: start + width };
}
