import { NOON_UTC } from '../fixtures/wireRecords';

/** Starts each test of the file at noon UTC, far from the day boundary of the conflict rule, with timers stopped. */
export function installFakeClock() {
    beforeEach(() => {
        jest.useFakeTimers({ now: NOON_UTC, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    });
    afterEach(() => {
        jest.useRealTimers();
    });
}
