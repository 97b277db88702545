import type { LocaleSettings } from '../types/device';

/** Each takes milliseconds since the epoch. The examples are for `en-US` with a 12-hour clock. */
export interface DateFormats {
    /** 2:05 PM */
    formatTime(time: number): string;
    /** January 4, 2027 */
    formatDate(time: number): string;
    /** Monday, January 4 */
    formatWeekday(time: number): string;
    /** Jan 4, 2027, 2:05 PM */
    formatDateTime(time: number): string;
}

export function createDateFormats({ languageTag, uses24HourClock }: LocaleSettings): DateFormats {
    // `hour12: false` would give 24:05 after midnight in a 12-hour locale.
    const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
        ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
        : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

    function createFormatter(options: Intl.DateTimeFormatOptions): (time: number) => string {
        const dateTimeFormat = new Intl.DateTimeFormat(languageTag, options);
        return time => dateTimeFormat.format(time);
    }

    return {
        formatTime: createFormatter(timeOptions),
        formatDate: createFormatter({ year: 'numeric', month: 'long', day: 'numeric' }),
        formatWeekday: createFormatter({ weekday: 'long', month: 'long', day: 'numeric' }),
        formatDateTime: createFormatter({ year: 'numeric', month: 'short', day: 'numeric', ...timeOptions }),
    };
}
