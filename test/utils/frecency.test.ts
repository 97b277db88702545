import { millisecondsInDay } from 'date-fns/constants';
import { addVisitToFrecency } from '../../src/utils/frecency';

const NOW = Date.UTC(2027, 0, 1);

function computeFrecency(agesInDays: number[], now = NOW) {
    const visitTimes = agesInDays.map(ageInDays => now - ageInDays * millisecondsInDay);
    return visitTimes.reduce<number | undefined>(addVisitToFrecency, undefined)!;
}

describe('addVisitToFrecency', () => {
    it('weighs two visits 30 days ago the same as one today', () => {
        expect(computeFrecency([30, 30])).toBeCloseTo(computeFrecency([0]), 9);
    });

    it('does not depend on the order of the visits', () => {
        expect(computeFrecency([0, 400, 7])).toBeCloseTo(computeFrecency([400, 7, 0]), 9);
    });

    it('stays finite for visits that are centuries apart', () => {
        expect(computeFrecency([100_000, 0], Date.UTC(2400, 0, 1))).toBeLessThan(Infinity);
    });
});
