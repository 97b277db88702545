import { createDateFormats } from '../../src/utils/dateFormats';

const AFTER_MIDNIGHT = new Date('2027-01-04T00:05').getTime();

it.each([
    { languageTag: 'en-US', uses24HourClock: false, expectedText: /^Jan 4, 2027, 12:05\sAM$/ },
    { languageTag: 'en-US', uses24HourClock: true, expectedText: /^Jan 4, 2027, 00:05$/ },
    { languageTag: 'en-GB', uses24HourClock: false, expectedText: /^4 Jan 2027, 12:05\sam$/ },
    { languageTag: 'de-DE', uses24HourClock: true, expectedText: /^4\. Jan\. 2027, 00:05$/ },
])('formats a time for $languageTag with uses24HourClock=$uses24HourClock', ({ expectedText, ...localeSettings }) => {
    expect(createDateFormats(localeSettings).formatDateTime(AFTER_MIDNIGHT)).toMatch(expectedText);
});
