import { lruMemoize } from '@reduxjs/toolkit';
import { useServices } from '../context/ServicesContext';
import { createDateFormats, type DateFormats } from '../utils/dateFormats';

/** A formatter is slow to build, and keeps the time zone that it was built in, so the offset is part of the key. */
const getDateFormats = lruMemoize((languageTag: string, uses24HourClock: boolean, _timeZoneOffset: number) =>
    createDateFormats({ languageTag, uses24HourClock }),
);

/** Formats every date and time on screen, in the device's locale and its 12- or 24-hour clock. */
export function useDateFormats(): DateFormats {
    const { languageTag, uses24HourClock } = useServices().deviceLocale.getSettings();
    return getDateFormats(languageTag, uses24HourClock, new Date().getTimezoneOffset());
}
