import { createDateFormats } from '../../src/utils/dateFormats';
import { groupByDay } from '../../src/utils/dateGroups';

const NOW = new Date('2027-01-07T00:10').getTime();
const DATE_FORMATS = createDateFormats({ languageTag: 'en-US', uses24HourClock: false });

function groupDates(dates: string[]) {
    return groupByDay(dates, date => new Date(date).getTime(), NOW, DATE_FORMATS);
}

describe('groupByDay', () => {
    it.each([
        ['2027-01-07T00:00', 'Today'],
        ['2027-01-06T23:59', 'Yesterday'],
        ['2027-01-04T12:00', 'Monday, January 4'],
        ['2026-12-31T12:00', 'December 31, 2026'],
    ])('titles %s "%s"', (date, expectedTitle) => {
        expect(groupDates([date])[0].title).toBe(expectedTitle);
    });

    it('splits at local midnight, keeping the order', () => {
        const groups = groupDates(['2027-01-07T00:05', '2027-01-07T00:00', '2027-01-06T23:59']);

        expect(groups.map(({ data }) => data)).toEqual([
            ['2027-01-07T00:05', '2027-01-07T00:00'],
            ['2027-01-06T23:59'],
        ]);
    });
});
