import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';

export const DURATION_MS_BY_TIME_RANGE = { hour: millisecondsInHour, day: millisecondsInDay, week: millisecondsInWeek };

/** A search that runs on every keystroke reads this many of a Space's entries, the highest ranked first. */
export const KEYSTROKE_SCAN_ROW_COUNT = 10_000;
