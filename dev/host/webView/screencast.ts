import type { Size } from '../../../src/types/layout';
import { ignoreTeardownError, type PageSession } from './pageSession';

export interface Screencast {
    /** Sets the viewport to `size`, in dp, and streams it. */
    startStream(size: Size): Promise<void>;
    stopStream(): Promise<void>;
}

const INACTIVE_FRAME_INTERVAL_MS = 250;

export function createScreencast({ cdp, emitFrame, getSettings }: PageSession): Screencast {
    let isStreaming = false;
    let unsentFrame: string | null = null;

    function flushFrame(): void {
        if (unsentFrame) {
            emitFrame(unsentFrame);
            unsentFrame = null;
        }
    }

    cdp.on('Page.screencastFrame', ({ data, sessionId }) => {
        cdp.send('Page.screencastFrameAck', { sessionId }).catch(ignoreTeardownError);
        if (!unsentFrame) {
            setTimeout(flushFrame, getSettings().isActive ? 0 : INACTIVE_FRAME_INTERVAL_MS);
        }
        unsentFrame = data;
    });

    return {
        async startStream(size) {
            const wasStreaming = isStreaming;
            isStreaming = true;
            await Promise.all([
                cdp.send('Emulation.setDeviceMetricsOverride', { ...size, deviceScaleFactor: 0, mobile: false }),
                wasStreaming || cdp.send('Page.startScreencast', { format: 'jpeg', quality: 85 }),
            ]).catch(ignoreTeardownError);
        },
        async stopStream() {
            isStreaming = false;
            await cdp.send('Page.stopScreencast').catch(ignoreTeardownError);
        },
    };
}
