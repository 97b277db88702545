import { runInNewContext } from 'node:vm';
import { geolocationScript } from '../../src/generated/geolocationScript';

const POSITION = { latitude: 4.17, longitude: 73.51, accuracy: 5, timestamp: 1000 };

/** Runs the bundle against a channel that answers each command from `replies`. */
function installGeolocation(replies) {
    class Geolocation {}
    const postMessage = jest.fn(async command => replies[command]);
    const reportError = jest.fn();
    const webkit = { messageHandlers: { atollGeolocation: { postMessage } } };
    runInNewContext(geolocationScript, { Geolocation, webkit, reportError, setTimeout, clearTimeout });
    return { geolocation: new Geolocation(), postMessage, reportError };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('getCurrentPosition', () => {
    it('delivers the native position once', async () => {
        const { geolocation } = installGeolocation({ requestPermission: true, getPosition: POSITION });
        const onPosition = jest.fn();

        geolocation.getCurrentPosition(onPosition);
        await jest.advanceTimersByTimeAsync(5000);

        expect(onPosition.mock.calls).toMatchObject([[{ coords: { latitude: 4.17, accuracy: 5 }, timestamp: 1000 }]]);
    });

    it.each([
        ['the user denies', { requestPermission: false }, 1],
        ['the engine refuses the frame', { requestPermission: null }, 1],
        ['no position is available', { requestPermission: true, getPosition: null }, 2],
        ['the timeout expires', { requestPermission: true, getPosition: new Promise(() => {}) }, 3],
    ])('reports an error when %s', async (_condition, replies, expectedCode) => {
        const { geolocation } = installGeolocation(replies);
        const onError = jest.fn();

        geolocation.getCurrentPosition(jest.fn(), onError, { timeout: 2000 });
        await jest.advanceTimersByTimeAsync(5000);

        expect(onError.mock.calls).toMatchObject([[{ code: expectedCode }]]);
    });

    it('does not count the permission prompt against the timeout', async () => {
        const requestPermission = new Promise(resolve => setTimeout(() => resolve(true), 4000));
        const { geolocation } = installGeolocation({ requestPermission, getPosition: POSITION });
        const onPosition = jest.fn();

        geolocation.getCurrentPosition(onPosition, null, { timeout: 2000 });
        await jest.advanceTimersByTimeAsync(5000);

        expect(onPosition).toHaveBeenCalledTimes(1);
    });
});

describe('watchPosition', () => {
    it('delivers a position each second until clearWatch', async () => {
        const { geolocation } = installGeolocation({ requestPermission: true, getPosition: POSITION });
        const onPosition = jest.fn();

        const watchId = geolocation.watchPosition(onPosition);
        await jest.advanceTimersByTimeAsync(2500);
        geolocation.clearWatch(watchId);
        await jest.advanceTimersByTimeAsync(5000);

        expect(onPosition).toHaveBeenCalledTimes(3);
    });

    it('posts nothing further after a denial', async () => {
        const { geolocation, postMessage } = installGeolocation({ requestPermission: false });

        geolocation.watchPosition(jest.fn());
        await jest.advanceTimersByTimeAsync(5000);

        expect(postMessage.mock.calls).toEqual([['requestPermission']]);
    });

    it("continues after the page's callback throws", async () => {
        const { geolocation, reportError } = installGeolocation({ requestPermission: true, getPosition: POSITION });

        geolocation.watchPosition(() => {
            throw new Error('callback failed');
        });
        await jest.advanceTimersByTimeAsync(1500);

        expect(reportError).toHaveBeenCalledTimes(2);
    });
});
