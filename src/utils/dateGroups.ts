import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfDay } from 'date-fns/startOfDay';
import { groupByKey } from './collections';
import type { DateFormats } from './dateFormats';

/** Has the shape of a `SectionList` section. */
export interface DateGroup<Item> {
    key: string;
    title: string;
    data: Item[];
}

function formatDayTitle(time: number, now: number, dateFormats: DateFormats): string {
    const ageInDays = differenceInCalendarDays(now, time);
    if (ageInDays === 0) {
        return 'Today';
    }
    if (ageInDays === 1) {
        return 'Yesterday';
    }
    return isSameYear(time, now) ? dateFormats.formatWeekday(time) : dateFormats.formatDate(time);
}

/** Groups `items` by their day in the device's time zone, keeping their order. */
export function groupByDay<Item>(
    items: readonly Item[],
    getTime: (item: Item) => number,
    now: number,
    dateFormats: DateFormats,
): DateGroup<Item>[] {
    const itemsByDay = groupByKey(items, item => startOfDay(getTime(item)).getTime());
    return Array.from(itemsByDay, ([dayStart, data]) => ({
        key: String(dayStart),
        title: formatDayTitle(dayStart, now, dateFormats),
        data,
    }));
}
