import { MAX_ZOOM_PERCENT, MIN_ZOOM_PERCENT } from '../constants/settings';

export type ZoomDirection = 'in' | 'out';

const INTERMEDIATE_ZOOM_PERCENTS = [60, 70, 80, 90, 100, 110, 125, 150, 175, 200, 250];

/** Returns the nearest zoom step past `zoomPercent`, or the limit in that direction. */
export function getNextZoom(zoomPercent: number, direction: ZoomDirection): number {
    return direction === 'in'
        ? Math.min(MAX_ZOOM_PERCENT, ...INTERMEDIATE_ZOOM_PERCENTS.filter(step => step > zoomPercent))
        : Math.max(MIN_ZOOM_PERCENT, ...INTERMEDIATE_ZOOM_PERCENTS.filter(step => step < zoomPercent));
}
