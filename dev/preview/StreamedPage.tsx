import { useEffect, useRef, type ReactElement } from 'react';
import type { Size } from '../../src/types/layout';
import type { Unsubscribe } from '../../src/types/subscription';
import type { PageViewProps } from '../../src/types/webEngine';
import { forwardInput } from './forwardInput';
import { bindCommand, hostMessages } from './hostConnection';

const mountPage = bindCommand('mountPage');
const unmountPage = bindCommand('unmountPage');
const resizePage = bindCommand('resizePage');
const sendInput = bindCommand('sendInput');

function drawFrames(canvas: HTMLCanvasElement, pageId: string): Unsubscribe {
    const image = new Image();
    image.onload = () => {
        canvas.width = image.width;
        canvas.height = image.height;
        canvas.getContext('2d')?.drawImage(image, 0, 0);
    };
    return hostMessages.subscribe(message => {
        if (message.kind === 'frame' && message.pageId === pageId) {
            image.src = `data:image/jpeg;base64,${message.jpegBase64}`;
        }
    });
}

/** Shows the frames of a page that runs on the host, and sends input back to it. */
export function StreamedPage({ pageId }: PageViewProps): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);

    useEffect(() => {
        const canvas = canvasRef.current!;
        const getSize = (): Size => ({ width: canvas.clientWidth, height: canvas.clientHeight });
        const stopDrawing = drawFrames(canvas, pageId);
        const stopForwarding = forwardInput(canvas, input => sendInput(pageId, input));
        const resizeObserver = new ResizeObserver(() => resizePage(pageId, getSize()));
        mountPage(pageId, getSize());
        resizeObserver.observe(canvas);
        return () => {
            resizeObserver.disconnect();
            stopForwarding();
            stopDrawing();
            unmountPage(pageId);
        };
    }, [pageId]);

    return (
        <canvas
            ref={canvasRef}
            className="streamed-page"
            role="application"
            aria-label="Web page"
            data-page-id={pageId}
            tabIndex={0}
        />
    );
}
