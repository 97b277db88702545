import type { CaptureStatus } from '../../store/prompts/captureSelectors';

export const DEVICE_NAME_BY_STATUS: Record<CaptureStatus, string> = {
    camera: 'Camera',
    mic: 'Microphone',
    cameraAndMic: 'Camera and Microphone',
};

export function describeCapture(status: CaptureStatus | undefined): string | undefined {
    return status && `Using your ${DEVICE_NAME_BY_STATUS[status].toLowerCase()}`;
}
