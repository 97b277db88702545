import type { DevicePermissionKind } from '../../src/types/pageRequests';
import { postToHost } from './postToHost';

const LOCATION_DENIED_ERROR: GeolocationPositionError = {
    code: 1,
    message: 'User denied Geolocation',
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
};

const tracks: MediaStreamTrack[] = [];

/** Indexed by `callId`. */
const answerCallbacks: ((isGranted: boolean) => void)[] = [];

function requestPermissions(permissionKinds: DevicePermissionKind[]): Promise<boolean> {
    return new Promise(resolve => {
        postToHost({ kind: 'permissionRequest', callId: answerCallbacks.length, permissionKinds });
        answerCallbacks.push(resolve);
    });
}

export function receivePermissionAnswer(callId: number, isGranted: boolean): void {
    answerCallbacks[callId](isGranted);
}

function reportCapture(): void {
    const liveTracks = tracks.filter(track => track.readyState === 'live');
    const captureKinds = [...new Set(liveTracks.map(track => (track.kind === 'video' ? 'camera' : 'mic')))];
    postToHost({ kind: 'documentState', changes: { captureKinds } });
}

export function stopCapture(): void {
    for (const track of tracks.splice(0)) {
        track.stop();
        track.dispatchEvent(new Event('ended'));
    }
}

function interceptCapture(mediaDevices: MediaDevices): void {
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async (constraints = {}) => {
        const constraintByKind = { camera: constraints.video, mic: constraints.audio };
        if (!(await requestPermissions((['camera', 'mic'] as const).filter(kind => constraintByKind[kind])))) {
            throw new DOMException('Permission denied', 'NotAllowedError');
        }
        const stream = await getUserMedia(constraints);
        for (const track of stream.getTracks()) {
            tracks.push(track);
            // `stop` fires no event.
            track.stop = () => {
                MediaStreamTrack.prototype.stop.call(track);
                reportCapture();
            };
        }
        reportCapture();
        return stream;
    };
}

function interceptLocation(geolocation: Geolocation): void {
    const getCurrentPosition = geolocation.getCurrentPosition.bind(geolocation);
    let watchCount = 0;

    geolocation.getCurrentPosition = async (onSuccess, onError, options) => {
        if (await requestPermissions(['location'])) {
            getCurrentPosition(onSuccess, onError, options);
        } else {
            onError?.(LOCATION_DENIED_ERROR);
        }
    };
    // The emulated position is constant, so a watch reports it once.
    geolocation.watchPosition = (...parameters) => {
        geolocation.getCurrentPosition(...parameters);
        return ++watchCount;
    };
}

function interceptProtectedMedia(): void {
    const requestAccess = navigator.requestMediaKeySystemAccess.bind(navigator);
    navigator.requestMediaKeySystemAccess = async (keySystem, configurations) => {
        if (!(await requestPermissions(['protectedMedia']))) {
            throw new DOMException('Permission denied', 'NotSupportedError');
        }
        return requestAccess(keySystem, configurations);
    };
}

/** Makes each call that needs a permission ask the app. Chromium refuses them all in an insecure context. */
export function interceptPermissions(): void {
    if (isSecureContext) {
        interceptCapture(navigator.mediaDevices);
        interceptLocation(navigator.geolocation);
        interceptProtectedMedia();
    }
}
