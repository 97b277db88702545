// Runs in the page world on iOS 18 to 26. WKWebView has no geolocation delegate there and remembers its own prompt's
// answer by host, across data stores. This script routes the API to the app, which enforces the permission natively.

type NativePosition = Omit<GeolocationCoordinates, 'toJSON'> & { timestamp: number };

/** Implemented by GeolocationChannel.swift. A command resolves null if it is refused or has no result. */
interface GeolocationChannel {
    postMessage(command: 'requestPermission'): Promise<boolean | null>;
    postMessage(command: 'getPosition'): Promise<NativePosition | null>;
}

interface PositionWatch {
    onPosition: PositionCallback;
    onError?: PositionErrorCallback | null;
    options?: PositionOptions;
    isRepeating: boolean;
}

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 } as const;
const ERROR_MESSAGES = {
    PERMISSION_DENIED: 'User denied Geolocation',
    POSITION_UNAVAILABLE: 'Position unavailable',
    TIMEOUT: 'Timeout expired',
};
type ErrorName = keyof typeof ERROR_CODES;

const POLL_INTERVAL_MS = 1000;
/** `setTimeout` treats a longer delay, `Infinity` included, as 0. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const { webkit } = globalThis as unknown as { webkit: { messageHandlers: { atollGeolocation: GeolocationChannel } } };
const channel = webkit.messageHandlers.atollGeolocation;
const activeWatchIds = new Set<number>();
let lastWatchId = 0;

function createPosition({ timestamp, ...coordinates }: NativePosition): GeolocationPosition {
    return {
        coords: { ...coordinates, toJSON: () => coordinates },
        timestamp,
        toJSON: () => ({ coords: coordinates, timestamp }),
    };
}

function readPosition(timeoutMs = MAX_TIMEOUT_MS): Promise<NativePosition | ErrorName> {
    return new Promise(resolve => {
        const timerId = setTimeout(() => resolve('TIMEOUT'), Math.min(timeoutMs, MAX_TIMEOUT_MS));
        channel.postMessage('getPosition').then(position => {
            clearTimeout(timerId);
            resolve(position ?? 'POSITION_UNAVAILABLE');
        });
    });
}

/** An exception in the page's callback is reported, and does not end the watch. */
function deliverResult({ onPosition, onError }: PositionWatch, result: NativePosition | ErrorName): void {
    try {
        if (typeof result === 'string') {
            onError?.({ ...ERROR_CODES, code: ERROR_CODES[result], message: ERROR_MESSAGES[result] });
        } else {
            onPosition(createPosition(result));
        }
    } catch (error) {
        globalThis.reportError(error);
    }
}

async function runWatch(watchId: number, watch: PositionWatch): Promise<void> {
    while (activeWatchIds.has(watchId)) {
        // Asked at each poll, because a document that returns from the back/forward cache has lost its grant.
        const isGranted = await channel.postMessage('requestPermission');
        const result = isGranted ? await readPosition(watch.options?.timeout) : 'PERMISSION_DENIED';
        if (activeWatchIds.has(watchId)) {
            deliverResult(watch, result);
        }
        if (isGranted && watch.isRepeating) {
            await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
        } else {
            activeWatchIds.delete(watchId);
        }
    }
}

function startWatch(watch: PositionWatch): number {
    lastWatchId += 1;
    activeWatchIds.add(lastWatchId);
    runWatch(lastWatchId, watch);
    return lastWatchId;
}

Geolocation.prototype.getCurrentPosition = (onPosition, onError, options) => {
    startWatch({ onPosition, onError, options, isRepeating: false });
};
Geolocation.prototype.watchPosition = (onPosition, onError, options) =>
    startWatch({ onPosition, onError, options, isRepeating: true });
Geolocation.prototype.clearWatch = watchId => {
    activeWatchIds.delete(watchId);
};

export {};
