import { runAndSettle } from './renderApp';

/** Advances the fake clock past every transition. */
export function finishAnimations() {
    return runAndSettle(() => jest.advanceTimersByTimeAsync(1000));
}
