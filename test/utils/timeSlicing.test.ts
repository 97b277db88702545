import { CancellationError } from '../../src/utils/cancellation';
import { createYielder } from '../../src/utils/timeSlicing';
import { installFakeClock } from '../support/fakeClock';

installFakeClock();

describe('createYielder', () => {
    it.each([
        [24, 0],
        [25, 1],
    ])('after %i ms waits for %i timers', (elapsedMs, expectedTimerCount) => {
        const yieldIfDue = createYielder();
        jest.advanceTimersByTime(elapsedMs);

        yieldIfDue();

        expect(jest.getTimerCount()).toBe(expectedTimerCount);
    });

    it('throws once its signal is aborted', () => {
        const controller = new AbortController();
        const yieldIfDue = createYielder(controller.signal);

        controller.abort();

        expect(yieldIfDue).toThrow(CancellationError);
    });
});
