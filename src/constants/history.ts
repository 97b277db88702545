import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';

export const DURATION_MS_BY_TIME_RANGE = { hour: millisecondsInHour, day: millisecondsInDay, week: millisecondsInWeek };

/** A search that runs on every keystroke reads this many of a Space's entries, the highest ranked first. */
export const KEYSTROKE_SCAN_ROW_COUNT = 10_000;

export const DURATION_MS_BY_RETENTION_PERIOD = { month: 30 * millisecondsInDay, year: 365 * millisecondsInDay };

/** For all Spaces together. The cache exceeds it only if more than this many are mounted. */
export const MAX_CACHED_FAVICON_COUNT = 300;
