/** Keeps the failures that a test provokes out of the test output, and returns the spy that collects them. */
export function captureWarnings() {
    return jest.spyOn(console, 'warn').mockImplementation(() => {});
}
