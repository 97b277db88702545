// Chromium resolves every name under `localhost` to this machine. The preview's engine treats these three as listed,
// so that blocking can be tried with no request to a real ad host.
export const TEST_AD_HOST = 'ads.localhost';
export const TEST_TRACKER_HOST = 'tracker.localhost';
/** Stands for a host that Safe Browsing flags. */
export const TEST_UNSAFE_HOST = 'unsafe.localhost';
